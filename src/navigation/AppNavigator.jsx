import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors } from '../theme';
import navigationRef from './navigationRef';
import RootStack from './RootStack';
import TopBars from './TopBars';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
  },
};

export default function AppNavigator() {
  const insets = useSafeAreaInsets();
  // TopBars has already cleared the status bar for the screens beneath it.
  const screenInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);

  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <TopBars />
      <SafeAreaInsetsContext value={screenInsets}>
        <RootStack />
      </SafeAreaInsetsContext>
    </NavigationContainer>
  );
}
