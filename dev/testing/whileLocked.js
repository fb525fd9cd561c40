import { withConnection } from '../../server/src/database/connect.js';
import { eventually } from './eventually.js';

/**
 * Holds up every query on `table` while `work` runs. `work` is handed a
 * function that settles once some query is being held up.
 */
export function whileLocked({ settings }, table, work) {
  return withConnection(settings.DATABASE_URL, async connection => {
    async function isWaitedFor() {
      const { rowCount } = await connection.query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      return rowCount > 0;
    }
    await connection.query(`begin; lock table ${table}`);
    return work(() => eventually(isWaitedFor));
  });
}
