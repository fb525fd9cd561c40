import { ConfirmSheet } from '../../../components/common';
import useWrite from '../../../hooks/useWrite';
import { useVoidInvoiceMutation } from '../../../store/invoicesApi';

export default function VoidSheet({ invoice: { id, version }, onClose }) {
  const { run } = useWrite();
  const [voidInvoice] = useVoidInvoiceMutation();

  const confirmAndVoid = () =>
    run(() => voidInvoice({ invoiceId: id, data: { version } }), {
      confirm: 'Void this invoice',
      success: 'Invoice voided',
    });

  return (
    <ConfirmSheet
      visible
      title="Void this invoice?"
      message="It keeps its number and stays on record, but nothing is owed on it. This cannot be undone."
      confirmLabel="Void invoice"
      cancelLabel="Keep invoice"
      danger
      needsNetwork
      onConfirm={confirmAndVoid}
      onClose={onClose}
    />
  );
}
