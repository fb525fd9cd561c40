const twoDigits = number => String(number).padStart(2, '0');

/** Seconds as a timer shows them: 4:05, or 1:04:05 past the hour. */
export default function formatDuration(totalSeconds) {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const seconds = twoDigits(whole % 60);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
