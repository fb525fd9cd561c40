import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NotificationOpener from '../screens/notifications/NotificationOpener';
import RecordingBar from '../screens/scribe/RecordingBar';
import CallBar from '../screens/video/CallBar';
import { colors } from '../theme';
import useCurrentRouteName from './useCurrentRouteName';

/** What sits above every screen: the status bar, and a recording or call that is going on. */
export default function TopBars() {
  const { top } = useSafeAreaInsets();
  const routeName = useCurrentRouteName();
  const isDark = routeName === 'VideoCall';

  return (
    <View
      style={{
        paddingTop: top,
        backgroundColor: isDark ? colors.callStage : colors.card,
      }}
    >
      {isDark && <StatusBar barStyle="light-content" />}
      {routeName !== undefined && (
        <>
          <RecordingBar />
          <CallBar />
          <NotificationOpener />
        </>
      )}
    </View>
  );
}
