// Rate-limit counters, in the shape and column order that rate-limiter-flexible expects.
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns';

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: epochMs(),
});
