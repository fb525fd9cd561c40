/** The phone's notification tray, as the list `shown`. */
export default function createNotifications() {
  const tray = new Map();
  const waiting = new Map();
  const handlers = new Set();
  let isAllowed = true;
  let launchData = null;

  return {
    isAllowed: async () => isAllowed,
    requestPermission: async () => isAllowed,

    async schedule(notification, at) {
      waiting.set(notification.id, { ...notification, at });
    },

    async cancel(id) {
      tray.delete(id);
      waiting.delete(id);
    },

    async clear() {
      tray.clear();
      waiting.clear();
    },

    async show(notification) {
      if (isAllowed) {
        tray.set(notification.id, notification);
      }
    },

    onPress(handler) {
      handlers.add(handler);
      if (launchData) {
        handler(launchData);
      }
      return () => handlers.delete(handler);
    },

    get shown() {
      return [...tray.values()];
    },

    get scheduled() {
      return [...waiting.values()];
    },

    setAllowed(allowed) {
      isAllowed = allowed;
    },

    /** Before the app has started, this is the tap that launches it. */
    tap({ id, data }) {
      tray.delete(id);
      launchData = handlers.size === 0 ? data : null;
      handlers.forEach(handler => handler(data));
    },
  };
}
