// STARTER(lead)
export default function SingleSignOnButton() {
  return null;
}
