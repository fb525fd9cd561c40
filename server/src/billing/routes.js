import documentRoutes from './documentRoutes.js';
import invoiceRoutes from './invoiceRoutes.js';
import paymentRoutes from './paymentRoutes.js';

export default async function billingRoutes(app, adapters) {
  app.register(invoiceRoutes, adapters);
  app.register(paymentRoutes, adapters);
  app.register(documentRoutes, adapters);
}
