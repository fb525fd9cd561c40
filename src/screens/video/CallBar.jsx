// STARTER(video)
export default function CallBar() {
  return null;
}
