import { takesVisits } from '@chicory/domain/bookingRights';
import { useState } from 'react';
import useCan from '../../hooks/useCan';
import useSession from '../../hooks/useSession';
import { useGetMembersQuery } from '../../store/practiceApi';
import { MOST_SIDE_BY_SIDE } from './grid/measures';

/** Whose visits the calendar shows. `memberId` is undefined for everyone's. */
export default function usePractitionerFilter(view) {
  const { member: me, user } = useSession();
  const schedulesOthers = useCan('scheduleOthers');
  const { data: members = [] } = useGetMembersQuery();
  const [chosenId, choose] = useState(null);

  if (!schedulesOthers) {
    return { memberId: me.id, practitioners: [{ ...me, name: user.name }] };
  }
  const bookable = members.filter(takesVisits);
  const practitioners = [
    ...bookable.filter(({ id }) => id === me.id),
    ...bookable.filter(({ id }) => id !== me.id),
  ];
  // A large team's week would be slivers too thin to read or to tap.
  const fitsEveryone =
    view !== 'week' || practitioners.length <= MOST_SIDE_BY_SIDE;
  const chosen = practitioners.find(({ id }) => id === chosenId);
  const shown = fitsEveryone ? chosen : (chosen ?? practitioners[0]);

  return { memberId: shown?.id, practitioners, fitsEveryone, choose };
}
