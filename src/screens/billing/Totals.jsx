import { taxRowsOf } from '@chicory/domain/invoices';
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

export default function Totals({ invoice }) {
  return (
    <InsetPanel>
      <Figure label="Subtotal" amount={invoice.subtotal} />
      {taxRowsOf(invoice).map(([label, amount]) => (
        <Figure key={label} label={label} amount={amount} />
      ))}
      <Divider />
      <Figure
        variant="cardTitle"
        label="Invoice total"
        amount={invoice.total}
      />
    </InsetPanel>
  );
}
