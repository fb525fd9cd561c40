import { isOpen } from '@chicory/domain/appointmentStatus';
import { Column, Notice, SkeletonCards } from '../../../components/common';
import { useListAppointmentsQuery } from '../../../store/appointmentsApi';
import VisitCard from '../../appointments/VisitCard';

/** The visits that a holiday falls on. Saving it cancels none of them. */
export default function HolidayVisits({ date, locationId }) {
  const { currentData, error, refetch } = useListAppointmentsQuery({
    from: date,
    to: date,
  });

  if (!currentData) {
    return error ? (
      <Notice
        tone="red"
        message="This day’s visits did not load."
        action={{ label: 'Try again', onPress: refetch }}
      />
    ) : (
      <SkeletonCards count={1} />
    );
  }

  const visits = currentData.filter(
    visit => isOpen(visit) && (!locationId || visit.locationId === locationId),
  );
  if (visits.length === 0) {
    return <Notice tone="green" message="No visits fall on this holiday." />;
  }
  return (
    <Column>
      <Notice
        tone="amber"
        title={
          visits.length === 1
            ? '1 visit falls on this holiday'
            : `${visits.length} visits fall on this holiday`
        }
        message="Saving cancels nothing. Open a visit to move or cancel it."
      />
      {visits.map(visit => (
        <VisitCard key={visit.id} appointment={visit} />
      ))}
    </Column>
  );
}
