import { invoiceFields } from '@chicory/domain/schemas/billing';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Notice } from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import { useEditInvoiceMutation } from '../../../store/invoicesApi';
import InvoiceEditor from './InvoiceEditor';
import { valuesOf } from './values';

export default function EditInvoiceForm({ title, sources }) {
  const { invoice } = sources;
  const { id, version } = invoice;
  const navigation = useNavigation();
  const [editInvoice] = useEditInvoiceMutation();
  const [loadedVersion, setLoadedVersion] = useState(version);

  const form = useAppForm({
    schema: invoiceFields,
    defaultValues: valuesOf(invoice),
    async onSubmit(values) {
      const saved = await editInvoice({ id, version, ...values }).unwrap();
      setLoadedVersion(saved.version);
      navigation.goBack();
    },
  });

  function loadLatest() {
    form.reset(valuesOf(invoice), { keepDirtyValues: false });
    setLoadedVersion(version);
  }

  // Two lists of lines cannot be merged safely, so the user chooses between them.
  const notice = version !== loadedVersion && !form.isSaving && (
    <Notice
      tone="amber"
      icon="sync-alert"
      title="Updated elsewhere"
      message="Saving replaces their changes with yours."
      action={{ label: 'Load their changes', onPress: loadLatest }}
    />
  );

  return (
    <InvoiceEditor
      title={title}
      clientName={invoice.clientName}
      isForVisit={Boolean(invoice.appointmentId)}
      form={form}
      sources={sources}
      notice={notice}
    />
  );
}
