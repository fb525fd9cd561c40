import { sql } from 'drizzle-orm';

export const schedule = ['* * * * * releaseAbandonedJobs ?max=1'];

export default function abandonedJobs({ database }) {
  return {
    /**
     * The queue would keep a dead worker's jobs locked for four hours. Only a
     * draft takes as long as two minutes, and it has a heartbeat (scribe/runs.js).
     */
    releaseAbandonedJobs: () =>
      database.db.execute(sql`
        select graphile_worker.force_unlock_workers(array_agg(locked_by))
        from graphile_worker.jobs
        where locked_at < now() - interval '2 minutes'
          and task_identifier <> 'draftFromRecording'`),
  };
}
