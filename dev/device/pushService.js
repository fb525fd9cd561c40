import { NOTIFICATION_TEXTS } from '@chicory/domain/notifications';

/** A PushService that delivers only what `emit` is given. */
export default function createPushService() {
  const handlers = new Set();

  return {
    create: ({ device }) => ({
      register: async () => {},
      onOpen: device.notifications.onPress,
      onMessage(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
    }),

    /** Takes `{event, refId, practiceId}`. */
    emit(message) {
      const text = NOTIFICATION_TEXTS[message.event];
      handlers.forEach(handler =>
        handler({ id: message.event, text, ...message }),
      );
    },
  };
}
