// STARTER(calendar)
export default function ClientVisitsTab() {
  return null;
}
