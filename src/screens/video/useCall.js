import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';

/** `call` is how the call stands, and `calls` acts on it. */
export default function useCall() {
  const { calls } = useServices();
  return { call: useServiceState(calls), calls };
}
