import { fullName } from '@chicory/domain/names';
import { newInvoice } from '@chicory/domain/schemas/billing';
import { useNavigation } from '@react-navigation/native';
import { toast } from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import useSession from '../../../hooks/useSession';
import useToday from '../../../hooks/useToday';
import { useCreateInvoiceMutation } from '../../../store/invoicesApi';
import InvoiceEditor from './InvoiceEditor';
import { valuesForNew } from './values';

export default function NewInvoiceForm({ title, sources }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const today = useToday();
  const [createInvoice] = useCreateInvoiceMutation();

  const form = useAppForm({
    schema: newInvoice,
    defaultValues: valuesForNew(sources, { member, today }),
    async onSubmit(values) {
      const { error } = await createInvoice(values);
      if (!error) {
        navigation.replace('Invoice', { invoiceId: values.id });
      } else if (error.code === 'visit_billed') {
        toast.info(error.message);
        navigation.replace('Invoice', { invoiceId: error.details.invoiceId });
      } else {
        throw error;
      }
    },
  });

  return (
    <InvoiceEditor
      title={title}
      clientName={fullName(sources.client)}
      isForVisit={Boolean(sources.visit)}
      form={form}
      sources={sources}
    />
  );
}
