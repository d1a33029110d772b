// Throwaway PostgreSQL clusters and databases on loopback, for tests, benchmarks and CI.
import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './ports';

const DEBIAN = '/usr/lib/postgresql';

/** When set, tests run on this cluster, and those that need PostgreSQL run too. */
export const clusterUrl = process.env.TEST_DATABASE_URL || undefined;

/** Undefined where PostgreSQL is not installed. */
export const postgresBin = [
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : []),
  ...(process.env.PATH ?? '').split(delimiter),
].find((folder) => existsSync(join(folder, 'initdb')));

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  return { uid, gid };
}

export async function startCluster() {
  if (!postgresBin) throw new Error('PostgreSQL is not installed: initdb was not found.');
  const folder = mkdtempSync(join(tmpdir(), 'carryover-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(postgresBin, program), ['-D', folder, ...args], { cwd: folder, ...owner });
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300`;
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', '-w', '-m', mode, 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

/** An empty database on the cluster at this address. */
export async function createDatabase(address: string) {
  const name = `carryover_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(address);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create database ${name}`);
  const url = Object.assign(new URL(address), { pathname: name }).href;
  return { url, drop: () => run(`drop database ${name} with (force)`) };
}
