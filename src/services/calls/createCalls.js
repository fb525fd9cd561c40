// STARTER(video)
export default function createCalls() {
  return {};
}
