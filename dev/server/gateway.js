// STARTER(notify)
export async function startGateway() {
  return { url: 'http://gateway.invalid', received: [], close() {} };
}
