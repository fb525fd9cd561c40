import { useState } from 'react';
import useServices from './useServices';

async function countUnsent(services) {
  const counts = await Promise.all(
    Object.values(services).map(service => service.countUnsent?.() ?? 0),
  );
  return counts.reduce((total, count) => total + count, 0);
}

/** `signOut` acts at once, or asks first when unsent work would be lost. */
export default function useSignOut() {
  const services = useServices();
  const [unsentCount, setUnsentCount] = useState(0);
  const [isAsking, setIsAsking] = useState(false);

  const confirm = () => services.session.signOut({ voluntary: true });
  const cancel = () => setIsAsking(false);

  async function signOut() {
    const count = await countUnsent(services);
    setUnsentCount(count);
    if (count > 0) {
      setIsAsking(true);
    } else {
      await confirm();
    }
  }

  return { signOut, unsentCount, isAsking, cancel, confirm };
}
