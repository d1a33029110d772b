// A PostgreSQL server, which several of our servers may share.
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../log';
import type { Database, Db } from './database';

export const connectionOptions = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  application_name: 'carryover',
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // A server that hangs while holding a round's lock must not hold it for ever.
  idle_in_transaction_session_timeout: 30_000,
});

/** A round's changes queue behind these statements, so a connection that has silently died must not be waited for. */
const GIVE_UP = { query_timeout: 10_000 };

export function openPostgres(url: string, poolSize: number, log: Log): Database {
  const pool = new pg.Pool({ ...connectionOptions(url), max: poolSize });
  // Unheard, either error would end the process. The pool replaces the connection by itself.
  pool.on('connect', (client) => client.on('error', (err) => log.debug({ err }, 'A connection broke')));
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));

  const db: Db = drizzle({ client: pool, casing: 'snake_case' });
  // drizzle keeps the connection if BEGIN fails, so each outage would shrink the pool for good.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    const connection: Db = drizzle({ client, casing: 'snake_case' });
    return connection.transaction(work, options).finally(() => client.release());
  };
  return {
    db,
    query: (statement) => pool.query<never>({ ...statement, ...GIVE_UP }),
    close: () => pool.end(),
  };
}
