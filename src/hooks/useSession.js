import useServices from './useServices';
import useServiceState from './useServiceState';

export default function useSession() {
  return useServiceState(useServices().session);
}
