// STARTER(kit)
export default function SettingsScreen() {
  return null;
}
