import { findSection } from '@chicory/domain/noteBody';
import {
  Button,
  Column,
  InsetPanel,
  Notice,
  Row,
  SectionLabel,
  Text,
} from '../../../components/common';
import RichText from '../RichText';
import { useDraft, useDrafts } from '../useDrafts';

export default function ConflictChoice({ noteId, title }) {
  const drafts = useDrafts();
  const theirs = useDraft(
    noteId,
    draft => findSection(draft.note.body, title)?.html,
  );
  const keep = choice => () => drafts.choose(noteId, title, choice);

  return (
    <>
      <Notice
        tone="amber"
        icon="sync-alert"
        title="Updated elsewhere"
        message="Your text is above. Choose what this section keeps."
      />
      <InsetPanel>
        <SectionLabel>The other text</SectionLabel>
        {theirs ? (
          <RichText html={theirs} />
        ) : (
          <Text variant="supporting">The section was cleared.</Text>
        )}
      </InsetPanel>
      <Button label="Keep both" variant="outlined" onPress={keep('both')} />
      <Row>
        <Column grow>
          <Button label="Keep mine" variant="quiet" onPress={keep('mine')} />
        </Column>
        <Column grow>
          <Button label="Keep other" variant="quiet" onPress={keep('theirs')} />
        </Column>
      </Row>
    </>
  );
}
