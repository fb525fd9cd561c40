import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SIDEWAYS_TO_START = 20;
const UPRIGHT_TO_FAIL = 12;
const DISTANCE_TO_STEP = 70;
/** A flick counts for as far as it would coast in this time. */
const COAST_SECONDS = 0.1;

/** Calls `onStep(1)` for a swipe to the left, and `onStep(-1)` for one to the right. */
export default function SwipeArea({ onStep, children }) {
  const shift = useSharedValue(0);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-SIDEWAYS_TO_START, SIDEWAYS_TO_START])
    .failOffsetY([-UPRIGHT_TO_FAIL, UPRIGHT_TO_FAIL])
    .onUpdate(({ translationX }) => {
      shift.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const reach = translationX + velocityX * COAST_SECONDS;
      if (isReleased && Math.abs(reach) > DISTANCE_TO_STEP) {
        scheduleOnRN(onStep, -Math.sign(reach));
        // The new period slides in from the other side.
        shift.set(-translationX);
      }
      shift.set(withTiming(0));
    });

  const shifted = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[styles.area, shifted]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
