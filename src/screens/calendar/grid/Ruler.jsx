import { fromMinutes } from '@chicory/domain/dates';
import { StyleSheet, View } from 'react-native';
import { Text, useTextScale } from '../../../components/common';
import { MINUTE_HEIGHT } from './measures';

const HOUR_HEIGHT = 60 * MINUTE_HEIGHT;
const WIDTH_FOR_MINUTES = 36;
const TIMES = Array.from({ length: 23 }, (_, index) =>
  fromMinutes((index + 1) * 60),
);

export default function Ruler({ width }) {
  const fitsMinutes = width >= WIDTH_FOR_MINUTES * useTextScale();
  return (
    <View aria-hidden style={[styles.ruler, { width }]}>
      {TIMES.map(time => (
        <View key={time} style={styles.hour}>
          <Text variant="caption" numberOfLines={1} style={styles.digits}>
            {fitsMinutes ? time : time.slice(0, 2)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { paddingTop: HOUR_HEIGHT / 2 },
  hour: { height: HOUR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
