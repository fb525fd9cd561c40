import { SEARCH_DAYS } from '@chicory/domain/freeTimes';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chips, Column, Skeleton, Text } from '../../../components/common';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { useGetFreeTimesQuery } from '../../../store/appointmentsApi';
import { radii, TOUCH_TARGET } from '../../../theme';

function Offers({ wanted, chosen }) {
  const time = usePracticeTime();
  const { setValue } = useFormContext();
  const { currentData: starts, error } = useGetFreeTimesQuery(wanted);

  function choose(start) {
    const asTyped = { shouldDirty: true, shouldValidate: true };
    setValue('date', time.dateOf(start), asTyped);
    setValue('startTime', time.timeOf(start), asTyped);
  }

  function toOption(start) {
    const isOnDate = time.dateOf(start) === wanted.from;
    return {
      value: start,
      label: time.format(start, isOnDate ? 'HH:mm' : 'ddd, MMM D, HH:mm'),
    };
  }

  if (starts?.length > 0) {
    return (
      <Chips
        key={wanted.from}
        bleed
        label="Next free times"
        options={starts.map(toOption)}
        value={chosen}
        onChange={choose}
      />
    );
  }
  if (starts) {
    return (
      <Text variant="supporting">
        None in the {SEARCH_DAYS} days from this date.
      </Text>
    );
  }
  return error ? (
    <Text variant="supporting">
      They did not load. You can still choose a time above.
    </Text>
  ) : (
    <Skeleton height={TOUCH_TARGET} radius={radii.control} />
  );
}

export default function FreeTimes({ appointmentId, chosen }) {
  const [memberId, serviceId, locationId, from] = useWatch({
    name: ['memberId', 'serviceId', 'locationId', 'date'],
  });
  const wanted = { memberId, serviceId, locationId, from, appointmentId };

  return (
    <Column gap="xs">
      <Text variant="label">Next free times</Text>
      {memberId && serviceId && locationId ? (
        <Offers wanted={wanted} chosen={chosen} />
      ) : (
        <Text variant="supporting">
          They appear once the service, practitioner and location are chosen.
        </Text>
      )}
    </Column>
  );
}
