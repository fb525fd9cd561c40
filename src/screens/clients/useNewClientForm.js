import { newClient } from '@chicory/domain/schemas/clients';
import { v4 as uuid } from 'uuid';
import useAppForm from '../../hooks/useAppForm';
import { useAddClientMutation } from '../../store/clientsApi';

const BLANK = {
  firstName: '',
  lastName: '',
  dob: null,
  email: '',
  phone: '',
  address: '',
  emergencyContact: '',
  primaryPractitionerId: null,
};

export default function useNewClientForm(onAdded) {
  const [addClient] = useAddClientMutation();

  return useAppForm({
    schema: newClient,
    defaultValues: { ...BLANK, id: uuid() },
    async onSubmit(values) {
      onAdded(await addClient(values).unwrap());
    },
  });
}
