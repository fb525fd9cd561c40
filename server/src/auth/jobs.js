import { lte } from 'drizzle-orm';
import { loginAttempts, signIns } from './tables.js';

export const schedule = ['10 * * * * clearExpiredSignIns'];

export default function authJobs({ database: { db }, clock }) {
  return {
    async clearExpiredSignIns() {
      await db.delete(signIns).where(lte(signIns.expiresAt, clock.now()));
      await db
        .delete(loginAttempts)
        .where(lte(loginAttempts.expiresAt, clock.now()));
    },
  };
}
