import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import AppFrame from '../../components/common/AppFrame';
import useBackHandler from '../../hooks/useBackHandler';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import useSession from '../../hooks/useSession';
import LaunchScreen from './LaunchScreen';
import LockScreen from './LockScreen';
import NoScreenLockScreen from './NoScreenLockScreen';

function barrierFor({ hasScreenLock, locked }, user) {
  if (hasScreenLock === null) {
    return <LaunchScreen />;
  }
  if (!hasScreenLock) {
    return <NoScreenLockScreen />;
  }
  return user && locked ? <LockScreen /> : null;
}

/** The app's frame with the lock over it. Nothing under the lock is unmounted. */
export default function LockedFrame({ children }) {
  const lock = useServiceState(useServices().lock);
  const { user, member } = useSession();
  const barrier = barrierFor(lock, user);
  const isBarred = barrier !== null;
  // Drawn on leaving, so that no record shows in the instant before the lock.
  const cover = user && lock.away ? <LaunchScreen /> : null;
  const overlay = barrier ?? cover;

  useBackHandler(isBarred, BackHandler.exitApp);

  useEffect(() => {
    if (isBarred) {
      // React Native's own dismiss does not reach the note editor.
      KeyboardController.dismiss();
    }
  }, [isBarred]);

  // The key leaves no screen or sheet of one member behind for the next.
  return (
    <AppFrame
      key={member?.id}
      overlay={
        overlay && <View style={StyleSheet.absoluteFill}>{overlay}</View>
      }
      covered={isBarred}
    >
      {children}
    </AppFrame>
  );
}
