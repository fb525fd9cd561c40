import { useCallback, useRef, useState } from 'react';
import toast from '../utils/toast';
import useConfirm from './useConfirm';
import useServices from './useServices';

/**
 * `run(action, options)` makes one change and answers `{ok, data, error}`. The
 * action returns a mutation call or a promise. Options: `confirm` (the reason
 * on an unlock prompt to pass first), `success` (a toast), and `handles` (picks
 * the failures that the caller shows itself).
 */
export default function useWrite() {
  const { crashes } = useServices();
  const askToConfirm = useConfirm();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  const run = useCallback(
    async (action, { confirm, success, handles } = {}) => {
      if (isRunning.current) {
        return { ok: false };
      }
      isRunning.current = true;
      setBusy(true);
      try {
        if (confirm && !(await askToConfirm(confirm))) {
          return { ok: false };
        }
        const call = action();
        const data = await (call?.unwrap ? call.unwrap() : call);
        if (success) {
          toast.success(success);
        }
        return { ok: true, data };
      } catch (error) {
        if (!error.kind) {
          crashes.report('write_failed', error);
        }
        if (!handles?.(error)) {
          toast.failure(error);
        }
        return { ok: false, error };
      } finally {
        isRunning.current = false;
        setBusy(false);
      }
    },
    [askToConfirm, crashes],
  );

  return { run, busy };
}
