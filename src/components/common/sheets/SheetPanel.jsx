import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../../../theme';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import { useIsCovered } from './SheetHost';

const FULL_HEIGHT = ['100%'];
const FADE_MS = 150;

export default function SheetPanel({
  title,
  tall,
  canDrag = true,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const homeBar = { paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom };
  const close = () => onClose();
  const isCovered = useIsCovered();

  const heading = (
    <Row spread style={styles.heading}>
      <Text variant="dialog" role="heading">
        {title}
      </Text>
      <IconButton
        icon="close"
        label="Close"
        color={colors.muted}
        onPress={close}
      />
    </Row>
  );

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
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!tall}
        enableContentPanningGesture={canDrag && !tall}
        enablePanDownToClose={canDrag}
        topInset={insets.top + space.xxl}
        bottomInset={keyboardHeight}
        onClose={close}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        {tall ? (
          <View style={[styles.tall, homeBar]}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={homeBar}
          >
            {heading}
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Animated.View>
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  handle: {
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
