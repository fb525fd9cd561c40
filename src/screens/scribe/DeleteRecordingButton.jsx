import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ConfirmSheet, toast } from '../../components/common';
import {
  useDeleteScribeJobMutation,
  useListScribeJobsQuery,
} from '../../store/scribeApi';
import itemsOf from '../../utils/itemsOf';

/** For a client who withdraws their consent after the draft is made. */
export default function DeleteRecordingButton({ note, disabled }) {
  const navigation = useNavigation();
  const jobs = itemsOf(useListScribeJobsQuery({ noteId: note.id }).data);
  const [deleteJob] = useDeleteScribeJobMutation();
  const [isAsking, setAsking] = useState(false);

  async function remove() {
    for (const job of jobs) {
      await deleteJob(job.id).unwrap();
    }
    navigation.goBack();
    toast.success('Recording deleted');
  }

  if (jobs.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        label="Delete the recording"
        icon="microphone-off"
        variant="quiet"
        disabled={disabled}
        needsNetwork
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title="Delete this recording?"
        message={
          note.status === 'signed'
            ? 'Its audio and transcript are deleted for good. The signed note stays as it is.'
            : 'Its audio, transcript and drafted lines are deleted for good. Lines that you typed or reworded stay.'
        }
        confirmLabel="Delete recording"
        cancelLabel="Keep recording"
        danger
        needsNetwork
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
