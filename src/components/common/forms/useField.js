import { useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { FieldsContext } from './Form';

/** Binds a control to its form, which then knows that this field's error is on screen. */
export default function useField(name) {
  const { shownFields } = useContext(FieldsContext);
  const { field, fieldState } = useController({ name });

  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name]);

  return { ...field, error: fieldState.error?.message };
}
