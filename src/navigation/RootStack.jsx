import { createNativeStackNavigator } from '@react-navigation/native-stack';
import appointments from '../screens/appointments/screens';
import billing from '../screens/billing/screens';
import clients from '../screens/clients/screens';
import home from '../screens/home/screens';
import messages from '../screens/messages/screens';
import notes from '../screens/notes/screens';
import notifications from '../screens/notifications/screens';
import scribe from '../screens/scribe/screens';
import settings from '../screens/settings/screens';
import video from '../screens/video/screens';
import viewers from '../screens/viewers/screens';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs,
  ...appointments,
  ...billing,
  ...clients,
  ...home,
  ...messages,
  ...notes,
  ...notifications,
  ...scribe,
  ...settings,
  ...video,
  ...viewers,
};

export default function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={component.options}
        />
      ))}
    </Stack.Navigator>
  );
}
