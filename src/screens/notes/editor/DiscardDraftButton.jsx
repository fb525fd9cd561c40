import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button, ConfirmSheet, toast } from '../../../components/common';
import { draftFinished } from '../../../store/notesApi';
import { useDrafts } from '../useDrafts';

export default function DiscardDraftButton({ note, disabled }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const drafts = useDrafts();
  const [seen, setSeen] = useState(null);

  async function discard() {
    await drafts.discard(seen);
    navigation.goBack();
    dispatch(draftFinished());
    toast.success('Draft discarded');
  }

  return (
    <>
      <Button
        label="Discard draft"
        icon="trash-can-outline"
        variant="softDanger"
        disabled={disabled}
        needsNetwork={note.version > 0}
        onPress={() => setSeen(drafts.get(note.id))}
      />
      <ConfirmSheet
        visible={seen !== null}
        title="Discard this draft?"
        message={
          note.consentRecorded
            ? 'Its text, recording and transcript are deleted for good.'
            : 'Its text is deleted for good.'
        }
        confirmLabel="Discard draft"
        cancelLabel="Keep draft"
        danger
        onConfirm={() => discard().finally(() => setSeen(null))}
        onClose={() => setSeen(null)}
      />
    </>
  );
}
