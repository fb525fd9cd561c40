import { z } from 'zod';

const AMOUNT_RULE = 'Enter an amount like 50.00';
const MAX_WHOLE_DIGITS = 7;

const SYMBOL = /^[$€£]\s*|\s*[$€£]$/g;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FORMS = [
  /^(?=.*\d)(?<whole>\d*)([.,](?<cents>\d{0,2}))?$/,
  /^(?<whole>[1-9]\d{0,2}(,\d{3})+)(\.(?<cents>\d{0,2}))?$/,
  /^(?<whole>\d{1,3}(\.\d{3})+),(?<cents>\d{1,2})$/,
  /^(?<whole>\d{1,3}(\s\d{3})+)([.,](?<cents>\d{0,2}))?$/,
];

/** A JSON number is refused, since it has already been through a float. */
export function decimalText(rule) {
  const error = ({ input }) =>
    typeof input === 'number' ? `Send it as a string, like "${input}"` : rule;
  return z.string({ error }).trim();
}

/** An amount as people type it (`50`, `50,5`, `$1,250.00`), as a decimal string like '1250.00'. */
export const amount = decimalText(AMOUNT_RULE)
  .max(20, AMOUNT_RULE)
  .transform((typed, context) => {
    const refuse = message => {
      context.addIssue(message);
      return z.NEVER;
    };

    const bare = typed.replace(SYMBOL, '');
    if (AMBIGUOUS.test(bare)) {
      return refuse(
        `${bare} could mean two things. Type it with two decimals, like ${bare.replace(/\D/, '')}.00`,
      );
    }
    const parts = FORMS.map(form => form.exec(bare)).find(Boolean)?.groups;
    if (!parts) {
      return refuse(AMOUNT_RULE);
    }
    const whole = parts.whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
    if (whole.length > MAX_WHOLE_DIGITS) {
      return refuse('Enter an amount below 10,000,000');
    }
    return `${whole}.${(parts.cents ?? '').padEnd(2, '0')}`;
  });
