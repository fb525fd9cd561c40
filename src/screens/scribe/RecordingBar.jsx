// STARTER(recorder)
export default function RecordingBar() {
  return null;
}
