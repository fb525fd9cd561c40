// STARTER(notes)
export default function createDrafts() {
  return {};
}
