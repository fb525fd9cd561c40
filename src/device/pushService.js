import { NOTIFICATION_TEXTS } from '@chicory/domain/notifications';

/**
 * The PushService that needs no vendor: our backend speaks through the socket,
 * and the phone shows it. A message is `{id, event, refId, practiceId}`.
 */
export default {
  create({ http, socket, device: { notifications } }) {
    return {
      register: token => http.put('/push-token', { token }),
      onOpen: notifications.onPress,
      onMessage: handler =>
        socket.on('notification', message =>
          handler({ ...message, text: NOTIFICATION_TEXTS[message.event] }),
        ),
    };
  },
};
