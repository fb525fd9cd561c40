import { toast } from '../../../components/common';
import { useMarkInvoiceSentMutation } from '../../../store/invoicesApi';

export default function useMarkSent({ id, version }) {
  const [markInvoiceSent] = useMarkInvoiceSentMutation();

  return async () => {
    await markInvoiceSent({ invoiceId: id, data: { version } }).unwrap();
    toast.success('Marked as sent');
  };
}
