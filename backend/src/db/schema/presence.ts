// Which phones are connected to which server, for when several share the database.
import { index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

export const servers = pgTable('servers', {
  id: text().primaryKey(),
  /** On the database's clock, the one that all servers share. */
  seenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const presence = pgTable(
  'presence',
  {
    roundId: text().notNull(),
    serverId: text()
      .notNull()
      .references(() => servers.id, { onDelete: 'cascade' }),
    actorIds: text().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.serverId] }), index().on(table.serverId)],
);
