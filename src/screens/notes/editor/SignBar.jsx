import { isEmptyBody } from '@chicory/domain/noteBody';
import { hasConflict } from '@chicory/domain/noteDraft';
import { Button, Column, Text } from '../../../components/common';
import useOnline from '../../../hooks/useOnline';
import { useDraft } from '../useDrafts';

function obstacleTo(draft, { isRead, online }) {
  if (hasConflict(draft)) {
    return 'Choose which text to keep, then sign.';
  }
  if (isEmptyBody(draft.sections)) {
    return 'Write in at least one section, then sign.';
  }
  if (draft.note.status === 'aiDraft' && !isRead) {
    return 'Scroll through the whole draft, then sign.';
  }
  return online ? null : 'You can sign when you are back online.';
}

export default function SignBar({ noteId, isRead, onSign }) {
  const online = useOnline();
  const obstacle = useDraft(noteId, draft =>
    obstacleTo(draft, { isRead, online }),
  );

  return (
    <Column gap="sm">
      {obstacle && (
        <Text variant="supporting" center>
          {obstacle}
        </Text>
      )}
      <Button
        label="Sign"
        icon="draw-pen"
        disabled={Boolean(obstacle)}
        onPress={onSign}
      />
    </Column>
  );
}
