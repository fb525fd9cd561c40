import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 2;
const LARGE_FROM = 1.3;

/** How many times its usual size the phone draws text. Smaller text counts as 1. */
export function useTextScale() {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
}

/** True once text is too large for what usually shares a line. */
export function useLargeText() {
  return useTextScale() >= LARGE_FROM;
}
