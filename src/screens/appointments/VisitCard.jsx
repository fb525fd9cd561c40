// STARTER(calendar)
export default function VisitCard() {
  return null;
}
