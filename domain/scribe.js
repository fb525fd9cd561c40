export const MAX_RECORDING_SEC = { session: 90 * 60, summary: 5 * 60 };

/** When the user is told that the limit is near. */
export const RECORDING_WARNING_SEC = { session: 85 * 60, summary: 4.5 * 60 };

export const RECORDING_BITS_PER_SEC = 64_000;

/** Each pause or interruption starts a new file. */
export const MAX_RECORDING_FILES = 200;

/** A microphone that gives no signal for this long has been muted or taken. */
export const DEAD_MICROPHONE_SEC = 5;
