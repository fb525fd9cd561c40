import api, { pagedQuery } from './api';
import showReplyIn from './showReplyIn';

function change(query) {
  return {
    query,
    onQueryStarted: showReplyIn('getInvoice'),
    invalidatesTags: ['Invoice', 'Home', 'Activity'],
  };
}

function step(pathOf) {
  return change(({ invoiceId, data, ...rest }) => ({
    url: `/invoices/${invoiceId}/${pathOf(rest)}`,
    method: 'POST',
    data,
  }));
}

const EMAIL_PATHS = {
  invoice: 'send',
  reminder: 'remind',
  receipt: 'send-receipt',
};

const invoicesApi = api.injectEndpoints({
  endpoints: build => ({
    listInvoices: build.infiniteQuery({
      ...pagedQuery(params => ({ url: '/invoices', params })),
      providesTags: ['Invoice', 'Client'],
    }),
    getInvoice: build.query({
      query: id => ({ url: `/invoices/${id}` }),
      providesTags: ['Invoice', 'Client', 'Appointment'],
    }),
    getVisitInvoice: build.query({
      query: appointmentId => ({ url: '/invoices', params: { appointmentId } }),
      transformResponse: ({ items }) => items[0] ?? null,
      providesTags: ['Invoice'],
    }),
    getClientBalance: build.query({
      query: clientId => ({ url: `/clients/${clientId}/balance` }),
      providesTags: ['Invoice'],
    }),
    createInvoice: build.mutation(
      change(data => ({ url: '/invoices', method: 'POST', data })),
    ),
    editInvoice: build.mutation(
      change(({ id, ...data }) => ({
        url: `/invoices/${id}`,
        method: 'PATCH',
        data,
      })),
    ),
    emailInvoice: build.mutation(step(({ kind }) => EMAIL_PATHS[kind])),
    markInvoiceSent: build.mutation(step(() => 'mark-sent')),
    voidInvoice: build.mutation(step(() => 'void')),
    recordPayment: build.mutation(step(() => 'payments')),
    reversePayment: build.mutation(
      step(({ paymentId }) => `payments/${paymentId}/reverse`),
    ),
  }),
});

export const {
  useListInvoicesInfiniteQuery,
  useGetInvoiceQuery,
  useGetVisitInvoiceQuery,
  useGetClientBalanceQuery,
  useCreateInvoiceMutation,
  useEditInvoiceMutation,
  useEmailInvoiceMutation,
  useMarkInvoiceSentMutation,
  useVoidInvoiceMutation,
  useRecordPaymentMutation,
  useReversePaymentMutation,
} = invoicesApi;
