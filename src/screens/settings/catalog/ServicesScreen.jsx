import { formatMoney } from '@chicory/domain/money';
import useSession from '../../../hooks/useSession';
import {
  useGetServicesQuery,
  useGetTaxRatesQuery,
} from '../../../store/practiceApi';
import CatalogList from './CatalogList';

export default function ServicesScreen() {
  const { currency } = useSession().practice;
  const services = useGetServicesQuery();
  const { data: taxRates = [] } = useGetTaxRatesQuery();

  function rowOf({ name, durationMin, price, taxRateId }) {
    const taxRate = taxRates.find(({ id }) => id === taxRateId);
    const tax = taxRate ? ` + ${taxRate.name}` : '';
    return {
      icon: 'medical-bag',
      label: name,
      hint: `${durationMin} min · ${formatMoney(price, currency)}${tax}`,
    };
  }

  return (
    <CatalogList
      title="Services"
      noun="service"
      query={services}
      formRoute="ServiceForm"
      rowOf={rowOf}
      empty={{
        icon: 'medical-bag',
        title: 'No services yet',
        message: 'A service gives each visit its length and price.',
      }}
    />
  );
}
