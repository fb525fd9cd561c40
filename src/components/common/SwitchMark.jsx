import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../theme';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const RIM = 3;
const SLIDE_MS = 150;

/** The picture of a switch. Its parent is the control, as this is too small a target. */
export default function SwitchMark({ value }) {
  const slide = useAnimatedStyle(
    () => ({
      transform: [
        {
          translateX: withTiming(value ? THUMB_TRAVEL : 0, {
            duration: SLIDE_MS,
          }),
        },
      ],
    }),
    [value],
  );

  return (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radii.round,
    backgroundColor: colors.inputOutline,
  },
  on: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
