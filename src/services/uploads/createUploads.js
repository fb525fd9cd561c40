// STARTER(messages)
export default function createUploads() {
  return {};
}
