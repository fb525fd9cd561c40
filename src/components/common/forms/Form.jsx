import { createContext, useState } from 'react';
import { FormProvider } from 'react-hook-form';

export const FieldsContext = createContext(null);

/** Hands a `useAppForm` to the fields inside it. */
export default function Form({ form, children }) {
  // `inputs` holds the text fields in order, for the keyboard's Next.
  const [inputs, setInputs] = useState([]);
  return (
    <FormProvider {...form}>
      <FieldsContext
        value={{ shownFields: form.shownFields, inputs, setInputs }}
      >
        {children}
      </FieldsContext>
    </FormProvider>
  );
}
