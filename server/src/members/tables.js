import { ROLES } from '@chicory/domain/permissions';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import { primaryId, version } from '../database/columns.js';
import { practiceId } from '../practices/tables.js';

export const memberRole = pgEnum('member_role', ROLES);

export const members = pgTable(
  'members',
  {
    id: primaryId(),
    practiceId: practiceId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: memberRole().notNull(),
    scribeEnabled: boolean().notNull().default(false),
    seesAllClients: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    title: text(),
    registrationNumber: text(),
    version: version(),
  },
  table => [
    uniqueIndex('members_by_user').on(table.userId, table.practiceId),
    index('members_by_practice').on(table.practiceId),
  ],
);
