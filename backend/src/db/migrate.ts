// Brings a database up to this release's schema. One transaction under a lock, so servers may start together.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../errors';
import type { Db } from './database';

const MIGRATION_LOCK = 7_246_001;

const besideBundle = join(import.meta.dirname, '../migrations');
const migrationsFolder = existsSync(besideBundle)
  ? besideBundle
  : join(import.meta.dirname, '../../migrations');

export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await db.execute<{ version: number }>(
    sql`select coalesce(max(version), 0) as version from schema_versions`,
  );
  return rows[0].version;
}

/** Restoring an old backup stops at `upTo`, the version that it was made with. */
export async function migrate(db: Db, upTo?: number): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder });
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`create table if not exists schema_versions (version integer primary key)`);
    const current = await schemaVersion(tx);
    if (Math.max(current, upTo ?? 0) > migrations.length)
      throw new OperatorError('This data was written by a newer release of Carryover. Upgrade the server.');
    for (let version = current + 1; version <= (upTo ?? migrations.length); version++) {
      for (const statement of migrations[version - 1].sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`insert into schema_versions values (${version})`);
    }
  });
}
