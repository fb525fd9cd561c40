import { useContext, useEffect, useRef } from 'react';
import { FieldsContext } from './Form';
import Input from './Input';
import useField from './useField';

/** The text field that follows this one in its form, if any does. */
function useNextInput(input) {
  const { inputs, setInputs } = useContext(FieldsContext);

  useEffect(() => {
    setInputs(others => [...others, input]);
    return () => setInputs(all => all.filter(other => other !== input));
  }, [input, setInputs]);

  return inputs[inputs.indexOf(input) + 1];
}

function returnKeyFor(next) {
  if (!next) {
    return { returnKeyType: 'done' };
  }
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => next.current.focus(),
  };
}

export default function TextField({ name, ...props }) {
  const field = useField(name);
  const input = useRef(null);
  const next = useNextInput(input);

  return (
    <Input
      ref={element => {
        input.current = element;
        field.ref(element);
      }}
      value={String(field.value ?? '')}
      error={field.error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...(!props.multiline && returnKeyFor(next))}
      {...props}
    />
  );
}
