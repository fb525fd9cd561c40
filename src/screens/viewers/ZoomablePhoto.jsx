import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Stops a zoomed photo being dragged past its own edge. */
function keepInFrame(shift, length, scale) {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(shift, -limit, limit);
}

export default function ZoomablePhoto({ uri }) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      x.value = keepInFrame(x.value + changeX, frame.value.width, scale.value);
      y.value = keepInFrame(y.value + changeY, frame.value.height, scale.value);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
    });

  const zoom = useAnimatedStyle(() => ({
    transform: [
      { translateX: keepInFrame(x.value, frame.value.width, scale.value) },
      { translateY: keepInFrame(y.value, frame.value.height, scale.value) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        style={styles.frame}
        onLayout={event => frame.set({ ...event.nativeEvent.layout })}
      >
        <Animated.View style={[styles.photo, zoom]}>
          <Image
            accessible
            role="img"
            aria-label="The photo, full size"
            source={{ uri }}
            resizeMode="contain"
            // Android would otherwise shrink a local file to the screen's size.
            resizeMethod="scale"
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
});
