import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import messageOf from '../utils/messageOf';
import toast from '../utils/toast';
import useAction from './useAction';
import { useCountAsEdited } from './useEditedForms';
import useUnseenChange from './useUnseenChange';

/** The first message in react-hook-form's tree of errors. */
function firstMessageIn(errors) {
  return errors.message ?? firstMessageIn(Object.values(errors).find(Boolean));
}

/**
 * A react-hook-form checked by a zod schema, with `submit` added. Whatever
 * stops a save is shown under its field, or else as the form's own error.
 * A form that edits a record is given the record's `version`.
 */
export default function useAppForm({
  schema,
  defaultValues,
  values,
  version,
  onSubmit,
}) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const [shownFields] = useState(() => new Set());
  // Reading it subscribes to it, which keepDirtyValues depends on.
  const { dirtyFields } = form.formState;
  const isEdited =
    form.formState.isDirty && Object.keys(dirtyFields).length > 0;
  const unseenChange = useUnseenChange(version, isEdited);
  useCountAsEdited(isEdited);

  const showFormError = message => form.setError('root', { message });

  function showRefusal(failure) {
    const fieldErrors = Object.entries(failure.fields ?? {});
    if (failure.kind === 'stale') {
      unseenChange.markNextSeen();
    } else if (fieldErrors.length === 0) {
      showFormError(messageOf(failure));
    }
    for (const [name, message] of fieldErrors) {
      if (shownFields.has(name)) {
        form.setError(name, { message }, { shouldFocus: true });
      } else {
        showFormError(message);
      }
    }
  }

  async function save(parsed) {
    Keyboard.dismiss();
    if (unseenChange.exists()) {
      unseenChange.markSeen();
      toast.info('Updated elsewhere. Check the form, then save again.');
      return;
    }
    try {
      await onSubmit(parsed);
    } catch (error) {
      if (!error.kind) {
        throw error;
      }
      showRefusal(error);
    }
  }

  const [submit, isSaving] = useAction(async () => {
    let invalid;
    await form.handleSubmit(save, errors => {
      invalid = errors;
    })();
    if (invalid && ![...shownFields].some(name => get(invalid, name))) {
      showFormError(firstMessageIn(invalid));
    }
  });

  // The same object on every render, so that it can be a dependency.
  return Object.assign(form, {
    submit,
    isSaving,
    isEdited,
    shownFields,
  });
}
