// STARTER(billing)
export async function countOverdueInvoices() {
  return 0;
}
