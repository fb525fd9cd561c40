// STARTER(native)
export default function createCrashes() {
  return {};
}
