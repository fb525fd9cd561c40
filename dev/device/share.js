// STARTER(billing)
export default function create() {
  return {};
}
