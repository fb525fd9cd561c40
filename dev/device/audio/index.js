// STARTER(recorder)
export default function create() {
  return {};
}
