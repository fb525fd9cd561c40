import { workingSpans } from '@chicory/domain/hours';
import { subtractSpans, WHOLE_DAY } from '@chicory/domain/spans';
import { useGetAvailabilityQuery } from '../../../store/practiceApi';

const NO_HOURS = { hours: [], exceptions: [] };

/** Gives `timeOff(date, people)`: the spans of that day when none of them works. */
export default function useTimeOff(holidays) {
  const { data: { hours, exceptions } = NO_HOURS } = useGetAvailabilityQuery();

  function scheduleOf({ id }) {
    const isTheirs = ({ memberId }) => memberId === id;
    return {
      hours: hours.filter(isTheirs),
      exceptions: exceptions.filter(isTheirs),
    };
  }

  return (date, people) => {
    const isClosed = holidays.some(
      holiday => holiday.date === date && !holiday.locationId,
    );
    const working = people.flatMap(person =>
      workingSpans(scheduleOf(person), date),
    );
    return subtractSpans([WHOLE_DAY], isClosed ? [] : working);
  };
}
