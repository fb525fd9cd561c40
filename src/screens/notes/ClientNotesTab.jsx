// STARTER(notes)
export default function ClientNotesTab() {
  return null;
}
