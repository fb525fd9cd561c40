import { createPracticeTime } from '@chicory/domain/practiceTime';
import { useMemo } from 'react';
import useSession from './useSession';

export default function usePracticeTime() {
  const { offsets } = useSession().practice;
  return useMemo(() => createPracticeTime(offsets), [offsets]);
}
