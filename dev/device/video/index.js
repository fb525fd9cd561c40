// STARTER(video)
export default function create() {
  return {};
}
