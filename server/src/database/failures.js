const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// Lost connections, deadlocks, lack of resources, shutdowns and timeouts.
const OUTAGE_STATES = /^(08|40P01|53|57|25P03)/;
// pg gives these failures no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Drizzle wraps the driver's error. */
const driverError = error => error.cause ?? error;

export function isOutage(error) {
  const { code, message } = driverError(error);
  return (
    NETWORK_CODES.includes(code) ||
    OUTAGE_STATES.test(code) ||
    OUTAGE_MESSAGES.test(message)
  );
}

/** A value that its column cannot hold. */
export const isBadValue = error => /^22/.test(driverError(error).code);

export const isStillReferenced = error => driverError(error).code === '23503';

/** A new row under an id that is in use. */
export function isTakenId(error) {
  const { code, constraint } = driverError(error);
  return code === '23505' && constraint.endsWith('_pkey');
}
