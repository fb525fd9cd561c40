import { useState } from 'react';
import { Column, QueryView, Screen } from '../../components/common';
import useZoneNote from '../../hooks/useZoneNote';
import { useGetAppointmentQuery } from '../../store/appointmentsApi';
import CancelSheet from './CancelSheet';
import NotifySheet from './NotifySheet';
import QuickActions from './QuickActions';
import StepButton, { WORK_STEPS } from './StepButton';
import useNextStep from './useNextStep';
import VisitDetails from './VisitDetails';
import VisitSummary from './VisitSummary';

/** `notice` is `{title, andFollowing}`: news of the visit to offer to the client. */
export default function AppointmentScreen({ navigation, route }) {
  const { appointmentId, notice } = route.params;
  const query = useGetAppointmentQuery(appointmentId);
  const appointment =
    query.error?.kind === 'notFound' ? undefined : query.currentData;
  const nextStep = useNextStep(appointment);
  const zoneNote = useZoneNote();
  const [isCancelling, setCancelling] = useState(false);

  const bookAgain = {
    label: 'Book again',
    needsNetwork: true,
    onPress: () =>
      navigation.navigate('AppointmentForm', { againId: appointmentId }),
  };

  function offerCancellationNotice(andFollowing) {
    const title = andFollowing ? 'Visits cancelled' : 'Visit cancelled';
    navigation.setParams({ notice: { title, andFollowing } });
  }

  return (
    <Screen
      title="Visit"
      subtitle={zoneNote}
      action={appointment && bookAgain}
      footer={
        nextStep && <StepButton appointment={appointment} step={nextStep} />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={{ ...query, data: appointment }}>
        {() => (
          <>
            <VisitSummary appointment={appointment} />
            <QuickActions
              appointment={appointment}
              nextStep={nextStep}
              onCancel={() => setCancelling(true)}
            />
            <Column gap="sm">
              {WORK_STEPS.filter(step => step !== nextStep).map(step => (
                <StepButton
                  key={step}
                  appointment={appointment}
                  step={step}
                  variant="outlined"
                />
              ))}
            </Column>
            <VisitDetails appointment={appointment} />
            {isCancelling && (
              <CancelSheet
                appointment={appointment}
                onCancelled={offerCancellationNotice}
                onClose={() => setCancelling(false)}
              />
            )}
            {notice && (
              <NotifySheet
                appointment={appointment}
                onClose={() => navigation.setParams({ notice: undefined })}
                {...notice}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
