import { formatDate } from '@chicory/domain/dates';
import { PAYMENT_METHODS } from '@chicory/domain/invoices';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Pill,
  Section,
  StackingRow,
  Text,
  TextButton,
} from '../../../components/common';
import { colors, space } from '../../../theme';
import useMoney from '../useMoney';
import ReverseSheet from './ReverseSheet';

function Payment({ payment, onReverse }) {
  const money = useMoney();
  const { amount, method, receivedOn, reference, reversedAt } = payment;

  return (
    <StackingRow gap="xs" spread style={styles.payment}>
      <Column accessible gap="none" shrink>
        <Text variant="strong" style={reversedAt && styles.reversed}>
          {money(amount)} · {PAYMENT_METHODS[method]}
        </Text>
        <Text variant="supporting">
          {[formatDate(receivedOn), reference].filter(Boolean).join(' · ')}
        </Text>
        {reversedAt && (
          <Text variant="supporting">{payment.reversalReason}</Text>
        )}
      </Column>
      {reversedAt ? (
        <Pill label="Reversed" />
      ) : (
        <TextButton small needsNetwork label="Reverse" onPress={onReverse} />
      )}
    </StackingRow>
  );
}

export default function PaymentList({ payments }) {
  const [mistaken, setMistaken] = useState(null);

  if (payments.length === 0) {
    return null;
  }
  return (
    <>
      <Section title="Payments">
        {payments.map(payment => (
          <Payment
            key={payment.id}
            payment={payment}
            onReverse={() => setMistaken(payment)}
          />
        ))}
      </Section>
      {mistaken && (
        <ReverseSheet payment={mistaken} onClose={() => setMistaken(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  payment: { paddingHorizontal: space.lg, paddingVertical: space.md },
  reversed: { color: colors.muted, textDecorationLine: 'line-through' },
});
