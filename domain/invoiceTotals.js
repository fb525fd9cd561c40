import Big from 'big.js';

// Amounts, quantities and percents are decimal strings, and never become floats.

const toCents = value => value.toFixed(2, Big.roundHalfUp);

export function sum(amounts) {
  return toCents(amounts.reduce((total, next) => total.plus(next), Big(0)));
}

export function subtract(amount, less) {
  return toCents(Big(amount).minus(less));
}

export function exceeds(amount, limit) {
  return Big(amount).gt(limit);
}

export function amountOf({ qty, unitPrice }) {
  return toCents(Big(qty).times(unitPrice));
}

/** Taken on the exact amount, so that a line's tax is rounded only once. */
function taxOf({ qty, unitPrice, taxPercent }) {
  return toCents(Big(qty).times(unitPrice).times(taxPercent).div(100));
}

/** One entry for each tax that the lines carry, in the order they first appear. */
function taxesOf(lines) {
  const taxes = new Map();
  for (const line of lines.filter(({ taxPercent }) => taxPercent)) {
    const key = `${line.taxPercent} ${line.taxName}`;
    taxes.set(key, {
      name: line.taxName,
      percent: line.taxPercent,
      amount: sum([taxes.get(key)?.amount ?? '0', taxOf(line)]),
    });
  }
  return [...taxes.values()];
}

/** A line keeps its own copy of the rate, so changing a rate changes no invoice. */
export function withTaxRate(line, taxRate) {
  return {
    ...line,
    taxName: taxRate?.name ?? null,
    taxPercent: taxRate?.percent ?? null,
  };
}

export function totalsOf(lines) {
  const subtotal = sum(lines.map(amountOf));
  const taxes = taxesOf(lines);
  const tax = sum(taxes.map(({ amount }) => amount));
  return { subtotal, taxes, tax, total: sum([subtotal, tax]) };
}
