import { formatDate } from '@chicory/domain/dates';
import { useState } from 'react';
import {
  ConfirmSheet,
  IconButton,
  Section,
  SettingsRow,
} from '../../../components/common';
import useToday from '../../../hooks/useToday';
import { useRemoveExceptionMutation } from '../../../store/availabilityApi';
import { colors } from '../../../theme';
import ExceptionSheet from './ExceptionSheet';

/** One entry for the dates that were added together. They arrive in date order. */
function runsOf(exceptions) {
  const runs = new Map();
  for (const exception of exceptions) {
    const first = runs.get(exception.groupId) ?? exception;
    runs.set(exception.groupId, { ...first, lastDate: exception.date });
  }
  return [...runs.values()];
}

function datesOf({ date, lastDate }) {
  return date === lastDate
    ? formatDate(date, 'ddd, MMM D, YYYY')
    : `${formatDate(date, 'MMM D')} – ${formatDate(lastDate)}`;
}

function changeOf({ available, start, end }) {
  return `${available ? 'Extra hours' : 'Time off'} · ${start ? `${start}–${end}` : 'All day'}`;
}

export default function Exceptions({ memberId, exceptions }) {
  const today = useToday();
  const [removeException] = useRemoveExceptionMutation();
  const [isAdding, setAdding] = useState(false);
  const [toRemove, setToRemove] = useState(null);
  const runs = runsOf(exceptions).filter(run => run.lastDate >= today);

  return (
    <>
      <Section
        title="Date exceptions"
        action={{
          label: 'Add exception',
          needsNetwork: true,
          onPress: () => setAdding(true),
        }}
      >
        {runs.length === 0 && (
          <SettingsRow
            icon="calendar-blank-outline"
            tone="grey"
            label="None coming up"
            hint="Add a vacation, an afternoon off or an extra evening."
          />
        )}
        {runs.map(run => (
          <SettingsRow
            key={run.groupId}
            icon={
              run.available ? 'calendar-plus-outline' : 'calendar-minus-outline'
            }
            tone={run.available ? 'green' : 'amber'}
            label={datesOf(run)}
            hint={changeOf(run)}
            right={
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${datesOf(run)}`}
                color={colors.muted}
                needsNetwork
                onPress={() => setToRemove(run)}
              />
            }
          />
        ))}
      </Section>
      {isAdding && (
        <ExceptionSheet memberId={memberId} onClose={() => setAdding(false)} />
      )}
      {toRemove && (
        <ConfirmSheet
          visible
          title="Remove this exception?"
          message={`The weekly hours will apply again on ${datesOf(toRemove)}.`}
          confirmLabel="Remove"
          danger
          needsNetwork
          onConfirm={() => removeException(toRemove.groupId).unwrap()}
          onClose={() => setToRemove(null)}
        />
      )}
    </>
  );
}
