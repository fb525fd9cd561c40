import { cancellation } from '@chicory/domain/schemas/appointments';
import {
  Chips,
  ChipsField,
  Column,
  FormSheet,
  TextField,
} from '../../components/common';
import useAppForm from '../../hooks/useAppForm';
import { useSetAppointmentStatusMutation } from '../../store/appointmentsApi';

const USUAL_REASONS = [
  'Sick',
  'Schedule conflict',
  'Practitioner away',
  'Booked by mistake',
].map(reason => ({ value: reason, label: reason }));

const SCOPES = [
  { value: false, label: 'Only this visit' },
  { value: true, label: 'This and the following' },
];

export default function CancelSheet({ appointment, onCancelled, onClose }) {
  const [setStatus] = useSetAppointmentStatusMutation();
  const form = useAppForm({
    schema: cancellation,
    defaultValues: { cancelReason: '', andFollowing: false },
    async onSubmit(values) {
      const { id, version } = appointment;
      await setStatus({ id, version, status: 'cancelled', ...values }).unwrap();
      onClose();
      onCancelled(values.andFollowing);
    },
  });

  return (
    <FormSheet
      visible
      title="Cancel this visit?"
      form={form}
      submitLabel="Cancel visit"
      danger
      onClose={onClose}
    >
      {appointment.seriesId && (
        <ChipsField
          name="andFollowing"
          label="It is one of a series"
          options={SCOPES}
        />
      )}
      <Column gap="xs">
        <TextField name="cancelReason" label="Reason" />
        <Chips
          bleed
          label="Usual reasons"
          options={USUAL_REASONS}
          value={form.watch('cancelReason')}
          onChange={reason =>
            form.setValue('cancelReason', reason, { shouldValidate: true })
          }
        />
      </Column>
    </FormSheet>
  );
}
