import { NOTIFICATION_EVENTS } from '@chicory/domain/notifications';
import createState from '../../utils/createState';
import shareCall from '../../utils/shareCall';
import { tolerateFailure } from '../core/failures';

const KEYSTORE_NAME = 'pushToken';

/** Shows each push, and holds the one that was tapped until it can be opened. */
export default function createPush(services) {
  const { device, session, socket, lock, crashes } = services;
  const pushService = device.pushService.create(services);
  const state = createState({ tapped: null });
  let hasAsked = false;
  let threadInView = null;
  const reportBug = error => crashes.report('push_failed', error);

  async function installToken() {
    const saved = await device.keystore.get(KEYSTORE_NAME);
    if (saved) {
      return saved;
    }
    const token = device.cipher.randomText();
    await device.keystore.set(KEYSTORE_NAME, token);
    return token;
  }

  const register = shareCall(async () => {
    await pushService.register(await installToken()).catch(tolerateFailure);
  });

  /** Asked once a launch, and never over the unlock prompt. */
  function askPermission() {
    if (!hasAsked && session.state.get().member && !lock.state.get().locked) {
      hasAsked = true;
      device.notifications.requestPermission().catch(reportBug);
    }
  }

  async function show({ id, text, event, refId, practiceId }) {
    const isMessage = event === 'message';
    if (isMessage && refId === threadInView) {
      return;
    }
    await device.notifications.show({
      // A thread has one notification, under its client's id.
      id: isMessage ? refId : id,
      channel: 'updates',
      title: text,
      data: { event, refId, practiceId },
    });
  }

  /** Takes a thread's notification away, and shows none for it until stopped. */
  function silenceThread(clientId) {
    threadInView = clientId;
    device.notifications.cancel(clientId).catch(reportBug);
    return () => {
      threadInView = null;
    };
  }

  function remember(message) {
    if (NOTIFICATION_EVENTS.includes(message?.event)) {
      state.set({ tapped: message });
    }
  }

  /** A tap that waited under the lock is not the next user's to open. */
  function clear() {
    state.set({ tapped: null });
    return device.notifications.clear();
  }

  return {
    state,
    silenceThread,
    markOpened: () => state.set({ tapped: null }),

    start() {
      const stops = [
        // A socket that connects shows that someone is signed in and online.
        socket.on('connect', () => register().catch(reportBug)),
        pushService.onMessage(message => show(message).catch(reportBug)),
        session.state.subscribe(askPermission),
        lock.state.subscribe(askPermission),
        pushService.onOpen(remember),
        session.onSignOut(clear),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
