// STARTER(kit)
export default function DatePicker() {
  return null;
}
