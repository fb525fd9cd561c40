import { useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { FieldsContext } from './Form';

/**
 * Binds a control to its form, which then knows that this field's error is on
 * screen. `pick(value)` sets the field, and then tells `onPick`.
 */
export default function useField(name, onPick) {
  const { shownFields } = useContext(FieldsContext);
  const { field, fieldState } = useController({ name });

  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name]);

  function pick(value) {
    field.onChange(value);
    onPick?.(value);
  }

  return { ...field, pick, error: fieldState.error?.message };
}
