// STARTER(recorder)
export default function DraftEvidence() {
  return null;
}
