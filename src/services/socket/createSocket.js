// STARTER(lead)
export default function createSocket() {
  return {};
}
