import { fromMinutes } from '@chicory/domain/dates';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common';
import { type } from '../../../theme';
import { MAX_GRID_TEXT_SCALE, RULER_WIDTH } from './measures';

const MARKED_MINUTES = Array.from(
  { length: 23 },
  (_, index) => (index + 1) * 60,
);

export default function Ruler({ scale }) {
  return (
    <View aria-hidden style={styles.ruler}>
      {MARKED_MINUTES.map(minute => (
        <Text
          key={minute}
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
          style={[styles.hour, { top: minute * scale.minuteHeight }]}
        >
          {fromMinutes(minute)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { width: RULER_WIDTH },
  hour: {
    position: 'absolute',
    alignSelf: 'center',
    marginTop: -type.caption.lineHeight / 2,
    fontVariant: ['tabular-nums'],
  },
});
