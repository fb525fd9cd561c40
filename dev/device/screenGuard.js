// STARTER(native)
export default function create() {
  return {};
}
