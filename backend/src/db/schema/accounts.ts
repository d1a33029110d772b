// People and their sessions.
import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns';

export const users = pgTable('users', {
  id: text().primaryKey(),
  name: text().notNull(),
  phone: text(),
  phoneHash: text(),
  email: text().unique(),
  passwordHash: text(),
  homeClub: text().notNull().default(''),
  handicap: doublePrecision(),
  status: text({ enum: ['placeholder', 'claimed'] }).notNull(),
  createdBy: text(),
  pushToken: text(),
  createdAt: epochMs().notNull(),
});

/** A user's session has `userId`. A guest's has `guestId` and the one round that it opens. */
export const sessions = pgTable(
  'sessions',
  {
    /** The token's hash. The token itself is never stored. */
    id: text().primaryKey(),
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    guestId: text(),
    roundId: text(),
    createdAt: epochMs().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.roundId)],
);
