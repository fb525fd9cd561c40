import { bookingForm } from '@chicory/domain/schemas/appointments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen, toast } from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import usePracticeTime from '../../../hooks/usePracticeTime';
import useSession from '../../../hooks/useSession';
import useToday from '../../../hooks/useToday';
import { useBookAppointmentMutation } from '../../../store/appointmentsApi';
import ClashSheet from '../ClashSheet';
import useClashWarning from '../useClashWarning';
import ClientField from './ClientField';
import RepeatFields, { NO_REPEAT } from './RepeatFields';
import { bookableMembers, valuesOfNewVisit } from './values';
import VisitFields from './VisitFields';

/** The form's id is taken when an earlier try was booked and only its reply was lost. */
function takeAsBooked(failure) {
  if (failure.code !== 'id_taken') {
    throw failure;
  }
  toast.info('Your first try was booked. Check its details.');
  return true;
}

export default function NewVisitForm({ title, params, sources }) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const today = useToday();
  const { member: me } = useSession();
  const [id] = useState(() => uuid());
  const [book] = useBookAppointmentMutation();
  const { attempt, warning } = useClashWarning();

  const form = useAppForm({
    schema: bookingForm(time),
    defaultValues: {
      ...valuesOfNewVisit({ time, today, me }, params, sources),
      ...NO_REPEAT,
    },
    async onSubmit({ everyWeeks, count, ...fields }) {
      const repeats = everyWeeks > 0;
      const isBooked = await attempt(({ acceptClashes, skipDates }) =>
        book({
          ...fields,
          id,
          acceptClashes,
          repeat: repeats ? { everyWeeks, count, skipDates } : undefined,
        }),
      ).catch(takeAsBooked);
      if (isBooked) {
        navigation.replace('Appointment', {
          appointmentId: id,
          notice: {
            title: repeats ? 'Visits booked' : 'Visit booked',
            andFollowing: repeats,
          },
        });
      }
    },
  });

  function suggestPrimary({ primaryPractitionerId }) {
    const isChosen = params.memberId || form.getFieldState('memberId').isDirty;
    const isBookable = bookableMembers(sources.members, me).some(
      member => member.id === primaryPractitionerId,
    );
    if (isBookable && !isChosen) {
      form.resetField('memberId', { defaultValue: primaryPractitionerId });
    }
  }

  const visitCount =
    form.getValues('everyWeeks') > 0 ? form.getValues('count') : 1;

  return (
    <FormScreen title={title} form={form} submitLabel="Book visit">
      <VisitFields
        sources={sources}
        clientField={<ClientField onPick={suggestPrimary} />}
        repeatFields={<RepeatFields />}
      />
      {warning && <ClashSheet {...warning} visitCount={visitCount} />}
    </FormScreen>
  );
}
