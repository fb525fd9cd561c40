import { seesAllClients } from '@chicory/domain/permissions';
import createQueue from '../../../utils/createQueue';
import createState from '../../../utils/createState';
import shareTurn from '../../../utils/shareTurn';
import { accessKeyOf } from './createShelves';
import { LISTS, listsFor } from './listRule';
import syncGroups from './syncGroups';

const SYNC_EVERY_MS = 15 * 60 * 1000;
const FRESH_FOR_MS = 5 * 60 * 1000;

/** Fills the cache, whether or not the screens that read it are ever opened. */
export default function createSync(services) {
  const { device, http, connection, session, cache, crashes } = services;
  const state = createState({ syncedAt: null });
  const inTurn = createQueue();

  // The next sync makes up for a failed call.
  const giveUp = error => crashes.reportIfBug('sync_failed', error);

  async function showLastSync() {
    const { member } = session.state.get();
    const syncedAt = member && (await cache.shelfOf(member).read('syncedAt'));
    state.set({ syncedAt: syncedAt ?? null });
  }

  async function syncAll() {
    await session.reloadProfile();
    const { member, practice } = session.state.get();
    if (!member) {
      return;
    }
    const shelf = cache.shelfOf(member);
    await Promise.all([
      syncGroups({ http, shelf, practice }),
      ...listsFor(member).map(cache.fetch),
    ]);
    await shelf.update('syncedAt', () => new Date().toISOString());
    await showLastSync();
  }

  /** One sync runs at a time, and all who ask meanwhile share the next. */
  const run = shareTurn(inTurn, async () => {
    if (session.state.get().user && connection.state.get().online) {
      await syncAll().catch(giveUp);
    }
  });

  /** Waits its turn, or a sync under way would put older data over it. */
  function refetch(request) {
    return inTurn(() => cache.fetch(request)).catch(giveUp);
  }

  const syncVisitsAndClients = shareTurn(inTurn, async () => {
    const { member, practice } = session.state.get();
    if (member) {
      const shelf = cache.shelfOf(member);
      await syncGroups({ http, shelf, practice }).catch(giveUp);
    }
  });

  /** A visit can take its series along, and can win or lose a practitioner a client. */
  async function followVisit(id, member) {
    const visit = await refetch({ url: `/appointments/${id}` });
    if (visit?.seriesId || !seesAllClients(member)) {
      syncVisitsAndClients();
    }
  }

  function followAccess({ member }, previous) {
    if (accessKeyOf(member) !== accessKeyOf(previous.member)) {
      showLastSync();
      run();
    }
  }

  function runUnlessFresh() {
    const ageMs = Math.abs(Date.now() - new Date(state.get().syncedAt));
    if (device.appState.current() === 'active' && ageMs >= FRESH_FOR_MS) {
      run();
    }
  }

  return {
    state,
    run,

    /** Keeps up with one change that the socket announced. */
    followChange({ kind, id }) {
      const { member } = session.state.get();
      if (kind === 'member' && id === member.id) {
        run();
      } else if (LISTS[kind]) {
        refetch(LISTS[kind]);
      } else if (kind === 'client') {
        refetch({ url: `/clients/${id}` });
      } else if (kind === 'appointment') {
        followVisit(id, member);
      }
    },

    start() {
      const timer = setInterval(runUnlessFresh, SYNC_EVERY_MS);
      const stops = [
        () => clearInterval(timer),
        connection.onReconnect(run),
        device.appState.subscribe(runUnlessFresh),
        session.state.subscribe(followAccess),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
