import { reversal } from '@chicory/domain/schemas/billing';
import { FormSheet, Text, TextField, toast } from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import useConfirm from '../../../hooks/useConfirm';
import { useReversePaymentMutation } from '../../../store/invoicesApi';
import useMoney from '../useMoney';

export default function ReverseSheet({ payment, onClose }) {
  const { id: paymentId, invoiceId } = payment;
  const amount = useMoney()(payment.amount);
  const confirm = useConfirm();
  const [reversePayment] = useReversePaymentMutation();

  const form = useAppForm({
    schema: reversal,
    defaultValues: { reason: '' },
    async onSubmit(data) {
      if (await confirm(`Reverse a payment of ${amount}`)) {
        await reversePayment({ invoiceId, paymentId, data }).unwrap();
        toast.success('Payment reversed');
        onClose();
      }
    },
  });

  return (
    <FormSheet
      visible
      title="Reverse this payment?"
      form={form}
      submitLabel="Reverse payment"
      danger
      onClose={onClose}
    >
      <Text>
        {amount} goes back on the balance. The payment stays on the invoice,
        marked as reversed. No money is moved.
      </Text>
      <TextField name="reason" label="Reason" placeholder="Wrong amount" />
    </FormSheet>
  );
}
