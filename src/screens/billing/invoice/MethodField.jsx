import { PAYMENT_METHODS } from '@chicory/domain/invoices';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../../components/common';
import FieldFrame from '../../../components/common/forms/FieldFrame';
import useField from '../../../components/common/forms/useField';

const ICONS = {
  cash: 'cash',
  etransfer: 'bank-outline',
  cheque: 'checkbook',
  terminal: 'credit-card-outline',
};

/** The four ways to pay, two by two. */
export default function MethodField({ name, label }) {
  const { value, error, onChange } = useField(name);

  return (
    <FieldFrame label={label} error={error}>
      <Row
        wrap
        gap="sm"
        role="radiogroup"
        aria-label={label}
        style={styles.grid}
      >
        {Object.entries(PAYMENT_METHODS).map(([method, methodName]) => (
          <Chip
            key={method}
            role="radio"
            icon={ICONS[method]}
            label={methodName}
            selected={method === value}
            onPress={() => onChange(method)}
            style={styles.chip}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: 0 },
  chip: { flexGrow: 1, minWidth: '48%' },
});
