import { PDF_MIME } from '@chicory/domain/media';
import { MARKER } from '../markers.js';

export const BOOKING = {
  id: '{newId}',
  clientId: '{client}',
  memberId: '{practitioner}',
  serviceId: '{service}',
  locationId: '{location}',
  start: '{freeStart}',
  noteToClient: MARKER,
};

export const FREE_TIMES_QUERY =
  'memberId={practitioner}&serviceId={service}&locationId={location}&appointmentId={visit}';

export const CHUNK = `%PDF-1.7 ${MARKER}`;
export const CHUNK_QUERY = `key={newId}&mime=${PDF_MIME}&size=${CHUNK.length}&offset=0`;
