import { formatDate } from '@chicory/domain/dates';
import { StyleSheet, View } from 'react-native';
import {
  BrandFill,
  Row,
  Text,
  Touchable,
  useLargeText,
} from '../../components/common';
import useToday from '../../hooks/useToday';
import { colors, radii, space } from '../../theme';

function Day({ date, isToday, isMarked, onPress }) {
  const name = formatDate(date, 'dddd, MMMM D');
  const weekday = name.slice(0, useLargeText() ? 1 : 3);
  const plainColor = isToday ? colors.brand : colors.heading;

  return (
    <Touchable
      label={isToday ? `${name}, today` : name}
      aria-selected={isMarked}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="overline" color={isToday ? colors.brand : colors.muted}>
        {weekday}
      </Text>
      <View style={[styles.number, isToday && styles.today]}>
        {isMarked && <BrandFill />}
        <Text variant="strong" color={isMarked ? colors.onBrand : plainColor}>
          {formatDate(date, 'D')}
        </Text>
      </View>
    </Touchable>
  );
}

/** Seven days to tap. It marks the `chosen` one, or else today. */
export default function WeekStrip({ dates, chosen, onPick, style }) {
  const today = useToday();
  return (
    <Row gap="none" style={style}>
      {dates.map(date => (
        <Day
          key={date}
          date={date}
          isToday={date === today}
          isMarked={date === (chosen ?? today)}
          onPress={() => onPick(date)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 2,
    paddingBottom: space.sm,
  },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  today: { backgroundColor: colors.brandTintStrong },
});
