import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { toast } from '../../components/common';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import useSession from '../../hooks/useSession';
import navigationRef from '../../navigation/navigationRef';
import routeToRecord from '../../navigation/routeToRecord';
import switchPractice from '../../navigation/switchPractice';

const RECORD_TYPES = {
  booking_new: 'appointment',
  booking_cancelled: 'appointment',
  booking_rescheduled: 'appointment',
  message: 'thread',
  video_waiting: 'videoRoom',
};

/** Once unlocked, opens a tapped notification's record, in its own practice. */
export default function NotificationOpener() {
  const { calls, lock, push, session } = useServices();
  const { practice, memberships } = useSession();
  const locked = useServiceState(lock, state => state.locked);
  const tapped = useServiceState(push, state => state.tapped);

  useEffect(() => {
    if (!tapped || locked) {
      return;
    }
    if (tapped.practiceId === practice.id) {
      push.markOpened();
      // Pushed, so that a screen of the same kind keeps what was typed in it.
      navigationRef.dispatch(
        StackActions.push(
          ...routeToRecord(RECORD_TYPES[tapped.event], tapped.refId),
        ),
      );
    } else if (
      !memberships.some(other => other.practice.id === tapped.practiceId)
    ) {
      push.markOpened();
      toast.info('That notification is for a practice you are not part of.');
    } else if (!switchPractice({ calls, session }, tapped.practiceId)) {
      push.markOpened();
    }
  }, [tapped, locked, practice.id, memberships, calls, push, session]);

  return null;
}
