import { Portal } from '@gorhom/portal';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useSyncExternalStore,
} from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import useBackHandler from '../../../hooks/useBackHandler';
import SheetPanel from './SheetPanel';

/** Like useIsFocused, but also for a sheet that belongs to no screen. */
function useIsScreenInFront(navigation) {
  const subscribe = useCallback(
    onChange => {
      const stops = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, onChange),
      );
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export default function Sheet({ visible, onClose, ...props }) {
  // The portal lists sheets without keys, so one would inherit another's state.
  const key = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isOpen = useIsScreenInFront(navigation) && Boolean(visible);

  useBackHandler(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      // React Native's own Keyboard cannot close the rich-text editor's.
      KeyboardController.dismiss();
    }
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }
  // The portal draws outside the navigator, so the screen's context goes along.
  return (
    <Portal>
      <NavigationContext key={key} value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel onClose={onClose} {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
