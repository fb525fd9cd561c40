import useServices from './useServices';
import useServiceState from './useServiceState';

/** When the cache was last brought up to date, or null if it never was. */
export default function useLastSync() {
  return useServiceState(useServices().sync, state => state.syncedAt);
}
