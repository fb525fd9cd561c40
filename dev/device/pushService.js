// STARTER(notify)
export default function create() {
  return {};
}
