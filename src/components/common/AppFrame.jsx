import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import useServices from '../../hooks/useServices';
import { colors } from '../../theme';
import ErrorBoundary from './ErrorBoundary';
import SheetHost from './sheets/SheetHost';
import Toasts from './Toasts';

/**
 * From back to front: the app, its sheets, its toasts, then `overlay`. While
 * `covered`, screen readers reach the overlay alone.
 */
export default function AppFrame({ overlay, covered = false, children }) {
  const { crashes } = useServices();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar barStyle="dark-content" />
          <ErrorBoundary
            onError={error => crashes.report('render_failed', error)}
          >
            {/* Never flattened, or a toast's elevation would lift it over the overlay. */}
            <View collapsable={false} aria-hidden={covered} style={styles.app}>
              <SheetHost>{children}</SheetHost>
              <Toasts />
            </View>
            {overlay}
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
  app: { flex: 1 },
});
