import { MAX_RECORDING_FILES, MAX_RECORDING_SEC } from '@chicory/domain/scribe';

/** The phone stops at the limit by a clock of its own, a little off from ours. */
const LIMIT_SLACK_SEC = 2;

export const audioKeysOf = recording => recording.parts.map(part => part.key);

/** The length of a recording's finished parts. */
export function savedSeconds({ kind, parts }) {
  const total = parts.reduce((sum, part) => sum + part.durationSec, 0);
  return Math.min(total, MAX_RECORDING_SEC[kind]);
}

export function secondsLeft(recording) {
  return MAX_RECORDING_SEC[recording.kind] - savedSeconds(recording);
}

export function isFull(recording) {
  return (
    secondsLeft(recording) < LIMIT_SLACK_SEC ||
    recording.parts.length >= MAX_RECORDING_FILES
  );
}
