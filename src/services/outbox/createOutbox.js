// STARTER(messages)
export default function createOutbox() {
  return {};
}
