import useSession from '../../hooks/useSession';
import AppNavigator from '../../navigation/AppNavigator';
import LaunchScreen from '../lock/LaunchScreen';
import PracticePickerScreen from './PracticePickerScreen';
import RestoreFailedScreen from './RestoreFailedScreen';
import SignInScreen from './SignInScreen';

export default function SessionScreens() {
  const { status, restoreFailed } = useSession();

  switch (status) {
    case 'signedIn':
      return <AppNavigator />;
    case 'choosingPractice':
      return <PracticePickerScreen />;
    case 'signedOut':
      return <SignInScreen />;
    default:
      return restoreFailed ? <RestoreFailedScreen /> : <LaunchScreen />;
  }
}
