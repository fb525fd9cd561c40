import { bodyOf } from '../../dev/testing/caller';
import { server } from './server';

const TrueDate = Date;
let aheadMs = 0;

// Jest's fake timers would stop the clock, and the network's timers with it.
globalThis.Date = class extends TrueDate {
  constructor(...parts) {
    super(...(parts.length > 0 ? parts : [Date.now()]));
  }

  static now() {
    return TrueDate.now() + aheadMs;
  }
};

export function setPhoneClock(instant) {
  aheadMs = new TrueDate(instant).getTime() - TrueDate.now();
}

/** Sets the phone's clock and the server's. Both run on from there. */
export async function setNow(instant) {
  await bodyOf(server.put('/dev/clock', { now: new Date(instant) }));
  setPhoneClock(instant);
}
