import { configureStore, isRejectedWithValue } from '@reduxjs/toolkit';
import { accessKeyOf } from '../services/core/cache/createShelves';
import toast from '../utils/toast';
import api from './api';
import startLiveUpdates from './liveUpdates';
import refreshCachedAnswers from './refreshCachedAnswers';

const { onFocus, onOnline } = api.internalActions;

const followRefusals = services => () => next => action => {
  const failure = isRejectedWithValue(action) ? action.payload : null;
  // A failed write invalidates its tags too, and that reloads the record.
  if (failure?.kind === 'stale') {
    toast.info(failure.message);
  }
  // The app hides what a role lacks, so a refusal means that the role changed.
  if (failure?.kind === 'forbidden') {
    services.sync.run();
  }
  return next(action);
};

export default function createStore(services) {
  return configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Each would walk thousands of cached clients on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        refreshCachedAnswers(),
        followRefusals(services),
        api.middleware,
      ),
  });
}

/** Keeps the store in step with the services. Returns what stops that. */
export function startStore(store, services) {
  const { connection, device, session } = services;
  const reset = () => store.dispatch(api.util.resetApiState());

  const stops = [
    session.state.subscribe(({ member }, previous) => {
      if (accessKeyOf(member) !== accessKeyOf(previous.member)) {
        reset();
      }
    }),
    // Offline, the whole cached list of clients replaces the pages loaded so far.
    connection.state.subscribe(({ online }) =>
      store.dispatch(online ? onOnline() : api.util.invalidateTags(['Client'])),
    ),
    device.appState.subscribe(
      state => state === 'active' && store.dispatch(onFocus()),
    ),
    startLiveUpdates(store, services),
    reset,
  ];
  return () => stops.forEach(stop => stop());
}
