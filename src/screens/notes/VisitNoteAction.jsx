// STARTER(notes)
export default function VisitNoteAction() {
  return null;
}
