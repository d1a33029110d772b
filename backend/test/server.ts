// A real server on a free loopback port, with an empty database: in memory, or on TEST_DATABASE_URL's cluster.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Environment } from '../src/config';
import { openInMemory } from '../src/db/embedded';
import { createLog } from '../src/log';
import { startServer } from '../src/start';
import { clientFor, signUp } from './client';
import { clusterUrl, createDatabase } from './postgres';

interface Options {
  /** Settings, as in the environment. */
  env?: Environment;
  now?: () => number;
}

export async function startTestServer({ env = {}, now }: Options = {}) {
  const own = clusterUrl && !('DATABASE_URL' in env) ? await createDatabase(clusterUrl) : undefined;
  const dataDir = mkdtempSync(join(tmpdir(), 'carryover-'));
  const settings = { PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, DATABASE_URL: own?.url, ...env };
  const logLines: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const database = settings.DATABASE_URL || env.DATA_DIR ? undefined : await openInMemory();
  const server = await startServer(settings, { database, log, now });
  const url = `http://127.0.0.1:${server.port}`;
  return {
    ...server,
    url,
    dataDir: settings.DATA_DIR,
    logLines,
    /** A client with this token, or with none. */
    as: (token?: string, headers?: Record<string, string>) => clientFor(url, token, headers),
    signUp: (name: string, fields?: Record<string, string>) => signUp(url, name, fields),
    async close() {
      await server.close();
      await own?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The setting for a database that lasts for this test: on TEST_DATABASE_URL's cluster, or else embedded. */
export async function newDatabase() {
  const database = clusterUrl ? await createDatabase(clusterUrl) : undefined;
  if (database) onTestFinished(database.drop);
  return { DATABASE_URL: database?.url };
}
