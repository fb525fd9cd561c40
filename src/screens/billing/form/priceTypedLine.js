import { withTaxRate } from '@chicory/domain/invoiceTotals';
import { invoiceLine } from '@chicory/domain/schemas/billing';

const figures = invoiceLine.pick({ qty: true, unitPrice: true });
const NOTHING = { qty: '0', unitPrice: '0' };

/** A line as the server would price it. Until its figures can be read, it adds nothing. */
export default function priceTypedLine(line, taxRates) {
  return withTaxRate(
    figures.safeParse(line).data ?? NOTHING,
    taxRates.find(({ id }) => id === line?.taxRateId),
  );
}
