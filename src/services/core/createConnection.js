import createState from '../../utils/createState';
import shareCall from '../../utils/shareCall';
import { tolerateFailure } from './failures';

const PROBE_EVERY_MS = 5000;

/** Online means that the phone has a network and the API last answered on it. */
export default function createConnection({ device, http }) {
  const state = createState({ online: true });
  let hasNetwork = true;

  function setAnswering(isAnswering) {
    const online = hasNetwork && isAnswering;
    if (online !== state.get().online) {
      state.set({ online });
    }
  }

  // Only this brings the app back online. If any reply did, one route that
  // keeps failing would set off an endless round of refetching.
  const probe = shareCall(async () => {
    if (hasNetwork && !state.get().online) {
      await http
        .get('/health', { anonymous: true, timeout: PROBE_EVERY_MS })
        .then(() => setAnswering(true), tolerateFailure);
    }
  });

  function followNetwork(connected) {
    if (connected !== hasNetwork || connected !== state.get().online) {
      hasNetwork = connected;
      setAnswering(true);
    }
  }

  // iOS does not tell a suspended app that the network has come back.
  function followAppState(appState) {
    if (appState === 'active') {
      hasNetwork = true;
      probe();
    }
  }

  http.interceptors.response.use(undefined, failure => {
    if (failure.kind === 'offline' && !failure.request?.signal?.aborted) {
      setAnswering(false);
    }
    throw failure;
  });

  return {
    state,

    onReconnect: handler =>
      state.subscribe(({ online }) => online && handler()),

    start() {
      const timer = setInterval(probe, PROBE_EVERY_MS);
      const stops = [
        () => clearInterval(timer),
        device.network.subscribe(followNetwork),
        device.appState.subscribe(followAppState),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
