import { timeRangeOf } from '@chicory/domain/visitTimes';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, useTextScale } from '../../../components/common';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { colors, fonts, space } from '../../../theme';
import statusMoves from '../../appointments/statusMoves';
import firstNameOf from '../firstNameOf';

// The room that each takes at the usual text size.
const WIDTH_FOR_INITIAL = 22;
const WIDTH_FOR_FIRST_NAME = 36;
const WIDTH_FOR_START = 70;
const WIDTH_FOR_ALL = 140;
const HEIGHT_FOR_TWO_LINES = 38;

function Line(props) {
  return <Text variant="caption" numberOfLines={1} {...props} />;
}

function Marks({ visit, color }) {
  return (
    <Row wrap gap="none" style={styles.marks}>
      {visit.status !== 'booked' && (
        <Icon name={statusMoves[visit.status].icon} size={14} color={color} />
      )}
      {visit.isVirtual && <Icon name="video" size={14} color={color} />}
    </Row>
  );
}

function WideWords({ visit, color, hasTwoLines }) {
  const time = usePracticeTime();
  return (
    <View style={styles.wide}>
      <Row spread gap="xs">
        <Line variant="label" color={colors.heading}>
          {visit.clientName}
        </Line>
        <Marks visit={visit} color={color} />
      </Row>
      {hasTwoLines && (
        <Line color={color}>
          {timeRangeOf(time, visit)} · {visit.serviceName}
        </Line>
      )}
    </View>
  );
}

function NarrowWords({ visit, color, hasTwoLines, room }) {
  const time = usePracticeTime();
  const firstName = firstNameOf(visit.clientName);
  const [initial] = firstName;
  return (
    <View style={styles.narrow}>
      <Line color={colors.heading} ellipsizeMode="clip" style={styles.name}>
        {room >= WIDTH_FOR_FIRST_NAME ? firstName : initial}
      </Line>
      {hasTwoLines && (
        <Row spread gap="none">
          {room >= WIDTH_FOR_START && (
            <Line color={color}>{time.timeOf(visit.start)}</Line>
          )}
          <Marks visit={visit} color={color} />
        </Row>
      )}
    </View>
  );
}

/** Says as much of a visit as its block has room for. */
export default function BlockWords({ visit, frame, color }) {
  const textScale = useTextScale();
  const room = frame.width / textScale;
  if (room < WIDTH_FOR_INITIAL) {
    return null;
  }
  const Words = room >= WIDTH_FOR_ALL ? WideWords : NarrowWords;
  return (
    <Words
      visit={visit}
      color={color}
      room={room}
      hasTwoLines={frame.height / textScale >= HEIGHT_FOR_TWO_LINES}
    />
  );
}

const styles = StyleSheet.create({
  wide: { paddingTop: space.xs, paddingHorizontal: space.sm },
  narrow: { paddingTop: space.xs, paddingLeft: 2, paddingRight: 1 },
  marks: { maxWidth: '100%' },
  name: { fontFamily: fonts.extraBold },
});
