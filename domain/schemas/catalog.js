import { z } from 'zod';
import {
  blankable,
  id,
  plainDate,
  requiredText,
  text,
  version,
} from './common.js';
import { amount } from './money.js';

const SHORTEST_SERVICE_MIN = 5;
const LONGEST_SERVICE_MIN = 720;
const DURATION_RULE = `Enter whole minutes from ${SHORTEST_SERVICE_MIN} to ${LONGEST_SERVICE_MIN}`;
const PERCENT_RULE = 'Enter a percent below 100, with up to 3 decimals';

const name = requiredText(100, 'Enter a name');

/** As typed: `50` or `50 min`. */
const durationMin = z
  .union([z.number(), z.string().max(20)], DURATION_RULE)
  .transform(typed => Number(String(typed).replace(/min(ute)?s?\.?\s*$/i, '')))
  .pipe(
    z
      .int(DURATION_RULE)
      .min(SHORTEST_SERVICE_MIN, DURATION_RULE)
      .max(LONGEST_SERVICE_MIN, DURATION_RULE),
  );

/** As typed: `13`, `13%`, `9.975` or `9,975`. Below 100, a comma can only be a decimal one. */
const percent = z
  .string(PERCENT_RULE)
  .trim()
  .max(20, PERCENT_RULE)
  .regex(/^(\d{1,2}[.,]?|\d{0,2}[.,]\d{1,3})\s?%?$/, PERCENT_RULE)
  .transform(typed => typed.replace(',', '.').replace(/\s?%/, ''));

const retirable = fields => fields.extend({ active: z.boolean().optional() });
const changesTo = fields => fields.partial().extend({ version });

export const serviceFields = z.object({
  name,
  durationMin,
  price: amount,
  taxRateId: blankable(id).optional(),
});
export const newService = retirable(serviceFields).extend({ id });
export const serviceChanges = changesTo(retirable(serviceFields));

export const locationFields = z.object({
  name,
  address: blankable(text(500)).optional(),
  isVirtual: z.boolean().optional(),
});
export const newLocation = retirable(locationFields).extend({ id });
export const locationChanges = changesTo(retirable(locationFields));

export const taxRateFields = z.object({ name, percent });
export const newTaxRate = retirable(taxRateFields).extend({ id });
export const taxRateChanges = changesTo(retirable(taxRateFields));

export const holidayFields = z.object({
  label: name,
  date: plainDate,
  locationId: blankable(id).optional(),
});
export const newHoliday = holidayFields.extend({ id });
export const holidayChanges = changesTo(holidayFields);
