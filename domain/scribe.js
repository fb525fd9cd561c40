export const MAX_RECORDING_SEC = { session: 90 * 60, summary: 5 * 60 };

/** Each pause or interruption starts a new file. */
export const MAX_RECORDING_FILES = 200;
