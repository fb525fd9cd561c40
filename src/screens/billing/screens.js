import InvoiceFormScreen from './form/InvoiceFormScreen';
import InvoiceScreen from './invoice/InvoiceScreen';
import InvoicesScreen from './InvoicesScreen';

export default {
  Invoices: InvoicesScreen,
  Invoice: InvoiceScreen,
  InvoiceForm: InvoiceFormScreen,
};
