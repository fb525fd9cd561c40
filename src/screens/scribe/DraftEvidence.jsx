import { findSection } from '@chicory/domain/noteBody';
import { isSigned } from '@chicory/domain/noteDraft';
import { plainTextOf } from '@chicory/domain/richText';
import { memo, useState } from 'react';
import { Column, Notice, Skeleton } from '../../components/common';
import { useGetEvidenceQuery } from '../../store/scribeApi';
import { TOUCH_TARGET } from '../../theme';
import { useDraft } from '../notes/useDrafts';
import SourceSheet from './evidence/SourceSheet';
import SourcesToggle from './evidence/SourcesToggle';
import StatementRow from './evidence/StatementRow';

/** The flagged statements that the author has not yet reworded, removed or signed. */
function useOpenFlags(noteId, title, statements) {
  const flagged = statements.filter(({ flags }) => flags.length > 0);

  function stillIn(draft) {
    const html = findSection(draft.sections, title)?.html ?? '';
    return flagged.filter(
      ({ text }) => !isSigned(draft) && plainTextOf(html).includes(text),
    );
  }
  return useDraft(noteId, stillIn) ?? [];
}

/** Under a section of an AI draft: what each drafted statement rests on. */
export default memo(function DraftEvidence({ noteId, sectionTitle }) {
  const { data: evidence, error, refetch } = useGetEvidenceQuery(noteId);

  if (evidence) {
    const section = findSection(evidence.sections, sectionTitle);
    return section ? (
      <Statements noteId={noteId} passages={evidence.passages} {...section} />
    ) : null;
  }
  return error ? (
    <Notice
      tone="grey"
      message="Sources and flags could not be loaded."
      action={{ label: 'Load sources', needsNetwork: true, onPress: refetch }}
    />
  ) : (
    <Skeleton height={TOUCH_TARGET} />
  );
});

function Statements({ noteId, title, statements, passages }) {
  const openFlags = useOpenFlags(noteId, title, statements);
  const [isExpanded, setExpanded] = useState(false);
  const [opened, setOpened] = useState(null);

  return (
    <Column gap="sm">
      <SourcesToggle
        title={title}
        count={statements.length}
        isExpanded={isExpanded}
        onChange={setExpanded}
      />
      {(isExpanded ? statements : openFlags).map((statement, index) => (
        <StatementRow
          key={index}
          statement={statement}
          onPress={() => setOpened(statement)}
        />
      ))}
      {opened && (
        <SourceSheet
          statement={opened}
          passages={passages}
          onClose={() => setOpened(null)}
        />
      )}
    </Column>
  );
}
