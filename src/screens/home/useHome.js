import { useEffect, useRef } from 'react';
import useToday from '../../hooks/useToday';
import { useGetHomeQuery } from '../../store/homeApi';

/** Home's one query, asked again when the practice's day turns. */
export default function useHome() {
  const home = useGetHomeQuery();
  const today = useToday();
  const shownDay = useRef(today);
  const { refetch } = home;

  useEffect(() => {
    if (shownDay.current !== today) {
      shownDay.current = today;
      refetch();
    }
  }, [today, refetch]);

  return home;
}
