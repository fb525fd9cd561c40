import { bookingForm } from '@chicory/domain/schemas/appointments';
import { useNavigation } from '@react-navigation/native';
import { FormScreen } from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { useChangeAppointmentMutation } from '../../../store/appointmentsApi';
import ClashSheet from '../ClashSheet';
import useClashWarning from '../useClashWarning';
import { valuesOfVisit } from './values';
import VisitFields from './VisitFields';

export default function EditVisitForm({ title, sources }) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const [change] = useChangeAppointmentMutation();
  const { attempt, warning } = useClashWarning();
  const { id, version, clientName } = sources.visit;

  const form = useAppForm({
    schema: bookingForm(time),
    values: valuesOfVisit(time, sources.visit),
    version,
    async onSubmit(fields) {
      const saved = await attempt(({ acceptClashes }) =>
        change({ ...fields, id, version, acceptClashes }),
      );
      if (saved) {
        const isChanged = saved.version !== version;
        navigation.popTo('Appointment', {
          appointmentId: id,
          notice: isChanged ? { title: 'Visit updated' } : undefined,
        });
      }
    },
  });

  return (
    <FormScreen
      title={title}
      subtitle={clientName}
      form={form}
      submitLabel="Save changes"
    >
      <VisitFields sources={sources} editedVisit={sources.visit} />
      {warning && <ClashSheet {...warning} />}
    </FormScreen>
  );
}
