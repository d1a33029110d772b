// A round is stored as a snapshot, plus the score events that came after it.
import type { Problem } from '@carryover/core/protocol/problem';
import type { Outcome } from '@carryover/core/round/changes';
import type { RoundEvent } from '@carryover/core/round/events';
import type { Round, RoundStatus } from '@carryover/core/round/round';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns';

export const rounds = pgTable('rounds', {
  id: text().primaryKey(),
  revision: integer().notNull(),
  /** A discarded round keeps its row, so that a late retry of its creation cannot bring it back. */
  status: text().$type<RoundStatus | 'discarded'>().notNull(),
  joinCode: text().unique(),
  /** Current in all but scores. Null once discarded. */
  snapshot: json().$type<Round>(),
  snapshotRevision: integer().notNull(),
});

/** The answer given to each change, so that a repeat gets the same one. */
export const roundChanges = pgTable(
  'round_changes',
  {
    roundId: text().notNull(),
    changeId: text().notNull(),
    status: text().$type<Outcome['status']>().notNull(),
    revision: integer().notNull(),
    error: json().$type<Problem>(),
    /** What phones were told. Erased when the round ends or a name must be forgotten. */
    event: json().$type<RoundEvent>(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.changeId] }),
    index('round_changes_events')
      .on(table.roundId, table.revision)
      .where(sql`event is not null`),
  ],
);

/** Every account and placeholder that a round mentions, former players included. */
export const roundUsers = pgTable(
  'round_users',
  {
    roundId: text()
      .notNull()
      .references(() => rounds.id),
    userId: text().notNull(),
    isMember: boolean().notNull(),
    createdAt: epochMs().notNull(),
    finishedAt: epochMs(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.userId] }),
    index().on(table.userId, table.finishedAt, table.roundId),
    index().on(table.userId, table.createdAt),
  ],
);
