import { totalsOf } from '@chicory/domain/invoiceTotals';
import { useWatch } from 'react-hook-form';
import { Row, Text } from '../../../components/common';
import Totals from '../Totals';
import useMoney from '../useMoney';
import priceTypedLine from './priceTypedLine';

function usePricedLines(taxRates) {
  return useWatch({ name: 'lines' }).map(line =>
    priceTypedLine(line, taxRates),
  );
}

export function LiveTotals({ taxRates }) {
  const lines = usePricedLines(taxRates);
  return <Totals invoice={{ lines, ...totalsOf(lines) }} />;
}

/** The one figure that stays in sight above the keyboard. */
export function LiveTotal({ taxRates }) {
  const money = useMoney();
  const total = money(totalsOf(usePricedLines(taxRates)).total);
  return (
    <Row spread accessible aria-label={`Total, ${total}`}>
      <Text variant="strong">Total</Text>
      <Text variant="header">{total}</Text>
    </Row>
  );
}
