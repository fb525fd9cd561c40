// STARTER(notify)
export default function createPush() {
  return {};
}
