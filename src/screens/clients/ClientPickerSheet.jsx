// STARTER(lead)
export default function ClientPickerSheet() {
  return null;
}
