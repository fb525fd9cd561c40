import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

// Android silences a background app's microphone unless a foreground service
// holds it. On iOS the audio background mode does that job.
const needsService = Platform.OS === 'android';

if (needsService) {
  // The service lives until this promise settles or stopForegroundService is called.
  notifee.registerForegroundService(() => new Promise(() => {}));
}

async function startService() {
  const channelId = await notifee.createChannel({
    id: 'video-visit',
    name: 'Video visit in progress',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'video-visit',
    title: 'Video visit in progress',
    body: 'Tap to return to Chicory.',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      category: AndroidCategory.CALL,
      ongoing: true,
      pressAction: { id: 'default' },
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
    },
  });
}

/** Routes sound as a call, keeps the screen awake, and keeps the sound going in the background. */
export default {
  async start() {
    InCallManager.start({ media: 'video' });
    if (needsService) {
      await startService();
    }
  },
  async stop() {
    InCallManager.stop();
    if (needsService) {
      await notifee.stopForegroundService();
    }
  },
  setSpeaker(on) {
    // null is a video call's own route: the speaker, unless headphones are connected.
    InCallManager.setForceSpeakerphoneOn(on ? null : false);
  },
};
