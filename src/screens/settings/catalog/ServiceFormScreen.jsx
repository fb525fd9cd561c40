import { labelOfTax } from '@chicory/domain/invoices';
import { serviceFields } from '@chicory/domain/schemas/catalog';
import {
  Card,
  FieldPair,
  SelectField,
  TextField,
} from '../../../components/common';
import useSession from '../../../hooks/useSession';
import {
  useRemoveServiceMutation,
  useSaveServiceMutation,
} from '../../../store/catalogApi';
import {
  useGetServicesQuery,
  useGetTaxRatesQuery,
} from '../../../store/practiceApi';
import choicesOf from '../choicesOf';
import EntryForm from './EntryForm';
import useEntryForm from './useEntryForm';

export default function ServiceFormScreen({ route }) {
  const { currency } = useSession().practice;
  const service = useGetServicesQuery().data?.find(
    ({ id }) => id === route.params?.id,
  );
  const { data: taxRates } = useGetTaxRatesQuery();
  const [save] = useSaveServiceMutation();
  const [remove] = useRemoveServiceMutation();

  const form = useEntryForm({
    entry: service,
    schema: serviceFields,
    values: {
      name: service?.name ?? '',
      durationMin: String(service?.durationMin ?? ''),
      price: service?.price ?? '',
      taxRateId: service?.taxRateId ?? null,
    },
    save,
    savedMessage: 'Service saved',
  });

  return (
    <EntryForm
      noun="service"
      entry={service}
      form={form}
      save={save}
      remove={remove}
      removalMessage="It can no longer be booked. Visits and invoices that already have it keep it."
    >
      <Card>
        <TextField name="name" label="Name" placeholder="Initial assessment" />
        <FieldPair>
          <TextField
            name="durationMin"
            label="Length"
            suffix="min"
            inputMode="numeric"
          />
          <TextField
            name="price"
            label="Price"
            suffix={currency}
            inputMode="decimal"
          />
        </FieldPair>
        <SelectField
          name="taxRateId"
          label="Tax"
          options={choicesOf(
            taxRates,
            service?.taxRateId,
            'No tax',
            labelOfTax,
          )}
        />
      </Card>
    </EntryForm>
  );
}
