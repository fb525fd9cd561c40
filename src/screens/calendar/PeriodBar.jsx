import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  DatePickerSheet,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useLargeText,
} from '../../components/common';
import { colors, space } from '../../theme';
import { titleOfPeriod } from './periods';

export default function PeriodBar({ date, dates, onStep, onJump }) {
  const [isPicking, setPicking] = useState(false);
  const title = titleOfPeriod(dates, { withYear: !useLargeText() });
  const unit = dates.length === 1 ? 'day' : 'week';

  return (
    <Row gap="none" style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <Touchable
        label={`${title}, go to a date`}
        onPress={() => setPicking(true)}
        style={styles.title}
      >
        <Text variant="cardTitle" accessibilityLiveRegion="polite" center>
          {title}
        </Text>
        <Icon name="menu-down" size={22} color={colors.brand} />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
      <DatePickerSheet
        visible={isPicking}
        title="Go to a date"
        value={date}
        onPick={onJump}
        onClose={() => setPicking(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
