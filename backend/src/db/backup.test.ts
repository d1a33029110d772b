import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../../test/process';
import { joinAsGuest, liveRound, readRound, score, submit } from '../../test/rounds';
import { newDatabase, startTestServer } from '../../test/server';
import { restoreBackup, writeBackup } from './backup';

const folder = mkdtempSync(join(tmpdir(), 'carryover-backup-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function serverWith(env = {}) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

// With TEST_DATABASE_URL this moves an embedded database to PostgreSQL.
test(
  'the commands carry accounts, sessions, rounds and answers to a new database',
  { timeout: 400_000 },
  async () => {
    const file = join(folder, 'moved.backup');
    const source = { DATA_DIR: join(folder, 'source'), DATABASE_URL: undefined };
    const old = await startTestServer({ env: source });
    const ana = await old.signUp('José "李"');
    const ended = await liveRound(ana, [ana, { name: 'Sam', phone: '+14155550132' }]);
    await submit(ana, ended.id, score(ana.name, 1, 3), score('Sam', 1, 4));
    await ana.post(`/rounds/${ended.id}/finish`);
    const live = await liveRound(ana, [ana, 'Cy']);
    const guest = await joinAsGuest(old.url, { code: live.joinCode, playerId: 'Cy' });
    const sent = score('Cy', 1, 5);
    const seenOn = async (server) => ({
      answer: await submit(server.as(guest.token), live.id, sent),
      rounds: await Promise.all([ended, live].map(({ id }) => readRound(server.as(ana.token), id))),
      lists: await Promise.all(
        ['/rounds', '/stats', '/me'].map(async (path) => (await server.as(ana.token).get(path)).body),
      ),
      signIn: (await server.as().post('/auth/login', { email: ana.email, password: ana.password })).status,
    });
    const before = await seenOn(old);
    await old.close();

    const target = { DATA_DIR: join(folder, 'target'), ...(await newDatabase()) };
    expect(runCommand(source, 'backup', file)).toMatchObject({ status: 0, stderr: '' });
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(runCommand(target, 'restore', file)).toMatchObject({ status: 0, stderr: '' });
    expect(await seenOn(await serverWith(target))).toEqual(before);
  },
);

test('a restore refuses a damaged, foreign or newer file and a database in use, and changes nothing', async () => {
  const [source, target] = [await serverWith(), await serverWith()];
  const ana = await source.signUp('Ana');
  const file = join(folder, 'good.backup');
  await writeBackup(source.services.db, file);
  const restoring = (bytes: Buffer) => {
    writeFileSync(join(folder, 'other.backup'), bytes);
    return restoreBackup(target.services.db, join(folder, 'other.backup'));
  };

  await expect(restoring(readFileSync(file).subarray(0, -4))).rejects.toThrow('Cannot read');
  await expect(restoring(Buffer.from('hello'))).rejects.toThrow('Cannot read');
  await expect(restoreBackup(target.services.db, join(folder, 'missing'))).rejects.toThrow('Cannot read');
  await expect(restoring(gzipSync('{}'))).rejects.toThrow('not a Carryover backup');
  await expect(restoring(gzipSync('{"carryoverBackup":1,"schemaVersion":9999}'))).rejects.toThrow(
    'newer release',
  );
  expect((await target.as(ana.token).get('/me')).status).toBe(401);

  await restoreBackup(target.services.db, file);
  await expect(restoreBackup(target.services.db, file)).rejects.toThrow('already in use');
  expect((await target.as(ana.token).get('/me')).status).toBe(200);
});
