import useServices from './useServices';
import useServiceState from './useServiceState';

export default function useOnline() {
  return useServiceState(useServices().connection, state => state.online);
}
