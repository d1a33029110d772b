// Chooses the database that the settings name.
import { type Config, readConfig } from '../config';
import { createLog, type Log } from '../log';
import type { Database, Db } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = async (config: Config, log: Log): Promise<Database> =>
  config.databaseUrl
    ? openPostgres(config.databaseUrl, config.databasePoolSize, log)
    : openEmbedded(config.dataDir);

/** For a command that does one job on the database and ends. */
export async function withDatabase<Result>(job: (db: Db) => Promise<Result>): Promise<Result> {
  const config = readConfig(process.env);
  const database = await openDatabase(config, createLog(config.logLevel));
  return job(database.db).finally(() => database.close());
}
