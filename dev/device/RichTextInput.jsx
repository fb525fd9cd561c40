// STARTER(notes)
export default function RichTextInput() {
  return null;
}
