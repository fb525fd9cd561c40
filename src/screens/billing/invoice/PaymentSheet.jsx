import { newPayment, paymentProblems } from '@chicory/domain/schemas/billing';
import { DateField, FormSheet, TextField } from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import useConfirm from '../../../hooks/useConfirm';
import useSession from '../../../hooks/useSession';
import useToday from '../../../hooks/useToday';
import { useRecordPaymentMutation } from '../../../store/invoicesApi';
import useMoney from '../useMoney';
import MethodField from './MethodField';

export default function PaymentSheet({ invoice, paymentId, onClose }) {
  const { balance } = invoice;
  const { currency } = useSession().practice;
  const today = useToday();
  const money = useMoney();
  const confirm = useConfirm();
  const [recordPayment] = useRecordPaymentMutation();

  const form = useAppForm({
    schema: newPayment,
    defaultValues: {
      id: paymentId,
      method: null,
      amount: balance,
      receivedOn: today,
      reference: '',
    },
    async onSubmit(data) {
      const problems = Object.entries(
        paymentProblems(data, { balance, currency, today }),
      );
      if (problems.length > 0) {
        problems.forEach(([name, message]) => form.setError(name, { message }));
      } else if (await confirm(`Record a payment of ${money(data.amount)}`)) {
        await recordPayment({ invoiceId: invoice.id, data }).unwrap();
      }
    },
  });

  return (
    <FormSheet
      visible
      title="Record payment"
      form={form}
      submitLabel="Save payment"
      onClose={onClose}
    >
      <MethodField name="method" label="Paid by" />
      <TextField
        name="amount"
        label="Amount"
        hint={`The balance is ${money(balance)}`}
        suffix={currency}
        inputMode="decimal"
        selectTextOnFocus
      />
      <DateField name="receivedOn" label="Date" maximum={today} />
      <TextField
        name="reference"
        label="Reference"
        optional
        placeholder="Cheque or approval number"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
