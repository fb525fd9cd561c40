import { seesAllClients } from '@chicory/domain/permissions';
import api from './api';

/** A burst of changes, such as a series of bookings, reloads each screen once. */
const GATHER_MS = 150;

/** What each kind of change puts out of date. */
const TAGS_BY_KIND = {
  appointment: ['Appointment', 'Home', 'Activity'],
  availability: ['Availability'],
  client: ['Client', 'Appointment', 'Home'],
  holiday: ['Holiday'],
  intakeForm: ['IntakeForm', 'Activity'],
  invoice: ['Invoice', 'Home', 'Activity'],
  location: ['Location'],
  member: ['Member'],
  message: ['Message', 'Home', 'Activity'],
  note: ['Note', 'Home'],
  noteTemplate: ['NoteTemplate'],
  scribeJob: ['ScribeJob'],
  service: ['Service'],
  task: ['Task', 'Home'],
  taxRate: ['TaxRate'],
  videoRoom: ['VideoRoom', 'Home'],
};

function tagsOf({ kind }, member) {
  const tags = TAGS_BY_KIND[kind] ?? [];
  // A practitioner's visits decide who their clients are.
  return kind === 'appointment' && !seesAllClients(member)
    ? [...tags, 'Client']
    : tags;
}

/** Reloads what the socket says has changed. Returns what stops that. */
export default function startLiveUpdates(store, { session, socket, sync }) {
  const staleTags = new Set();
  let timer = null;
  let mayHaveMissedChanges = false;

  function reload() {
    store.dispatch(api.util.invalidateTags([...staleTags]));
    staleTags.clear();
    timer = null;
  }

  function markStale(tags) {
    tags.forEach(tag => staleTags.add(tag));
    timer ??= setTimeout(reload, GATHER_MS);
  }

  const noteGap = () => {
    mayHaveMissedChanges = true;
  };

  const stops = [
    socket.on('change', change => {
      sync.followChange(change);
      markStale(tagsOf(change, session.state.get().member));
    }),
    socket.on('disconnect', noteGap),
    socket.on('connect_error', noteGap),
    socket.on('connect', () => {
      if (mayHaveMissedChanges) {
        markStale(Object.values(TAGS_BY_KIND).flat());
      }
    }),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach(stop => stop());
}
