import { labelOfTax } from '@chicory/domain/invoices';
import { amountOf } from '@chicory/domain/invoiceTotals';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  FieldPair,
  IconButton,
  Row,
  SectionLabel,
  SelectField,
  Text,
  TextField,
} from '../../../components/common';
import useSession from '../../../hooks/useSession';
import { colors, space } from '../../../theme';
import choicesOf from '../../settings/choicesOf';
import useMoney from '../useMoney';
import priceTypedLine from './priceTypedLine';

export default function LineFields({ index, taxRates, onRemove }) {
  const name = `lines.${index}`;
  const line = useWatch({ name });
  const money = useMoney();
  const { currency } = useSession().practice;

  return (
    <Card>
      <Row gap="xs" style={styles.heading}>
        <Column grow>
          <SectionLabel>Line {index + 1}</SectionLabel>
        </Column>
        <Text variant="cardTitle">
          {money(amountOf(priceTypedLine(line, taxRates)))}
        </Text>
        <IconButton
          icon="trash-can-outline"
          label={`Remove line ${index + 1}`}
          color={colors.muted}
          onPress={onRemove}
        />
      </Row>
      <TextField name={`${name}.desc`} label="Description" />
      <FieldPair>
        <TextField
          name={`${name}.qty`}
          label="Quantity"
          inputMode="decimal"
          selectTextOnFocus
        />
        <TextField
          name={`${name}.unitPrice`}
          label="Price"
          suffix={currency}
          inputMode="decimal"
          selectTextOnFocus
        />
      </FieldPair>
      <SelectField
        name={`${name}.taxRateId`}
        label="Tax"
        options={choicesOf(taxRates, line?.taxRateId, 'No tax', labelOfTax)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's tall target must not pad the card.
  heading: { marginVertical: -space.md, marginRight: -space.md },
});
