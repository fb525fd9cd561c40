import { labelOfTax } from '@chicory/domain/invoices';
import { totalsOf } from '@chicory/domain/invoiceTotals';
import { Divider, InsetPanel, Row, Text } from '../../components/common';
import useMoney from './useMoney';

function Figure({ label, amount, variant }) {
  const value = useMoney()(amount);
  return (
    <Row gap="xs" spread wrap accessible aria-label={`${label}, ${value}`}>
      <Text variant={variant}>{label}</Text>
      <Text variant={variant}>{value}</Text>
    </Row>
  );
}

export default function Totals({ lines }) {
  const { subtotal, taxes, total } = totalsOf(lines);
  return (
    <InsetPanel>
      <Figure label="Subtotal" amount={subtotal} />
      {taxes.map(tax => (
        <Figure
          key={labelOfTax(tax)}
          label={labelOfTax(tax)}
          amount={tax.amount}
        />
      ))}
      <Divider />
      <Figure variant="cardTitle" label="Invoice total" amount={total} />
    </InsetPanel>
  );
}
