// STARTER(recorder)
export default function VisitScribeAction() {
  return null;
}
