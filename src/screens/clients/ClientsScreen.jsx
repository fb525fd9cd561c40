// STARTER(lead)
export default function ClientsScreen() {
  return null;
}
