// STARTER(calendar)
export default function CalendarScreen() {
  return null;
}
