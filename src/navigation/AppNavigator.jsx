// STARTER(kit)
export default function AppNavigator() {
  return null;
}
