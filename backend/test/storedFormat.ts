// What an operator's existing database depends on, beyond its rows.
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Db } from '../src/db/database';

export const SAMPLES = join(import.meta.dirname, 'samples');

export const migrationHashes = () =>
  readMigrationFiles({ migrationsFolder: join(import.meta.dirname, '../migrations') }).map(
    ({ hash }) => hash,
  );

/** PostgreSQL opens a folder only if both of these match its own. */
export const diskFormat = async (db: Db) =>
  (await db.execute(sql`select pg_control_version, catalog_version_no from pg_control_system()`)).rows[0];
