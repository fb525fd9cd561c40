import { createContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { space } from '../../theme';
import useRefreshControl from './useRefreshControl';

// Below the caret: the rest of its box and one line of error.
const FIELD_CLEARANCE = 48;

/** `reveal(view)` scrolls the screen to one of its views. */
export const RevealContext = createContext(null);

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
  const scroller = useRef(null);
  const content = useRef(null);

  function reveal(view) {
    view.measureLayout(content.current, (left, top) =>
      scroller.current.scrollTo({ y: top - space.xxxl }),
    );
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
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
        <View ref={content} collapsable={false} style={[styles.content, style]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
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
