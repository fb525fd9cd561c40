import { fromMinutes, toMinutes } from '@chicory/domain/dates';
import { MONDAY_TO_SUNDAY, WEEKDAY_NAMES } from '@chicory/domain/weekdays';
import { StyleSheet, View } from 'react-native';
import { Column, Text } from '../../../components/common';
import { colors, space } from '../../../theme';

const GRID_HEIGHT = 112;
const HOUR_MIN = 60;

/** The whole hours that hold every span, as minutes of the day. */
function rangeOf(hours) {
  const earliest = Math.min(...hours.map(span => toMinutes(span.start)));
  const latest = Math.max(...hours.map(span => toMinutes(span.end)));
  return {
    from: Math.floor(earliest / HOUR_MIN) * HOUR_MIN,
    to: Math.ceil(latest / HOUR_MIN) * HOUR_MIN,
  };
}

/** The week at a glance. The rows beneath say the same to screen readers. */
export default function WeekGrid({ hours }) {
  const { from, to } = rangeOf(hours);
  const heightAt = time =>
    ((toMinutes(time) - from) / (to - from)) * GRID_HEIGHT;
  const placeOf = ({ start, end }) => ({
    top: heightAt(start),
    height: heightAt(end) - heightAt(start),
  });

  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.axis}>
        {[from, (from + to) / 2, to].map(minutes => (
          <Text key={minutes} variant="caption">
            {fromMinutes(minutes)}
          </Text>
        ))}
      </View>
      {MONDAY_TO_SUNDAY.map(weekday => (
        <Column key={weekday} gap="xs" grow>
          <Text variant="overline" center>
            {WEEKDAY_NAMES[weekday][0]}
          </Text>
          <View style={styles.day}>
            {hours
              .filter(span => span.weekday === weekday)
              .map(span => (
                <View key={span.id} style={[styles.span, placeOf(span)]} />
              ))}
          </View>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    padding: space.lg,
  },
  axis: {
    height: GRID_HEIGHT,
    justifyContent: 'space-between',
    marginRight: space.xs,
  },
  day: { height: GRID_HEIGHT, borderRadius: 6, backgroundColor: colors.inset },
  span: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandTintStrong,
  },
});
