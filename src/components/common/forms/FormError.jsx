import { useFormState } from 'react-hook-form';
import Notice from '../Notice';

/** Why the save failed, when no field on screen is to blame. */
export default function FormError() {
  const message = useFormState().errors.root?.message;
  return message ? <Notice tone="red" message={message} /> : null;
}
