import { FormSheet } from '../../components/common';
import ClientIdentityFields from './ClientIdentityFields';
import useNewClientForm from './useNewClientForm';

export default function NewClientSheet({ onAdded, onClose }) {
  const form = useNewClientForm(onAdded);

  return (
    <FormSheet
      visible
      title="New client"
      form={form}
      submitLabel="Save client"
      onClose={onClose}
    >
      <ClientIdentityFields form={form} onOpenNamesake={onAdded} />
    </FormSheet>
  );
}
