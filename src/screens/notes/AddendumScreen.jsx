import { unsentTextOf } from '@chicory/domain/noteDraft';
import { newAddendum } from '@chicory/domain/schemas/notes';
import { useCallback, useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen, Notice, TextField, toast } from '../../components/common';
import useAppForm from '../../hooks/useAppForm';
import useConfirm from '../../hooks/useConfirm';
import { useAddAddendumMutation, useGetNoteQuery } from '../../store/notesApi';
import { useDraft, useDrafts } from './useDrafts';

/** Opens over the signed note. Like a draft, its text is kept on the phone as it is typed. */
export default function AddendumScreen({ navigation, route }) {
  const { noteId } = route.params;
  const drafts = useDrafts();
  const confirm = useConfirm();
  const kept = useDraft(noteId, unsentTextOf);
  const [defaultValues] = useState(() => ({ id: uuid(), body: kept ?? '' }));
  const { data: note } = useGetNoteQuery(noteId);
  const [addAddendum, { isError }] = useAddAddendumMutation();

  const finish = useCallback(async () => {
    await drafts.forget(noteId);
    toast.success('Addendum signed');
    navigation.goBack();
  }, [drafts, noteId, navigation]);

  const form = useAppForm({
    schema: newAddendum,
    defaultValues,
    async onSubmit(addendum) {
      if (await confirm('Sign this addendum')) {
        await addAddendum({ noteId, ...addendum }).unwrap();
        await finish();
      }
    },
  });

  const lostOnlyTheReply =
    isError && !kept && note?.addenda.some(({ id }) => id === defaultValues.id);
  useEffect(() => {
    if (lostOnlyTheReply) {
      finish();
    }
  }, [lostOnlyTheReply, finish]);

  useEffect(
    () =>
      form.watch(({ body }) => drafts.writeAddendum(note, body)).unsubscribe,
    [form, drafts, note],
  );

  return (
    <FormScreen
      title="New addendum"
      subtitle={note?.clientName}
      form={form}
      submitLabel="Sign addendum"
      saved
    >
      <TextField
        name="body"
        label="Addendum"
        multiline
        autoFocus
        editable={!form.isSaving}
      />
      <Notice
        icon="lock-outline"
        message="It stays on this phone until you sign it. Then it goes below the note with your name and the time, and cannot be changed."
      />
    </FormScreen>
  );
}
