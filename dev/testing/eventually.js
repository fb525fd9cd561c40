import { setTimeout as pause } from 'node:timers/promises';

const POLL_MS = 50;

/** Waits on another process: asks until `find` gives something, and gives that. */
export async function eventually(find, giveUpAfterMs = 120_000) {
  const deadline = AbortSignal.timeout(giveUpAfterMs);
  while (!deadline.aborted) {
    const found = await find();
    if (found) {
      return found;
    }
    await pause(POLL_MS);
  }
  throw new Error(`This never came true: ${find}`);
}
