import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../../theme';
import { useMeter } from '../useRecordings';

const GLIDE_MS = 200;
const RESTING_OPACITY = 0.07;

/** Deepens with the microphone's level, and grows by up to `swell` of its size. */
export default function LevelRing({ size, swell, isLive }) {
  const heard = useMeter(meter => (isLive ? meter.level : 0));
  const level = useSharedValue(0);
  const growth = useReducedMotion() ? 0 : swell;
  const motion = useAnimatedStyle(() => ({
    opacity: RESTING_OPACITY * (1 + level.get()),
    transform: [{ scale: 1 + growth * level.get() }],
  }));

  useEffect(() => {
    level.set(withTiming(heard, { duration: GLIDE_MS }));
  }, [level, heard]);

  return (
    <Animated.View
      style={[
        styles.ring,
        isLive && styles.live,
        { width: size, height: size },
        motion,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
  },
  live: { backgroundColor: colors.brand },
});
