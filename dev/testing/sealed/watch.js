import { NOTIFICATION_EVENTS } from '@chicory/domain/notifications';
import { subscribe } from '../notifications.js';
import { create } from '../records.js';
import { connectSocket } from '../sockets.js';
import { startTestApi } from '../testApi.js';
import { markedScribe } from './markers.js';
import { createStaffedClinic } from './scene.js';

// A job that succeeds is deleted, so each version of its row is copied aside.
const COPY_JOBS = `
  create table seen_jobs (job jsonb);
  create function copy_job() returns trigger language plpgsql as $$
    begin insert into public.seen_jobs values (to_jsonb(new)); return null; end $$;
  create trigger copy_job after insert or update on graphile_worker._private_jobs
    for each row execute function copy_job()`;

/** An API that keeps all it logs and queues. Its scribe's methods can be mocked. */
export async function startWatchedApi() {
  const logs = [];
  const api = await startTestApi({
    settings: { LOG_LEVEL: 'info' },
    logDestination: { write: line => logs.push(JSON.parse(line)) },
    adapters: markedScribe,
  });
  await api.query(COPY_JOBS);
  return { ...api, logs };
}

/** A clinic whose practitioner listens on every channel, until the test `t` ends. */
export async function createWatchedClinic(api, t) {
  const clinic = await createStaffedClinic(api);
  const { practitioner } = clinic;
  for (const event of NOTIFICATION_EVENTS) {
    await subscribe(practitioner, event);
  }
  const { heard, hear } = await connectSocket(api.url, practitioner, t);

  /** Runs the jobs, and takes all that has left the database other than by a reply. */
  async function takeOutput() {
    await api.runJobs();
    const last = await create(practitioner, '/tasks', {
      title: 'Last',
      dueAt: '2027-01-08',
    });
    await hear(event => event.id === last.id);
    const jobs = await api.query('delete from seen_jobs returning job');

    return {
      logs: api.logs.splice(0),
      jobs: jobs.map(row => row.job),
      pushesAndTexts: api.gateway.received.splice(0),
      emails: api.mailbox.sentTo(practitioner.email),
      socketEvents: heard,
    };
  }

  return { ...clinic, takeOutput };
}
