// STARTER(lead)
export default function HomeScreen() {
  return null;
}
