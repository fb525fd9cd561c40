import { daysBetween } from '@chicory/domain/dates';
import { isPhoto } from '@chicory/domain/media';

const KILOBYTE = 1024;

export function describeSize(bytes) {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${(kilobytes / KILOBYTE).toFixed(1)} MB`;
}

export function nameOf({ mime, name }) {
  return isPhoto(mime) ? 'Photo' : name || 'Document';
}

/** A message in one line. */
export function summarize({ body, attachments }) {
  if (body.trim()) {
    return body.trim().replace(/\s+/g, ' ');
  }
  return attachments.length > 1
    ? `${attachments.length} attachments`
    : attachments.map(nameOf).join('');
}

/** Who wrote for the practice: "You", a colleague, or null if the client did. */
export function authorOf(message, member) {
  return message.memberId === member.id ? 'You' : message.memberName;
}

export function describeDay(instant, time, today) {
  const daysAgo = daysBetween(time.dateOf(instant), today);
  if (daysAgo < 2) {
    return daysAgo === 1 ? 'Yesterday' : 'Today';
  }
  if (daysAgo < 7) {
    return time.format(instant, 'dddd');
  }
  const isThisYear = today.startsWith(time.format(instant, 'YYYY'));
  return time.format(instant, isThisYear ? 'MMM D' : 'MMM D, YYYY');
}
