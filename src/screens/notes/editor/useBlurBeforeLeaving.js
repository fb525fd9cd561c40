import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * iOS reports a word that is still being composed only as the cursor leaves its
 * box, so the screen stays until then. A second Back never waits.
 */
export default function useBlurBeforeLeaving(focused) {
  const navigation = useNavigation();
  const [heldAction, hold] = useState(null);

  usePreventRemove(
    Platform.OS === 'ios' && focused !== null && heldAction === null,
    ({ data }) => {
      hold(data.action);
      focused.input.current.blur();
    },
  );

  useEffect(() => {
    if (heldAction && !focused) {
      navigation.dispatch(heldAction);
    }
  }, [heldAction, focused, navigation]);
}
