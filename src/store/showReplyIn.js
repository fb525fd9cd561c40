import api from './api';

/**
 * The `onQueryStarted` of a change that answers with the whole record. It is
 * shown at once, so that the next action names its new version.
 */
export default function showReplyIn(endpointName) {
  return async (input, { dispatch, queryFulfilled }) => {
    // A failure is the caller's to show.
    const [{ value: reply }] = await Promise.allSettled([queryFulfilled]);
    if (reply) {
      const entry = { endpointName, arg: reply.data.id, value: reply.data };
      dispatch(api.util.upsertQueryEntries([entry]));
    }
  };
}
