import { isOpen } from '@chicory/domain/appointmentStatus';
import { canUseScribe } from '@chicory/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common';
import useIsOnHome from '../../hooks/useIsOnHome';
import useSession from '../../hooks/useSession';
import { useListScribeJobsQuery } from '../../store/scribeApi';
import { useRecordings } from './useRecordings';

const toJob = (label, jobId) => ({ label, route: ['ScribeJob', { jobId }] });

const toConsent = (label, { id, clientId }, kind) => ({
  label,
  route: ['Scribe', { clientId, appointmentId: id, kind }],
});

function nextStep(appointment, recording, job) {
  if (recording) {
    return toJob('Open recording', recording.key);
  }
  if (job) {
    return toJob(
      job.state === 'failed'
        ? 'See why drafting failed'
        : 'See drafting progress',
      job.id,
    );
  }
  if (appointment.status === 'completed') {
    return toConsent('Record a spoken summary', appointment, 'summary');
  }
  return isOpen(appointment)
    ? toConsent('Start scribe', appointment, 'session')
    : null;
}

export default function VisitScribeAction({ appointment, variant }) {
  const navigation = useNavigation();
  const hasScribe = canUseScribe(useSession().member);
  const isOnHome = useIsOnHome();
  const recording = useRecordings().find(
    ({ appointmentId }) => appointmentId === appointment.id,
  );
  const { currentData: jobs } = useListScribeJobsQuery(
    { appointmentId: appointment.id },
    { skip: !hasScribe || isOnHome },
  );
  const step = hasScribe && nextStep(appointment, recording, jobs?.items[0]);

  if (!step) {
    return null;
  }
  return (
    <Button
      label={step.label}
      icon="microphone-outline"
      variant={variant}
      onPress={() => navigation.navigate(...step.route)}
    />
  );
}
