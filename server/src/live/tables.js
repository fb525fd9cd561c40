import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

const bytes = customType({ dataType: () => 'bytea' });

/** Where socket.io's adapter passes events that are too long for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
});
