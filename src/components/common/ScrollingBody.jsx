import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { space } from '../../theme';
import useRefreshControl from './useRefreshControl';

// Below the caret: the rest of its box and one line of error.
const FIELD_CLEARANCE = 48;

/** Keeps the footer above the keyboard, and the focused field above the footer. */
export default function ScrollingBody({
  footer,
  bottomInset,
  onRefresh,
  style,
  children,
  ...scrollProps
}) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={
          FIELD_CLEARANCE + (footer ? footerHeight - bottomInset : 0)
        }
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.scroller,
          !footer && { paddingBottom: bottomInset },
        ]}
        {...scrollProps}
      >
        <View style={[styles.content, style]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter },
});
