import { useCallback } from 'react';
import toast from '../utils/toast';
import useServices from './useServices';

/** The unlock prompt that stands before every guarded action. */
export default function useConfirm() {
  const { lock } = useServices();

  return useCallback(
    async reason => {
      const isConfirmed = await lock.confirm(reason);
      if (!isConfirmed) {
        toast.error('Not confirmed, so nothing was changed.');
      }
      return isConfirmed;
    },
    [lock],
  );
}
