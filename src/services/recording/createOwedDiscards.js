// Rows of no user's, which a sign-out therefore does not wipe.
const OWNER = 'install';

/**
 * Discards that the server has not heard of outlast even a voluntary sign-out,
 * as ids alone: the client may have withdrawn their consent.
 */
export default function createOwedDiscards({ vault }, rows) {
  const shelfOf = userId => vault.open(`discards.${userId}`, OWNER);

  return {
    async setAside(userId, recordings) {
      const owed = recordings.filter(({ status }) => status === 'withdrawing');
      for (const { key, practiceId, status, parts } of owed) {
        await shelfOf(userId).put(key, {
          key,
          practiceId,
          status,
          parts: parts.map(part => ({ key: part.key })),
        });
      }
    },

    async takeUp(userId) {
      for (const discard of await shelfOf(userId).list()) {
        await rows.put(discard);
        await shelfOf(userId).remove(discard.key);
      }
    },
  };
}
