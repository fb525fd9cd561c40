import { titleOf } from '@chicory/domain/invoices';
import { useState } from 'react';
import { QueryView, Screen } from '../../../components/common';
import { useGetInvoiceQuery } from '../../../store/invoicesApi';
import { actionsFor } from './actions';
import EmailHistory from './EmailHistory';
import InvoiceDetails from './InvoiceDetails';
import InvoiceLines from './InvoiceLines';
import InvoiceSummary from './InvoiceSummary';
import NextActions from './NextActions';
import OtherActions from './OtherActions';
import PaymentList from './PaymentList';
import UndeliveredNotice from './UndeliveredNotice';

export default function InvoiceScreen({ navigation, route }) {
  const { invoiceId } = route.params;
  const query = useGetInvoiceQuery(invoiceId);
  const invoice = query.currentData;
  const [begun, begin] = useState(null);

  if (!invoice || query.error?.kind === 'notFound') {
    return (
      <Screen title="Invoice">
        <QueryView query={{ ...query, data: undefined }} />
      </Screen>
    );
  }

  const { next, others } = actionsFor(invoice);
  const edit = {
    label: 'Edit',
    needsNetwork: true,
    onPress: () => navigation.navigate('InvoiceForm', { invoiceId }),
  };

  return (
    <Screen
      title={titleOf(invoice)}
      subtitle={invoice.clientName}
      action={invoice.status === 'draft' && edit}
      footer={next.length > 0 && <NextActions actions={next} onBegin={begin} />}
      onRefresh={query.refetch}
    >
      <UndeliveredNotice invoice={invoice} onBegin={begin} />
      <InvoiceSummary invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <PaymentList payments={invoice.payments} />
      <OtherActions invoice={invoice} actions={others} onBegin={begin} />
      <InvoiceDetails invoice={invoice} />
      <EmailHistory emails={invoice.emails} />
      {begun && (
        <begun.Sheet
          invoice={invoice}
          kind={begun.kind}
          onClose={() => begin(null)}
        />
      )}
    </Screen>
  );
}
