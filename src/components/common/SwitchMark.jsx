import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../theme';

const TRACK_COLORS = { false: colors.inputOutline, true: colors.brand };

/** The platform's switch as a picture. It is too small a target, so its parent takes the tap. */
export default function SwitchMark({ value }) {
  return (
    <View aria-hidden style={styles.mark}>
      <Switch
        value={value}
        trackColor={TRACK_COLORS}
        thumbColor={colors.card}
        ios_backgroundColor={colors.inputOutline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
