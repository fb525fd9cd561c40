import { textNumber } from '@chicory/domain/schemas/notifications';
import { FormSheet, TextField } from '../../components/common';
import useAppForm from '../../hooks/useAppForm';
import { useSetTextNumberMutation } from '../../store/notificationsApi';

export default function TextNumberSheet({ visible, phone, onClose }) {
  const [setTextNumber] = useSetTextNumberMutation();
  const form = useAppForm({
    schema: textNumber,
    values: { phone },
    async onSubmit(values) {
      await setTextNumber(values).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      visible={visible}
      title="Number for texts"
      form={form}
      submitLabel="Save number"
      onClose={onClose}
    >
      <TextField
        name="phone"
        label="Mobile number"
        hint="Leave it empty to get no texts."
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </FormSheet>
  );
}
