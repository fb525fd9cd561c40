// STARTER(session)
export default function create() {
  return {};
}
