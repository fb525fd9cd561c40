import { amountOf } from '@chicory/domain/invoiceTotals';
import { StyleSheet } from 'react-native';
import { Card, Column, StackingRow, Text } from '../../../components/common';
import Totals from '../Totals';
import useMoney from '../useMoney';

const taxNameOf = line => line.taxName ?? (line.taxRateId ? 'Taxed' : 'No tax');

export default function InvoiceLines({ invoice }) {
  const money = useMoney();
  return (
    <Card>
      {invoice.lines.map((line, index) => (
        <StackingRow key={index} spread accessible style={styles.line}>
          <Column gap="none" shrink>
            <Text variant="strong">{line.desc}</Text>
            <Text variant="supporting">
              {line.qty} × {money(line.unitPrice)} · {taxNameOf(line)}
            </Text>
          </Column>
          <Text variant="strong" style={styles.amount}>
            {money(amountOf(line))}
          </Text>
        </StackingRow>
      ))}
      <Totals invoice={invoice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  amount: { flexShrink: 0 },
});
