// STARTER(messages)
export default function create() {
  return {};
}
