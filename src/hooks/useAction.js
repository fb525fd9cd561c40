import { useRef, useState } from 'react';
import toast from '../utils/toast';
import useServices from './useServices';

/**
 * Wraps a control's handler. While a promise that it returned is pending, the
 * control is busy and further taps do nothing. A rejection is shown.
 */
export default function useAction(handler) {
  const { crashes } = useServices();
  const [busy, setBusy] = useState(false);
  // State alone would let through a second tap that lands before the render.
  const isPending = useRef(false);

  async function run(...args) {
    if (isPending.current) {
      return;
    }
    const outcome = handler?.(...args);
    if (!outcome?.then) {
      return;
    }
    isPending.current = true;
    setBusy(true);
    try {
      await outcome;
    } catch (error) {
      toast.failure(error);
      if (!error.kind) {
        crashes.report('action_failed', error);
      }
    } finally {
      isPending.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
