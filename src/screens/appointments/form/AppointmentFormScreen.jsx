import { QueryView, Screen } from '../../../components/common';
import EditVisitForm from './EditVisitForm';
import NewVisitForm from './NewVisitForm';
import SetUpFirst, { missingForBooking } from './SetUpFirst';
import useFormSources from './useFormSources';

/**
 * Edits `appointmentId`, or books a visit. A booking can start from a
 * `clientId`, a `memberId`, a `start` or `date`, or an earlier visit's `againId`.
 */
export default function AppointmentFormScreen({ route }) {
  const params = route.params ?? {};
  const query = useFormSources(params);
  const sources = query.data;
  const title = params.appointmentId ? 'Edit visit' : 'New visit';

  if (sources && params.appointmentId) {
    return <EditVisitForm title={title} sources={sources} />;
  }
  if (sources && !missingForBooking(sources)) {
    return <NewVisitForm title={title} params={params} sources={sources} />;
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => <SetUpFirst missing={missingForBooking(sources)} />}
      </QueryView>
    </Screen>
  );
}
