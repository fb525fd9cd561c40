// STARTER(video)
export default function VisitVideoAction() {
  return null;
}
