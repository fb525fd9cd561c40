export default {
  invoice: { name: 'Invoice', title: 'Send this invoice', document: 'invoice' },
  reminder: { name: 'Reminder', title: 'Send a reminder', document: 'invoice' },
  receipt: { name: 'Receipt', title: 'Send a receipt', document: 'receipt' },
};
