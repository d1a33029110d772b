import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../src/db/backup';
import { openInMemory } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';
import { createLog } from '../src/log';
import { startServer } from '../src/start';
import { bodyOf, clientFor } from './client';
import { readRound, submit } from './rounds';
import { newDatabase } from './server';
import { diskFormat, migrationHashes, SAMPLES } from './storedFormat';

const releases = readdirSync(SAMPLES).flatMap((name) => /^(.*)\.backup$/.exec(name)?.[1] ?? []);

describe.each(releases)('the database of release %s', (release) => {
  const notes = JSON.parse(readFileSync(join(SAMPLES, `${release}.json`), 'utf8'));

  test('was made by migrations that have not been edited since', () => {
    expect(migrationHashes().slice(0, notes.migrations.length)).toEqual(notes.migrations);
  });

  test('has a folder format that the embedded database still reads', async () => {
    const database = await openInMemory();
    onTestFinished(database.close);
    expect(await diskFormat(database.db)).toEqual(notes.diskFormat);
  });

  test('opens with its accounts and history, and its rounds play on', async () => {
    const settings = await newDatabase();
    const database = settings.DATABASE_URL
      ? openPostgres(settings.DATABASE_URL, 5, createLog('silent'))
      : await openInMemory();
    await restoreBackup(database.db, join(SAMPLES, `${release}.backup`));
    const server = await startServer({ PORT: '0', HOST: '127.0.0.1', ...settings }, { database });
    onTestFinished(server.close);
    const as = (token?: string) => clientFor(`http://127.0.0.1:${server.port}`, token);
    const ana = as(bodyOf(await as().post('/auth/login', notes.signIn)).token);
    const { finished, live, lobbyCode } = notes.rounds;

    expect((await readRound(ana, finished)).settlement.nets).toEqual({
      Ana: 3000,
      Ben: -1000,
      Sam: -1000,
      Gus: -1000,
    });
    expect((await ana.get('/stats')).body).toMatchObject({ roundsPlayed: 1, netCents: 3000 });
    expect((await ana.get('/rounds')).body.open).toMatchObject([{ invited: true }, { id: live }]);
    expect((await as().post('/rounds/join', { code: lobbyCode, guestName: 'Flo' })).status).toBe(200);
    expect(await submit(as(notes.guestToken), live, ...notes.sent)).toEqual(notes.answers);
    // Ben won the one hole played: a $5 skin from each, and from Ana a doubled $1 Cube and two $1 Nassau bets.
    const { settlement } = (await ana.post(`/rounds/${live}/finish`)).body;
    expect(settlement.nets).toEqual({ Ana: -900, Ben: 1900, Sam: -500, Gus: -500 });
  });
});
