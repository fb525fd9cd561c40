import useNow from '../../hooks/useNow';
import usePracticeTime from '../../hooks/usePracticeTime';
import useSession from '../../hooks/useSession';
import { nextStepOf } from './nextStep';

export default function useNextStep(appointment) {
  const { member } = useSession();
  const now = useNow();
  const time = usePracticeTime();
  return appointment && nextStepOf(appointment, { member, now, time });
}
