import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { toast, Touchable } from '../../../components/common';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { toneOfStatus, tones } from '../../../theme';
import describeVisit from '../../appointments/describeVisit';
import BlockWords from './BlockWords';
import { HOLD_MS } from './Draggable';

const RAIL_WIDTH = 4;
const CORNER_RADIUS = 6;

/** Holding it lifts it for a drag, or else shows `whyFixed`. */
export default function VisitBlock({ visit, frame, whyFixed }) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const tone = tones[toneOfStatus(visit.status)];

  return (
    <Touchable
      label={describeVisit(time, visit)}
      onPress={() =>
        navigation.navigate('Appointment', { appointmentId: visit.id })
      }
      delayLongPress={HOLD_MS}
      onLongPress={() => whyFixed && toast.info(whyFixed)}
      style={styles.target}
    >
      <View style={[styles.block, { backgroundColor: tone.fill }]}>
        <View style={[styles.outline, { borderColor: tone.text }]} />
        <View style={[styles.rail, { backgroundColor: tone.text }]} />
        <BlockWords visit={visit} frame={frame} color={tone.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0, padding: 1, paddingTop: 2, paddingLeft: 2 },
  block: {
    flex: 1,
    paddingLeft: RAIL_WIDTH,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    opacity: 0.18,
  },
  rail: { position: 'absolute', top: 0, bottom: 0, left: 0, width: RAIL_WIDTH },
});
