import { create } from '../testing/records.js';
import seedTeam from './team.js';

export default async function seedSettings(demo) {
  const { owner } = demo.members;
  const taxRates = {
    hst: await create(owner, '/tax-rates', { name: 'HST', percent: '13' }),
  };

  const addService = (name, durationMin, price, taxRate) =>
    create(owner, '/services', {
      name,
      durationMin,
      price,
      taxRateId: taxRate?.id,
    });
  const services = {
    assessment: await addService('Physiotherapy assessment', 60, '135.00'),
    followUp: await addService('Physiotherapy follow-up', 30, '85.00'),
    counselling: await addService('Individual counselling', 50, '160.00'),
    massage: await addService('Massage therapy', 45, '100.00', taxRates.hst),
  };

  const locations = {
    clinic: await create(owner, '/locations', {
      name: 'Riverside clinic',
      address: '640 Queen St E, Suite 2, Toronto, ON M4M 1G5',
    }),
    video: await create(owner, '/locations', {
      name: 'Video',
      isVirtual: true,
    }),
  };
  await seedTeam(demo, locations);
  return { taxRates, services, locations };
}
