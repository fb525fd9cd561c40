import { timeRangeOf } from '@chicory/domain/visitTimes';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, toast, Touchable } from '../../../components/common';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { colors, fonts, space, toneOfStatus, tones } from '../../../theme';
import describeVisit from '../../appointments/describeVisit';
import statusMoves from '../../appointments/statusMoves';
import firstNameOf from '../firstNameOf';
import { HOLD_MS } from './Draggable';
import { MAX_GRID_TEXT_SCALE } from './measures';

// A block says as much as its size has room for.
const WIDTH_FOR_FIRST_NAME = 36;
const WIDTH_FOR_START = 70;
const WIDTH_FOR_ALL = 140;
const HEIGHT_FOR_TWO_LINES = 40;

function Line(props) {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
      {...props}
    />
  );
}

function Marks({ visit, color }) {
  return (
    <View style={styles.marks}>
      {visit.status !== 'booked' && (
        <Icon name={statusMoves[visit.status].icon} size={14} color={color} />
      )}
      {visit.isVirtual && <Icon name="video" size={14} color={color} />}
    </View>
  );
}

function WideContent({ visit, color, hasTwoLines }) {
  const time = usePracticeTime();
  return (
    <View style={[styles.wide, hasTwoLines && styles.roomy]}>
      <View style={styles.line}>
        <Line variant="label" color={colors.heading}>
          {visit.clientName}
        </Line>
        <Marks visit={visit} color={color} />
      </View>
      {hasTwoLines && (
        <Line color={color}>
          {timeRangeOf(time, visit)} · {visit.serviceName}
        </Line>
      )}
    </View>
  );
}

function NarrowContent({ visit, color, hasTwoLines, width }) {
  const time = usePracticeTime();
  const hasName = width >= WIDTH_FOR_FIRST_NAME;
  return (
    <View style={[styles.roomy, hasName && styles.narrow]}>
      {hasName && (
        <Line color={colors.heading} ellipsizeMode="clip" style={styles.name}>
          {firstNameOf(visit.clientName)}
        </Line>
      )}
      {(hasTwoLines || !hasName) && (
        <View style={styles.line}>
          {width >= WIDTH_FOR_START && (
            <Line color={color}>{time.timeOf(visit.start)}</Line>
          )}
          <Marks visit={visit} color={color} />
        </View>
      )}
    </View>
  );
}

/** Holding it lifts it for a drag, or else shows `whyFixed`. */
export default function VisitBlock({
  visit,
  frame: { width, height },
  whyFixed,
}) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const tone = tones[toneOfStatus(visit.status)];
  const Content = width >= WIDTH_FOR_ALL ? WideContent : NarrowContent;

  return (
    <Touchable
      label={describeVisit(time, visit)}
      onPress={() =>
        navigation.navigate('Appointment', { appointmentId: visit.id })
      }
      delayLongPress={HOLD_MS}
      onLongPress={() => whyFixed && toast.info(whyFixed)}
      style={[styles.block, { backgroundColor: tone.fill }]}
    >
      <View style={[styles.outline, { borderColor: tone.text }]} />
      <View style={[styles.rail, { backgroundColor: tone.text }]} />
      <Content
        visit={visit}
        color={tone.text}
        width={width}
        hasTwoLines={height >= HEIGHT_FOR_TWO_LINES}
      />
    </Touchable>
  );
}

const RAIL_WIDTH = 4;
const CORNER_RADIUS = 6;

const styles = StyleSheet.create({
  block: {
    flex: 1,
    minWidth: 0,
    minHeight: 0,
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
  wide: { paddingHorizontal: space.sm },
  narrow: { paddingLeft: 3, paddingRight: 1 },
  roomy: { paddingTop: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  name: { fontFamily: fonts.extraBold },
});
