// Chooses the database that the settings name.
import type { Config } from '../config';
import type { Log } from '../log';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = async (config: Config, log: Log): Promise<Database> =>
  config.databaseUrl
    ? openPostgres(config.databaseUrl, config.databasePoolSize, log)
    : openEmbedded(config.dataDir);
