import { formatDate } from '@chicory/domain/dates';
import { isUnpaid, titleOf } from '@chicory/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Row,
  StackingRow,
  StatusPill,
  Text,
} from '../../components/common';
import { labelOfStatus, space } from '../../theme';
import useMoney from './useMoney';
import useShownStatus from './useShownStatus';

function summaryOf([first, ...others]) {
  return others.length > 0
    ? `${first.desc} and ${others.length} more`
    : first.desc;
}

function standingOf(invoice, money) {
  if (invoice.status === 'partial') {
    return `${money(invoice.balance)} due ${formatDate(invoice.dueDate)}`;
  }
  if (isUnpaid(invoice)) {
    return `Due ${formatDate(invoice.dueDate)}`;
  }
  return invoice.issuedOn
    ? `Issued ${formatDate(invoice.issuedOn)}`
    : 'Not issued';
}

/** In a client's own record, `hideClient` puts the number where their name would be. */
export default function InvoiceCard({ invoice, hideClient }) {
  const navigation = useNavigation();
  const money = useMoney();
  const status = useShownStatus(invoice);
  const summary = summaryOf(invoice.lines);
  const standing = standingOf(invoice, money);
  const total = money(invoice.total);

  return (
    <Card
      label={[
        titleOf(invoice),
        invoice.clientName,
        total,
        labelOfStatus(status),
        standing,
      ].join(', ')}
      onPress={() => navigation.push('Invoice', { invoiceId: invoice.id })}
      style={styles.card}
    >
      <StackingRow spread style={styles.top}>
        <Column gap="none" shrink>
          <Text variant="cardTitle">
            {hideClient ? titleOf(invoice) : invoice.clientName}
          </Text>
          <Text variant="supporting" numberOfLines={2}>
            {hideClient ? summary : `${invoice.number} · ${summary}`}
          </Text>
        </Column>
        <Text variant="cardTitle" style={styles.amount}>
          {total}
        </Text>
      </StackingRow>
      <Row spread wrap gap="sm">
        <Text variant="supporting">{standing}</Text>
        <StatusPill status={status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  amount: { flexShrink: 0 },
  top: { alignItems: 'flex-start' },
});
