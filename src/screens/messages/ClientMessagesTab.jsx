// STARTER(messages)
export default function ClientMessagesTab() {
  return null;
}
