import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors, radii, space } from '../../../theme';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import { useLargeText } from '../textScale';
import { useIsCovered } from './SheetHost';

const FULL_HEIGHT = ['100%'];
const FADE_MS = 150;

// The library draws the heading as its drag handle, and passes it no props of ours.
const HeadingContext = createContext(null);

function Heading() {
  const { title, close, onHeight } = useContext(HeadingContext);
  const isLargeText = useLargeText();
  return (
    <View onLayout={event => onHeight(event.nativeEvent.layout.height)}>
      <View style={styles.grip} />
      <Row spread style={styles.heading}>
        <Text variant={isLargeText ? 'cardTitle' : 'dialog'} role="heading">
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          color={colors.muted}
          onPress={close}
        />
      </Row>
    </View>
  );
}

// The library's own background announces itself as a slider.
function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

export default function SheetPanel({
  title,
  tall,
  canSwipeAway = true,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState(keyboard =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const isCovered = useIsCovered();
  const [headingHeight, setHeadingHeight] = useState(0);

  const topInset = insets.top + space.xxl;
  const maxHeight = frame.height - topInset - headingHeight - keyboardHeight;
  const homeBar = { paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom };
  const close = () => onClose();

  return (
    <Animated.View
      aria-hidden={isCovered}
      role="dialog"
      onAccessibilityEscape={close}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden onPress={close} style={styles.scrim} />
      <HeadingContext value={{ title, close, onHeight: setHeadingHeight }}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={tall ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!tall}
          enableContentPanningGesture={false}
          enablePanDownToClose={canSwipeAway}
          topInset={topInset}
          bottomInset={keyboardHeight}
          onClose={close}
          backgroundComponent={Background}
          handleComponent={Heading}
        >
          {tall ? (
            <View style={[styles.tall, homeBar]}>{children}</View>
          ) : (
            <BottomSheetView>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                style={{ maxHeight }}
                contentContainerStyle={homeBar}
              >
                <View style={styles.content}>{children}</View>
              </ScrollView>
            </BottomSheetView>
          )}
        </BottomSheet>
      </HeadingContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: space.md,
    marginBottom: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  heading: { paddingLeft: space.gutter, paddingRight: space.xs },
  tall: { flex: 1 },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
});
