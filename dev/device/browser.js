// STARTER(lead)
export default function create() {
  return {};
}
