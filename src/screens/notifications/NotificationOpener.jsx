// STARTER(notify)
export default function NotificationOpener() {
  return null;
}
