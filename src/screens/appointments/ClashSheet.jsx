import { canOverride } from '@chicory/domain/bookingRights';
import { formatDate } from '@chicory/domain/dates';
import { Button, Column, Notice, Sheet, Text } from '../../components/common';
import useSession from '../../hooks/useSession';

const ICONS = {
  overlap: 'calendar-multiple',
  holiday: 'calendar-star',
  hours: 'clock-alert-outline',
  clockChange: 'clock-fast',
};

/** Says what is in a booking's way. `visitCount` is above 1 for a series. */
export default function ClashSheet({
  reasons,
  skipDates,
  visitCount = 1,
  onChoose,
}) {
  const { member } = useSession();
  const dates = [...new Set(reasons.map(reason => reason.date))];
  const barred = reasons.filter(reason => !canOverride(member, reason));
  const freeCount = visitCount - skipDates.length - dates.length;
  const backOut = () => onChoose(undefined);

  return (
    <Sheet
      visible
      title={
        visitCount > 1
          ? `Clashes on ${dates.length} of ${visitCount} dates`
          : 'This time has a clash'
      }
      onClose={backOut}
    >
      <Column gap="sm">
        {reasons.map(({ kind, date, message }) => (
          <Notice
            key={date + message}
            tone="amber"
            icon={ICONS[kind]}
            title={formatDate(date, 'ddd, MMM D, YYYY')}
            message={message}
          />
        ))}
      </Column>
      {barred.some(({ kind }) => kind === 'holiday') && (
        <Text>Only an admin or the owner can book on a holiday.</Text>
      )}
      <Column gap="sm">
        {barred.length === 0 && (
          <Button
            variant="outlined"
            label="Book anyway"
            needsNetwork
            onPress={() => onChoose({ skipDates, acceptClashes: true })}
          />
        )}
        {freeCount > 0 ? (
          <Button
            label={`Skip these and book the other ${freeCount}`}
            needsNetwork
            onPress={() => onChoose({ skipDates: [...skipDates, ...dates] })}
          />
        ) : (
          <Button label="Go back" onPress={backOut} />
        )}
      </Column>
    </Sheet>
  );
}
