import { QueryView, Screen } from '../../../components/common';
import useSession from '../../../hooks/useSession';
import useZoneNote from '../../../hooks/useZoneNote';
import {
  useGetAvailabilityQuery,
  useGetMembersQuery,
} from '../../../store/practiceApi';
import Exceptions from './Exceptions';
import WeeklyHours from './WeeklyHours';

/** The user's own hours, or for an admin those of the colleague in `memberId`. */
export default function AvailabilityScreen({ route }) {
  const { member } = useSession();
  const zoneNote = useZoneNote();
  const memberId = route.params?.memberId ?? member.id;
  const availability = useGetAvailabilityQuery();
  const name = useGetMembersQuery().data?.find(
    ({ id }) => id === memberId,
  )?.name;
  const isTheirs = row => row.memberId === memberId;

  return (
    <Screen
      title="Availability"
      subtitle={[memberId !== member.id && name, zoneNote]
        .filter(Boolean)
        .join(' · ')}
      onRefresh={availability.refetch}
    >
      <QueryView query={availability}>
        {({ hours, exceptions }) => (
          <>
            <WeeklyHours memberId={memberId} hours={hours.filter(isTheirs)} />
            <Exceptions
              memberId={memberId}
              exceptions={exceptions.filter(isTheirs)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
