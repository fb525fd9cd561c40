import { MINUTE_MS } from './dates.js';

export function endOf(start, durationMin) {
  return new Date(new Date(start).getTime() + durationMin * MINUTE_MS);
}

export function minutesLong({ start, end }) {
  return (new Date(end) - new Date(start)) / MINUTE_MS;
}

/** A `booked` visit keeps its length until it is given another service. */
export function minutesFor(service, booked) {
  return booked && booked.serviceId === service.id
    ? minutesLong(booked)
    : service.durationMin;
}

/** Visits that only touch do not overlap. */
export function overlaps(a, b) {
  return (
    new Date(a.start) < new Date(b.end) && new Date(b.start) < new Date(a.end)
  );
}

/** As in '10:00–10:50'. */
export function timeRangeOf(time, { start, end }) {
  return `${time.timeOf(start)}–${time.timeOf(end)}`;
}

/** 'America/St_Johns' gives 'St Johns'. */
export function cityOf(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}
