import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import messageOf from '../utils/messageOf';
import useAction from './useAction';

/** The first message in react-hook-form's tree of errors. */
function firstMessageIn(errors) {
  return errors.message ?? firstMessageIn(Object.values(errors).find(Boolean));
}

/**
 * A react-hook-form checked by a zod schema, with `submit` added. Whatever
 * stops a save is shown under its field, or else as the form's own error.
 */
export default function useAppForm({
  schema,
  defaultValues,
  values,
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

  const showFormError = message => form.setError('root', { message });

  function showRefusal(failure) {
    const fieldErrors = Object.entries(failure.fields ?? {});
    if (fieldErrors.length === 0 && failure.kind !== 'stale') {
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
    isEdited: form.formState.isDirty && Object.keys(dirtyFields).length > 0,
    shownFields,
  });
}
