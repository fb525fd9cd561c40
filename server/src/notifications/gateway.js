// STARTER(notify)
export function createGateway() {
  return {};
}
