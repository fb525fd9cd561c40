import { formatPercent } from '@chicory/domain/money';
import { useGetTaxRatesQuery } from '../../../store/practiceApi';
import CatalogList from './CatalogList';

function rowOf({ name, percent }) {
  return {
    icon: 'percent-outline',
    label: name,
    value: formatPercent(percent),
  };
}

export default function TaxRatesScreen() {
  return (
    <CatalogList
      title="Tax rates"
      noun="tax rate"
      query={useGetTaxRatesQuery()}
      formRoute="TaxRateForm"
      rowOf={rowOf}
      empty={{
        icon: 'percent-outline',
        title: 'No tax rates yet',
        message: 'Add one if any of your services is taxed.',
      }}
    />
  );
}
