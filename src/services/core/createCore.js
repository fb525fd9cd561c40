// STARTER(session)
export default function createCore() {
  return {};
}
