import holidayRoutes from './holidayRoutes.js';
import locationRoutes from './locationRoutes.js';
import serviceRoutes from './serviceRoutes.js';
import taxRateRoutes from './taxRateRoutes.js';

export default async function catalogRoutes(app, adapters) {
  app.register(serviceRoutes, adapters);
  app.register(locationRoutes, adapters);
  app.register(holidayRoutes, adapters);
  app.register(taxRateRoutes, adapters);
}
