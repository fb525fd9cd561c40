import toast from '../utils/toast';
import useAction from './useAction';
import useConfirm from './useConfirm';

const NOT_DONE = { ok: false };

/**
 * `useAction` for a guarded change. `run(action, options)` answers `{ok, data}`.
 * The action returns a mutation call or a promise. Options: `confirm` (the
 * reason on an unlock prompt to pass first) and `success` (a toast).
 */
export default function useWrite() {
  const askToConfirm = useConfirm();

  const [write, busy] = useAction(async (action, { confirm, success } = {}) => {
    if (confirm && !(await askToConfirm(confirm))) {
      return NOT_DONE;
    }
    const call = action();
    const data = await (call.unwrap?.() ?? call);
    if (success) {
      toast.success(success);
    }
    return { ok: true, data };
  });

  const run = async (...args) => (await write(...args)) ?? NOT_DONE;
  return { run, busy };
}
