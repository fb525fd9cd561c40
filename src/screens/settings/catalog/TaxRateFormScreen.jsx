import { taxRateFields } from '@chicory/domain/schemas/catalog';
import { Card, TextField } from '../../../components/common';
import {
  useRemoveTaxRateMutation,
  useSaveTaxRateMutation,
} from '../../../store/catalogApi';
import { useGetTaxRatesQuery } from '../../../store/practiceApi';
import EntryForm from './EntryForm';
import useEntryForm from './useEntryForm';

export default function TaxRateFormScreen({ route }) {
  const taxRate = useGetTaxRatesQuery().data?.find(
    ({ id }) => id === route.params?.id,
  );
  const [save] = useSaveTaxRateMutation();
  const [remove] = useRemoveTaxRateMutation();

  const form = useEntryForm({
    entry: taxRate,
    schema: taxRateFields,
    values: {
      name: taxRate?.name ?? '',
      percent: taxRate ? String(Number(taxRate.percent)) : '',
    },
    save,
    savedMessage: 'Tax rate saved',
  });

  return (
    <EntryForm
      noun="tax rate"
      entry={taxRate}
      form={form}
      save={save}
      remove={remove}
      removalMessage="It is no longer offered. Services and invoices that already have it keep it."
    >
      <Card>
        <TextField
          name="name"
          label="Name"
          placeholder="HST"
          autoCapitalize="characters"
        />
        <TextField
          name="percent"
          label="Rate"
          suffix="%"
          inputMode="decimal"
          hint={taxRate && 'Invoices that have been issued keep the old rate.'}
        />
      </Card>
    </EntryForm>
  );
}
