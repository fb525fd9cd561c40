import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../theme';

const CHANNELS = {
  updates: {
    name: 'Bookings, messages and video',
    importance: AndroidImportance.HIGH,
  },
  recording: {
    name: 'Recording in progress',
    importance: AndroidImportance.LOW,
  },
  recordingAlerts: {
    name: 'Recording warnings',
    importance: AndroidImportance.HIGH,
  },
};

const allows = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const isAllowed = () => notifee.getNotificationSettings().then(allows);

async function toNotifee({ channel, ongoing = false, ...notification }) {
  await notifee.createChannel({
    id: channel,
    sound: 'default',
    ...CHANNELS[channel],
  });
  return {
    ...notification,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: colors.brand,
      ongoing,
      autoCancel: !ongoing,
      // Without it a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: ongoing ? {} : { sound: 'default' },
  };
}

let onTap = null;
let unheardTap = null;

async function hear({ type, detail }) {
  if (type !== EventType.PRESS) {
    return;
  }
  if (onTap) {
    onTap(detail.notification.data);
  } else {
    unheardTap = detail.notification.data;
  }
}

// iOS reports the launching tap a second after this import, even if nothing is drawn yet.
notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

export default {
  isAllowed,
  // On Android, asking sends the app to the background even when it is allowed.
  requestPermission: async () =>
    (await isAllowed()) || allows(await notifee.requestPermission()),

  /** Takes `{id, channel, title, data, ongoing}`. One with the same id is replaced. */
  show: async notification =>
    notifee.displayNotification(await toNotifee(notification)),

  /** Shows it at `timestamp`. Android may be late: exact alarms need a permission. */
  schedule: async (notification, timestamp) =>
    notifee.createTriggerNotification(await toNotifee(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }),

  /** Takes back one that is shown or scheduled. */
  cancel: id => notifee.cancelNotification(id),
  clear: () => notifee.cancelAllNotifications(),

  /** Hears the `data` of each one tapped, and of the one that launched the app. */
  onPress(handler) {
    onTap = handler;
    if (unheardTap) {
      handler(unheardTap);
      unheardTap = null;
    }
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(launch => launch && handler(launch.notification.data));
    }
    return () => {
      onTap = null;
    };
  },
};
