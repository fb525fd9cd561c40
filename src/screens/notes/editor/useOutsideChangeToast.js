import { useEffect, useRef } from 'react';
import { toast } from '../../../components/common';

export default function useOutsideChangeToast(outsideChanges, status) {
  const before = useRef({ outsideChanges, status });

  useEffect(() => {
    if (outsideChanges !== before.current.outsideChanges) {
      const isFromScribe = status !== before.current.status;
      toast.info(isFromScribe ? 'The AI draft is ready' : 'Updated elsewhere');
    }
    before.current = { outsideChanges, status };
  }, [outsideChanges, status]);
}
