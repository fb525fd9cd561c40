// STARTER(billing)
export default function ClientBillingTab() {
  return null;
}
