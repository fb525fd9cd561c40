// STARTER(billing)
export default function VisitInvoiceAction() {
  return null;
}
