import { createListenerMiddleware } from '@reduxjs/toolkit';
import api from './api';

const TYPING_PAUSE_MS = 300;

const isCachedAnswer = action => action.meta?.baseQueryMeta?.needsRefresh;

/** Asks the server for whatever the cache has just answered. */
export default function refreshCachedAnswers() {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    predicate: isCachedAnswer,
    async effect(action, { condition, dispatch }) {
      const { endpointName, originalArgs } = action.meta.arg;
      const isOvertaken = next =>
        api.util.resetApiState.match(next) ||
        (isCachedAnswer(next) && next.meta.arg.endpointName === endpointName);

      // The cache answers each letter of a search, and the server only the last.
      if (originalArgs?.q && (await condition(isOvertaken, TYPING_PAUSE_MS))) {
        return;
      }
      dispatch(
        api.endpoints[endpointName].initiate(originalArgs, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
    },
  });

  return middleware;
}
