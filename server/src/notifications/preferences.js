import { NOTIFICATION_EVENTS } from '@chicory/domain/notifications';
import { eq, sql } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { prepared } from '../database/prepared.js';
import {
  DEFAULT_CHANNELS,
  notificationPreferences,
  textNumbers,
} from './tables.js';

const rowsOfMember = table => db =>
  db
    .select()
    .from(table)
    .where(eq(table.memberId, sql.placeholder('memberId')));

const selectSaved = prepared(
  'select_preferences',
  rowsOfMember(notificationPreferences),
);
const selectNumber = prepared('select_text_number', rowsOfMember(textNumbers));

export async function getPreferences(db, memberId) {
  const saved = await selectSaved(db, { memberId });
  const [number] = await selectNumber(db, { memberId });
  return {
    phone: number?.phone ?? null,
    events: NOTIFICATION_EVENTS.map(
      event =>
        saved.find(row => row.event === event) ?? {
          event,
          ...DEFAULT_CHANNELS,
        },
    ),
  };
}

export async function setPreference(tx, actor, { event, channel, enabled }) {
  await tx
    .insert(notificationPreferences)
    .values({ memberId: actor.id, event, [channel]: enabled })
    .onConflictDoUpdate({
      target: [notificationPreferences.memberId, notificationPreferences.event],
      set: { [channel]: enabled },
    });
  await audit(tx, actor, 'member.setNotification', actor.id);
}

export async function setTextNumber(tx, actor, { phone }) {
  await tx
    .insert(textNumbers)
    .values({ memberId: actor.id, phone })
    .onConflictDoUpdate({ target: textNumbers.memberId, set: { phone } });
  await audit(tx, actor, 'member.setTextNumber', actor.id);
}
