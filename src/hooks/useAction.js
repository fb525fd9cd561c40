import { useRef, useState } from 'react';
import toast from '../utils/toast';
import useServices from './useServices';

/**
 * Wraps a control's handler. While a promise that it returned is pending, the
 * control is busy and further taps do nothing. A failure is shown, and `run`
 * then gives undefined in place of the handler's result.
 */
export default function useAction(handler) {
  const { crashes } = useServices();
  const [busy, setBusy] = useState(false);
  // State alone would let through a second tap that lands before the render.
  const isPending = useRef(false);

  async function stayBusyFor(promise) {
    isPending.current = true;
    setBusy(true);
    try {
      return await promise;
    } finally {
      isPending.current = false;
      setBusy(false);
    }
  }

  async function run(...args) {
    if (isPending.current) {
      return undefined;
    }
    try {
      const outcome = handler?.(...args);
      return outcome?.then ? await stayBusyFor(outcome) : outcome;
    } catch (error) {
      toast.failure(error);
      crashes.reportIfBug('action_failed', error);
      return undefined;
    }
  }

  return [run, busy];
}
