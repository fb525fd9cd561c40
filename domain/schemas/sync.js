import { z } from 'zod';
import { INITIALS } from '../clientIndex.js';
import { daysBetween } from '../dates.js';
import { SYNCED_DAYS } from '../syncedDays.js';
import { pageQuery, plainDate } from './common.js';

export const stampsQuery = z
  .object({ from: plainDate, to: plainDate })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < SYNCED_DAYS, {
    path: ['to'],
    error: `Ask for 1 to ${SYNCED_DAYS} days`,
  });

const initial = z.enum(INITIALS, 'Choose a letter from a to z');

export const initialsQuery = pageQuery.extend({ from: initial, to: initial });
