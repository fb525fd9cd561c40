// STARTER(messages)
export default function MessagesScreen() {
  return null;
}
