import { amountOf } from '@chicory/domain/invoiceTotals';
import { StyleSheet } from 'react-native';
import { Card, Column, StackingRow, Text } from '../../../components/common';
import Totals from '../Totals';
import useMoney from '../useMoney';

export default function InvoiceLines({ lines }) {
  const money = useMoney();
  return (
    <Card>
      {lines.map((line, index) => (
        <StackingRow key={index} spread accessible style={styles.line}>
          <Column gap="none" shrink>
            <Text variant="strong">{line.desc}</Text>
            <Text variant="supporting">
              {line.qty} × {money(line.unitPrice)} · {line.taxName ?? 'No tax'}
            </Text>
          </Column>
          <Text variant="strong" style={styles.amount}>
            {money(amountOf(line))}
          </Text>
        </StackingRow>
      ))}
      <Totals lines={lines} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  amount: { flexShrink: 0 },
});
