// Keeps a sample of this release's database in samples/, which every later release must open.
// Run it once for each release: npx tsx backend/test/makeSample.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeBackup } from '../src/db/backup';
import { openInMemory } from '../src/db/embedded';
import { startServer } from '../src/start';
import { bodyOf, signUp } from './client';
import { change, createRound, joinAsGuest, liveRound, score, submit } from './rounds';
import { diskFormat, migrationHashes, SAMPLES } from './storedFormat';

const { version } = JSON.parse(readFileSync(join(import.meta.dirname, '../../package.json'), 'utf8'));
const server = await startServer({ PORT: '0', HOST: '127.0.0.1' }, { database: await openInMemory() });
const url = `http://127.0.0.1:${server.port}`;
const [ana, ben] = [await signUp(url, 'Ana'), await signUp(url, 'Ben')];
const foursome = [ana, ben, { name: 'Sam', phone: '+14155550132' }, 'Gus'];
const hole = (number: number, ...strokes: number[]) =>
  ['Ana', 'Ben', 'Sam', 'Gus'].map((id, seat) => score(id, number, strokes[seat]));

const finished = await liveRound(ana, foursome);
await submit(ana, finished.id, ...hole(1, 4, 4, 5, 5), ...hole(2, 3, 4, 4, 4));
bodyOf(await ana.post(`/rounds/${finished.id}/finish`));

const live = await liveRound(ana, foursome);
const guest = await joinAsGuest(url, { code: live.joinCode, playerId: 'Gus' });
const sides = { playerIds: ['Ana', 'Ben'], sides: [['Ana'], ['Ben']], stake: 100, net: false };
await submit(
  ana,
  live.id,
  ...['nassau', 'cube'].map((type) => change({ type: 'game.put', game: { id: type, type, ...sides } })),
  change({ type: 'cube.call', gameId: 'cube', hole: 1, place: 0, action: 'double', byPlayer: 'Ben' }),
  change({ type: 'cube.call', gameId: 'cube', hole: 1, place: 1, action: 'accept', byPlayer: 'Ana' }),
  change({ type: 'press.add', gameId: 'nassau', startHole: 2, initiatedBy: 'Ana' }),
);
// These come after the round's snapshot, so they are stored as events only.
const sent = hole(1, 5, 3, 4, 4);
const answers = await submit(guest, live.id, ...sent);
const lobby = await createRound(ben, [ben, ana]);

await writeBackup(server.services.db, join(SAMPLES, `${version}.backup`));
const notes = {
  migrations: migrationHashes(),
  diskFormat: await diskFormat(server.services.db),
  signIn: { email: ana.email, password: ana.password },
  guestToken: guest.token,
  rounds: { finished: finished.id, live: live.id, lobbyCode: lobby.joinCode },
  sent,
  answers,
};
writeFileSync(join(SAMPLES, `${version}.json`), `${JSON.stringify(notes, null, 2)}\n`);
await server.close();
