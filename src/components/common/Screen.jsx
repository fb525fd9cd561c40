import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useOnline from '../../hooks/useOnline';
import { colors, space } from '../../theme';
import Header from './Header';
import OfflineBanner from './OfflineBanner';
import ScrollingBody from './ScrollingBody';

/** The frame of every screen: header, Offline banner, scrolling, keyboard and the home bar. */
export default function Screen({
  title,
  subtitle,
  action,
  secondAction,
  onBack,
  toolbar,
  scroll = true,
  scrollProps,
  onRefresh,
  footer,
  bareFooter,
  background = colors.page,
  style,
  children,
}) {
  const navigation = useNavigation();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;

  function goBack() {
    // The second of two quick taps would close the screen beneath as well.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const footerBar = footer ? (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={!bareFooter && styles.footerContent}>{footer}</View>
    </View>
  ) : null;

  return (
    <View style={[styles.fill, { backgroundColor: background }]}>
      <Header
        title={title}
        subtitle={subtitle}
        large={isTab}
        onBack={isTab ? undefined : (onBack ?? goBack)}
        action={action}
        secondAction={secondAction}
      />
      {!online && <OfflineBanner />}
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {scroll ? (
        <ScrollingBody
          footer={footerBar}
          bottomInset={bottomInset}
          onRefresh={onRefresh}
          style={style}
          {...scrollProps}
        >
          {children}
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View style={[styles.fill, style]}>{children}</View>
          {footerBar ?? <View style={{ height: bottomInset }} />}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  footerContent: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
