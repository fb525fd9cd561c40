import { canMove, isOpen } from '@chicory/domain/appointmentStatus';
import { canSchedule } from '@chicory/domain/bookingRights';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, Row, Text, useTextScale } from '../../components/common';
import ActionTouchable from '../../components/common/ActionTouchable';
import useNow from '../../hooks/useNow';
import useSession from '../../hooks/useSession';
import { colors, fonts, radii, space, tones } from '../../theme';
import StatusAction from './StatusAction';
import statusMoves from './statusMoves';

const TILE_WIDTH = 74;

function Tile({ label, icon, color = colors.brand, ...props }) {
  const flexBasis = TILE_WIDTH * useTextScale();
  return (
    <ActionTouchable
      label={label}
      needsNetwork
      style={[styles.tile, { flexBasis }]}
      {...props}
    >
      {isBusy => (
        <>
          {isBusy ? (
            <ActivityIndicator color={color} />
          ) : (
            <Icon name={icon} size={20} color={color} />
          )}
          <Text variant="caption" color={color} style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </ActionTouchable>
  );
}

/** What else can happen to an open visit, beside its `nextStep`. */
export default function QuickActions({ appointment, nextStep, onCancel }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const now = useNow();

  if (!isOpen(appointment) || !canSchedule(member, appointment.memberId)) {
    return null;
  }
  const statuses = Object.keys(statusMoves).filter(
    status => status !== nextStep && canMove(appointment, status, now),
  );
  return (
    <Row wrap gap="sm">
      {statuses.map(status => (
        <StatusAction
          key={status}
          appointment={appointment}
          status={status}
          Control={Tile}
        />
      ))}
      <Tile
        label="Reschedule"
        icon="calendar-clock-outline"
        onPress={() =>
          navigation.navigate('AppointmentForm', {
            appointmentId: appointment.id,
          })
        }
      />
      <Tile
        label="Cancel"
        icon="calendar-remove-outline"
        color={tones.red.text}
        onPress={onCancel}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
  },
  label: { fontFamily: fonts.bold },
});
