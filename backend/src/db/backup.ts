// Backups that either database can write and either can read: gzipped lines of JSON, a header and then rows.
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { OperatorError } from '../errors';
import type { Db } from './database';
import { migrate, schemaVersion } from './migrate';

/** These describe the running servers, not anyone's golf. */
const LEFT_OUT = ['schema_versions', 'rate_limits', 'servers', 'presence'];

const headerSchema = z.object({ carryoverBackup: z.literal(1), schemaVersion: z.int().min(1) });

async function dataTables(tx: Db): Promise<string[]> {
  const { rows } = await tx.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = current_schema() order by 1`,
  );
  return rows.map(({ name }) => name).filter((name) => !LEFT_OUT.includes(name));
}

async function* backupLines(tx: Db): AsyncGenerator<string> {
  const tables = await dataTables(tx);
  if (tables.length === 0) throw new OperatorError('This database holds nothing to back up.');
  yield `${JSON.stringify({ carryoverBackup: 1, schemaVersion: await schemaVersion(tx) })}\n`;
  for (const table of tables) {
    await tx.execute(
      sql`declare backup cursor for select to_json(item) as row from ${sql.identifier(table)} as item`,
    );
    for (;;) {
      const { rows } = await tx.execute<{ row: object }>(sql`fetch 200 from backup`);
      if (rows.length === 0) break;
      yield `${JSON.stringify({ table, rows: rows.map(({ row }) => row) })}\n`;
    }
    await tx.execute(sql`close backup`);
  }
}

/** One moment of the database, even while servers write to it. The file appears only once it is whole. */
export async function writeBackup(db: Db, file: string): Promise<void> {
  const unfinished = `${file}.unfinished`;
  try {
    await db.transaction(
      async (tx) => {
        await tx.execute(sql`set local idle_in_transaction_session_timeout = 0`);
        await pipeline(
          backupLines(tx),
          createGzip(),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        );
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

async function* readLines(file: string): AsyncGenerator<unknown> {
  try {
    const input = createGunzip();
    createReadStream(file)
      .on('error', (error) => input.destroy(error))
      .pipe(input);
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (error) {
    throw new OperatorError(`Cannot read ${file} as a Carryover backup: ${(error as Error).message}`);
  }
}

/** Rows come in any order, so references are checked once they are all in. */
async function withoutForeignKeys(tx: Db, load: () => Promise<void>): Promise<void> {
  const { rows } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  for (const { drop } of rows) await tx.execute(sql.raw(drop));
  await load();
  for (const { add } of rows) await tx.execute(sql.raw(add));
}

async function isEmptyAt(tx: Db, version: number): Promise<boolean> {
  for (const table of await dataTables(tx)) {
    const { rows } = await tx.execute(sql`select 1 from ${sql.identifier(table)} limit 1`);
    if (rows.length > 0) return false;
  }
  return (await schemaVersion(tx)) === version;
}

/** All or nothing, and never over existing data. A backup from an earlier release is migrated. */
export async function restoreBackup(db: Db, file: string): Promise<void> {
  const lines = readLines(file);
  const { data: header } = headerSchema.safeParse((await lines.next()).value);
  if (!header) throw new OperatorError(`${file} is not a Carryover backup.`);
  await db.transaction(async (tx) => {
    await migrate(tx, header.schemaVersion);
    if (!(await isEmptyAt(tx, header.schemaVersion)))
      throw new OperatorError(
        'This database is already in use. Restore into a new DATA_DIR or a new database.',
      );
    await withoutForeignKeys(tx, async () => {
      for await (const line of lines) {
        const { table, rows } = line as { table: string; rows: object[] };
        const name = sql.identifier(table);
        await tx.execute(
          sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${JSON.stringify(rows)}::text::json)`,
        );
      }
    });
    await migrate(tx);
  });
}
