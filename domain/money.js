const SYMBOLS = { CAD: '$', USD: '$', AUD: '$', NZD: '$', EUR: '€', GBP: '£' };

/** '1250.00' in CAD is '$1,250.00'. */
export function formatMoney(amount, currency) {
  const grouped = amount.replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${SYMBOLS[currency] ?? `${currency} `}${grouped}`;
}

/** '13.000' is '13%'. */
export function formatPercent(percent) {
  return `${Number(percent)}%`;
}
