// STARTER(recorder)
export default function createRecording() {
  return {};
}
