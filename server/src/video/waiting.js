// STARTER(video)
export async function countWaitingClients() {
  return 0;
}
