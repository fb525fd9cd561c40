import { DAY_MS } from '@chicory/domain/dates';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { deleteMediaWhere } from './claims.js';
import { media } from './tables.js';

const ABANDONED_AFTER_MS = 7 * DAY_MS;

export const schedule = ['17 * * * * clearAbandonedUploads'];

export default function mediaJobs({ database, clock, mediaStore }) {
  return {
    clearAbandonedUploads() {
      const cutoff = new Date(clock.now() - ABANDONED_AFTER_MS);
      const isAbandoned = and(
        isNull(media.ownerId),
        lt(media.lastChunkAt, cutoff),
      );
      return database.transaction(tx => deleteMediaWhere(tx, isAbandoned));
    },

    async removeMediaFiles({ keys }) {
      for (const key of keys) {
        // A phone that still holds the file may have begun to send it again.
        const isInUse = await database.db.$count(media, eq(media.key, key));
        if (!isInUse) {
          await mediaStore.remove(key);
        }
      }
    },

    removeOriginalPhoto: ({ key }) => mediaStore.remove(key, ['original']),
  };
}
