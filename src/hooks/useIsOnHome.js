import { useRoute } from '@react-navigation/native';

/** Home needs one request, so a part that it shares sends none of its own there. */
export default function useIsOnHome() {
  return useRoute().name === 'Home';
}
