import { skipToken } from '@reduxjs/toolkit/query';
import { QueryView, Screen } from '../../../components/common';
import { useGetAppointmentQuery } from '../../../store/appointmentsApi';
import { useGetClientQuery } from '../../../store/clientsApi';
import { useGetInvoiceQuery } from '../../../store/invoicesApi';
import {
  useGetMembersQuery,
  useGetServicesQuery,
  useGetTaxRatesQuery,
} from '../../../store/practiceApi';
import combineQueries from '../../../utils/combineQueries';
import EditInvoiceForm from './EditInvoiceForm';
import NewInvoiceForm from './NewInvoiceForm';

/** Edits the draft `invoiceId`, or starts one for `clientId` and perhaps `appointmentId`. */
export default function InvoiceFormScreen({ route }) {
  const { invoiceId, clientId, appointmentId } = route.params;
  const query = combineQueries({
    services: useGetServicesQuery(),
    taxRates: useGetTaxRatesQuery(),
    members: useGetMembersQuery(),
    invoice: useGetInvoiceQuery(invoiceId ?? skipToken),
    client: useGetClientQuery(clientId ?? skipToken),
    visit: useGetAppointmentQuery(appointmentId ?? skipToken),
  });
  const title = invoiceId ? 'Edit invoice' : 'New invoice';
  const InvoiceForm = invoiceId ? EditInvoiceForm : NewInvoiceForm;

  return query.data ? (
    <InvoiceForm title={title} sources={query.data} />
  ) : (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
}
