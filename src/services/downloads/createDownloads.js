// STARTER(messages)
export default function createDownloads() {
  return {};
}
