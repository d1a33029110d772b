// Column types that several tables share.
import { bigint, type PgBigInt53BuilderInitial } from 'drizzle-orm/pg-core';

/** A time as the app counts it: milliseconds since 1970. */
export const epochMs = (): PgBigInt53BuilderInitial<''> => bigint({ mode: 'number' });
