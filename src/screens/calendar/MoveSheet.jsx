import { timeRangeOf } from '@chicory/domain/visitTimes';
import { useState } from 'react';
import {
  Button,
  Column,
  InsetPanel,
  Sheet,
  Text,
} from '../../components/common';
import useAction from '../../hooks/useAction';
import usePracticeTime from '../../hooks/usePracticeTime';
import { useChangeAppointmentMutation } from '../../store/appointmentsApi';
import { colors } from '../../theme';
import ClashSheet from '../appointments/ClashSheet';
import NotifySheet from '../appointments/NotifySheet';
import useClashWarning from '../appointments/useClashWarning';

function Place({ label, visit, color }) {
  const time = usePracticeTime();
  return (
    <InsetPanel>
      <Column accessible gap="none">
        <Text variant="overline">{label}</Text>
        <Text variant="cardTitle" color={color}>
          {time.format(visit.start, 'ddd, MMM D')}, {timeRangeOf(time, visit)}
        </Text>
        <Text variant="supporting">With {visit.memberName}</Text>
      </Column>
    </InsetPanel>
  );
}

/** Confirms a drag of a visit `from` one place `to` another, then offers to tell the client. */
export default function MoveSheet({ from, to, onClose }) {
  const [change] = useChangeAppointmentMutation();
  const { attempt, warning } = useClashWarning();
  const [isMoved, setMoved] = useState(false);

  const [move, isMoving] = useAction(async () => {
    const { id, version, start, memberId } = to;
    let saved;
    try {
      saved = await attempt(({ acceptClashes }) =>
        change({ id, version, start, memberId, acceptClashes }),
      );
    } finally {
      // Whatever stopped the move, the grid goes back to showing what is true.
      if (saved) {
        setMoved(true);
      } else {
        onClose();
      }
    }
  });

  if (isMoved) {
    return (
      <NotifySheet appointment={to} title="Visit moved" onClose={onClose} />
    );
  }
  if (warning) {
    return <ClashSheet {...warning} />;
  }
  return (
    <Sheet visible title="Move this visit?" onClose={onClose}>
      <Text>
        {to.clientName} · {to.serviceName}
      </Text>
      <Column gap="sm">
        <Place label="From" visit={from} color={colors.secondary} />
        <Place label="To" visit={to} color={colors.brand} />
      </Column>
      <Column gap="xs">
        <Button
          label="Move visit"
          busy={isMoving}
          needsNetwork
          onPress={move}
        />
        <Button
          variant="quiet"
          label="Leave it where it was"
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
