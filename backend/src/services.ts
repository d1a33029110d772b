// The parts that routes share, put together once for each server.
import type { Config } from './config';
import type { Database, Db } from './db/database';
import { migrate } from './db/migrate';
import type { Log } from './log';
import { Limiter } from './middleware/limiter';
import { Bus } from './realtime/bus';

export interface Services {
  config: Config;
  db: Db;
  log: Log;
  /** Epoch ms. Tests put their own clock here. */
  now(): number;
  limiter: Limiter;
  bus: Bus;
  /** Registers something to stop at shutdown. The last registered stops first. */
  onClose(stop: () => unknown): void;
  close(): Promise<void>;
}

export interface ServiceParts {
  config: Config;
  database: Database;
  log: Log;
  now?: () => number;
}

export async function createServices({
  config,
  database,
  log,
  now = Date.now,
}: ServiceParts): Promise<Services> {
  await migrate(database.db);
  const stops: (() => unknown)[] = [() => database.close()];
  return {
    config,
    db: database.db,
    log,
    now,
    limiter: new Limiter(database),
    bus: new Bus(),
    onClose: (stop) => void stops.push(stop),
    async close() {
      for (const stop of stops.splice(0).reverse()) await stop();
    },
  };
}
