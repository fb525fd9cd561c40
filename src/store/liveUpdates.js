// STARTER(lead)
export default function startLiveUpdates() {
  return () => {};
}
