const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// Connection exceptions, insufficient resources, and shutdowns.
const OUTAGE_STATES = /^(08|53|57P)/;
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
