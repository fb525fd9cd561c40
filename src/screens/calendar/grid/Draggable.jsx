import { DAY_MINUTES } from '@chicory/domain/spans';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, shadows, space } from '../../../theme';
import { MINUTE_HEIGHT } from './measures';

export const HOLD_MS = 300;
const SNAP_MINUTES = 15;
const LIFTED_SCALE = 1.04;

/**
 * Lets a block be held and dragged from one quarter hour and column to another,
 * wholly on the UI thread. `onDrop({columnIndex, minute})` says if it stays there.
 */
export default function Draggable({ block, grid, enabled, onDrop, children }) {
  const { columnWidth } = grid;
  const lastColumn = grid.columns.length - 1;
  const home = { columnIndex: block.columnIndex, minute: block.from };
  const place = useSharedValue(home);
  const isLifted = useSharedValue(false);

  function release(dropped) {
    const hasMoved =
      dropped.columnIndex !== home.columnIndex ||
      dropped.minute !== home.minute;
    if (!hasMoved || !onDrop(dropped)) {
      place.set(home);
    }
  }

  const drag = Gesture.Pan()
    .withTestId(`drag ${block.visit.id}`)
    .enabled(enabled)
    .activateAfterLongPress(HOLD_MS)
    .onStart(() => {
      isLifted.set(true);
    })
    .onUpdate(({ translationX, translationY }) => {
      const columnIndex =
        home.columnIndex + Math.round(translationX / columnWidth);
      const minutesMoved = translationY / MINUTE_HEIGHT;
      const snapped =
        Math.round((home.minute + minutesMoved) / SNAP_MINUTES) * SNAP_MINUTES;
      // A visit at 09:50 that is only carried sideways stays at 09:50.
      const keepsTime = Math.abs(minutesMoved) < SNAP_MINUTES / 2;
      place.set({
        columnIndex: clamp(columnIndex, 0, lastColumn),
        minute: keepsTime
          ? home.minute
          : clamp(snapped, 0, DAY_MINUTES - SNAP_MINUTES),
      });
    })
    .onEnd((event, isReleased) => {
      isLifted.set(false);
      scheduleOnRN(release, isReleased ? place.get() : home);
    });

  const carried = useAnimatedStyle(() => ({
    zIndex: isLifted.get() ? 1 : 0,
    transform: [
      {
        translateX: (place.get().columnIndex - home.columnIndex) * columnWidth,
      },
      { translateY: (place.get().minute - home.minute) * MINUTE_HEIGHT },
      { scale: isLifted.get() ? LIFTED_SCALE : 1 },
    ],
  }));
  const lifted = useAnimatedStyle(() => ({ opacity: isLifted.get() ? 1 : 0 }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.block, block.frame, carried]}>
        <Animated.View style={[styles.halo, lifted]} />
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  halo: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: -1,
    bottom: -1,
    borderRadius: space.sm,
    backgroundColor: colors.brand,
    ...shadows.hero,
  },
});
