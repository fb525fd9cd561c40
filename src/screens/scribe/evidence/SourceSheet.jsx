import { useState } from 'react';
import {
  Button,
  Column,
  Notice,
  SectionLabel,
  Sheet,
  Text,
} from '../../../components/common';
import Passage from './Passage';
import usePlayback from './usePlayback';

/** A drafted statement beside the passages of the transcript that it cites. */
export default function SourceSheet({ statement, passages, onClose }) {
  const playback = usePlayback();
  const [showsAll, setShowsAll] = useState(false);
  const isCited = ({ id }) => statement.passageIds.includes(id);
  const shown = showsAll ? passages : passages.filter(isCited);

  return (
    <Sheet visible title="Check the source" onClose={onClose}>
      <Column gap="sm">
        <SectionLabel>As drafted</SectionLabel>
        <Text variant="strong">{statement.text}</Text>
        {statement.flags.map(({ message }) => (
          <Notice key={message} tone="amber" icon="flag" message={message} />
        ))}
      </Column>
      {shown.length > 0 && (
        <Column gap="sm">
          <SectionLabel>What the scribe heard</SectionLabel>
          {playback.obstacle && <Notice message={playback.obstacle} />}
          {shown.map(passage => (
            <Passage
              key={passage.id}
              passage={passage}
              isMarked={showsAll && isCited(passage)}
              playback={playback}
            />
          ))}
        </Column>
      )}
      {shown.length < passages.length && (
        <Button
          label="Read the whole transcript"
          variant="outlined"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Sheet>
  );
}
