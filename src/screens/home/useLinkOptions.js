import usePracticeTime from '../../hooks/usePracticeTime';
import { useListClientVisitsInfiniteQuery } from '../../store/appointmentsApi';
import itemsOf from '../../utils/itemsOf';

const VISITS_EACH_WAY = 5;

function useNearestVisits(client, when) {
  const { currentData } = useListClientVisitsInfiniteQuery(
    { clientId: client?.id, when },
    { skip: !client },
  );
  return itemsOf(currentData).slice(0, VISITS_EACH_WAY);
}

/** The client's records that a task can link to, each valued as `type:id`. */
export default function useLinkOptions(client) {
  const time = usePracticeTime();
  const upcoming = useNearestVisits(client, 'upcoming');
  const past = useNearestVisits(client, 'history');

  if (!client) {
    return [];
  }
  return [
    {
      value: `client:${client.id}`,
      label: 'Client record',
      icon: 'account-outline',
    },
    {
      value: `thread:${client.id}`,
      label: 'Messages',
      icon: 'message-outline',
    },
    ...[...upcoming, ...past].map(visit => ({
      value: `appointment:${visit.id}`,
      label: `Visit on ${time.format(visit.start, 'MMM D, YYYY, HH:mm')}`,
      hint: visit.serviceName,
      icon: 'calendar-blank-outline',
    })),
  ];
}
