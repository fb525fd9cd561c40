import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDevice from '../../hooks/useDevice';
import { colors, gradients, radii, shadows, space } from '../../theme';
import ChicoryMark from './ChicoryMark';
import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

// Room under the focused field for its error and the main button.
const BUTTON_CLEARANCE = 120;

/** A whole screen outside the navigator: one centred card on the blue wash. */
export default function WashCard({ icon, title, message, children }) {
  const { Gradient } = useDevice();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={styles.page}>
      <View style={styles.backdrop}>
        <Gradient
          colors={gradients.wash}
          direction="down"
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scroller,
          { paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <View style={styles.card}>
          <Row gap="sm" style={styles.brand}>
            <ChicoryMark />
            <Text variant="title" color={colors.brand}>
              Chicory
            </Text>
          </Row>
          {icon && (
            <View style={styles.ring}>
              <IconTile icon={icon} size={64} style={styles.icon} />
            </View>
          )}
          <Column gap="xs">
            <Text variant="dialog" role="heading" center>
              {title}
            </Text>
            {Boolean(message) && (
              <Text color={colors.secondary} center>
                {message}
              </Text>
            )}
          </Column>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.brandHaze,
  },
  upperCircle: { top: -110, right: -110, width: 320, height: 320 },
  lowerCircle: { bottom: -130, left: -130, width: 360, height: 360 },
  scroller: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
  },
  card: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: space.lg,
    marginVertical: space.xl,
    padding: space.xxl,
    backgroundColor: colors.card,
    borderRadius: radii.hero,
    ...shadows.raised,
  },
  brand: { justifyContent: 'center' },
  ring: {
    alignSelf: 'center',
    padding: 6,
    borderWidth: 1,
    borderColor: colors.brandOutline,
    borderRadius: radii.round,
  },
  icon: { borderRadius: radii.round },
});
