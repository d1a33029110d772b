import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import {
  change,
  createRound,
  joinAsGuest,
  liveRound,
  readRound,
  score,
  setupFor,
  submit,
} from '../../test/rounds';
import { startTestServer } from '../../test/server';
import { roundChanges } from '../db/schema/rounds';
import { CHANGES_BY_PLAYER } from './limits';
import { loadRound } from './storage';

const server = await startTestServer();
afterAll(server.close);
const ana = await server.signUp('Ana');
const ben = await server.signUp('Ben');
const DAY = 86_400_000;

const statuses = (results) => results.map(({ status }) => status);
const foursome = () => liveRound(ana, [ana, ben, 'Cy', 'Dee']);

describe('creating a round', () => {
  test('gives a join code, and a retry with the same id gives the same round', async () => {
    const id = randomUUID();
    const [first, retry] = await Promise.all([1, 2].map(() => createRound(ana, [ana, 'Cy'], { id })));
    expect(first).toMatchObject({ id, status: 'setup', joinCode: expect.stringMatching(/^[0-9A-Z]{6}$/) });
    expect(retry).toEqual(first);
    expect((await ben.post('/rounds', { ...setupFor([ben]), id })).status).toBe(403);
  });

  test('links seats from its own records, and keeps no phone number', async () => {
    const round = await createRound(ana, [
      { name: 'Benny', phone: ben.phone },
      { name: 'Sam', phone: '(415) 555-0132' },
      { name: 'Impostor', kind: 'account' },
    ]);
    expect(round.players).toMatchObject([
      { name: 'Ben', kind: 'account', userId: ben.id, holderId: null },
      { name: 'Sam', kind: 'placeholder' },
      { name: 'Impostor', kind: 'guest', userId: null },
    ]);
    const stored = await server.services.db.select().from(roundChanges);
    expect(JSON.stringify([round, stored])).not.toMatch(/555-?0132/);
  });

  test.each([
    ['players.1.phone', [ana, { name: 'Sam', phone: '12' }]],
    ['players.1.userId', [ana, { name: 'Sam', userId: randomUUID() }]],
    ['players.1.phone', [ben, { name: 'Ben again', phone: ben.phone }]],
    ['players.1.handicap', [ana, { name: 'Sam', handicap: 55 }]],
  ])('names a bad %s', async (field, entrants) => {
    const reply = await ana.post('/rounds', setupFor(entrants));
    expect(reply).toMatchObject({ status: 400, body: { error: { field } } });
  });

  test('a round made with no signal arrives whole, even with a number that cannot be used', async () => {
    const roundId = randomUUID();
    const setup = setupFor([ana, { name: 'Sam', phone: '12' }]);
    const queue = [
      change({ type: 'round.create', roundId, setup }),
      change({ type: 'round.start' }),
      score('Sam', 1, 5),
    ];
    const results = await submit(ana, roundId, ...queue);
    expect(statuses(results)).toEqual(['applied', 'applied', 'applied']);
    expect(await submit(ana, roundId, ...queue)).toEqual(results);
    const round = await readRound(ana, roundId);
    expect([round.joinCode.length, round.players[1].kind, round.scores.Sam[0]]).toEqual([6, 'guest', 5]);
  });

  test('a discarded round is gone, and a late retry of its creation does not bring it back', async () => {
    const { id, joinCode } = await createRound(ana, [ana, ben]);
    expect((await ana.delete(`/rounds/${id}`)).status).toBe(200);
    expect((await ben.get(`/rounds/${id}`)).status).toBe(404);
    expect((await ben.get(`/codes/${joinCode}`)).status).toBe(404);
    expect((await ana.post('/rounds', { ...setupFor([ana]), id })).status).toBe(404);
  });
});

describe('a change', () => {
  test('sent again gets the answer that it got before, and is not applied again', async () => {
    const { id } = await foursome();
    const batch = [score('Cy', 1, 5), score('Cy', 1, 9, { editedAt: 1 }), score('Cy', 2, 16)];
    const first = await submit(ana, id, ...batch);
    expect(statuses(first)).toEqual(['applied', 'superseded', 'refused']);
    await submit(ben, id, score('Cy', 1, 4, { baseChangeId: batch[0].changeId }));
    expect(await submit(ana, id, ...batch, batch[0])).toEqual([...first, first[0]]);
    expect((await readRound(ana, id)).scores.Cy[0]).toBe(4);
  });

  test('stays refused when what refused it has since changed', async () => {
    const { id } = await createRound(ana, [ana, 'Cy']);
    const early = score('Cy', 1, 5);
    const refusal = await submit(ana, id, early);
    await ana.post(`/rounds/${id}/start`);
    expect(await submit(ana, id, early)).toEqual(refusal);
    expect(refusal[0].error.key).toBe('round.notStarted');
  });

  test('has an id of its own in each round', async () => {
    const shared = score('Cy', 1, 5);
    for (const { id } of [await foursome(), await foursome()]) {
      await submit(ana, id, shared);
      expect((await readRound(ana, id)).scores.Cy[0]).toBe(5);
    }
  });

  test('that is malformed is refused alone', async () => {
    const { id } = await foursome();
    const malformed = [
      null,
      change({ type: 'round.finish' }),
      change({ type: 'player.edit', playerId: 'Cy\0' }),
    ];
    const results = await submit(ana, id, score('Cy', 1, 5), ...malformed, score('Cy', 2, 5));
    expect(statuses(results)).toEqual(['applied', 'refused', 'refused', 'refused', 'applied']);
    expect(results[2].changeId).toBe(malformed[1].changeId);
  });

  test.each([0, DAY, -DAY])(
    'wins by when it was typed, on a phone whose clock is off by %i ms',
    async (skew) => {
      const { id } = await foursome();
      const send = (hole: number, age: number) =>
        ana.put(`/rounds/${id}/scores`, {
          sentAt: Date.now() + skew,
          scores: [score('Cy', hole, 5, { editedAt: Date.now() + skew - age })],
        });
      const minuteAgo = { editedAt: Date.now() - 60_000 };
      await submit(ben, id, score('Cy', 1, 4, minuteAgo), score('Cy', 2, 4, minuteAgo));
      expect(statuses((await send(1, 120_000)).body.results)).toEqual(['superseded']);
      expect(statuses((await send(2, 1000)).body.results)).toEqual(['applied']);
    },
  );

  test('dated in the future counts as typed now', async () => {
    const { id } = await foursome();
    await submit(ana, id, score('Cy', 1, 5, { editedAt: Date.now() + DAY }));
    expect((await readRound(ana, id)).stamps.Cy[0].editedAt).toBeLessThanOrEqual(Date.now());
  });

  test('by a removed player is refused, but they still learn what had counted', async () => {
    const { id, joinCode } = await liveRound(ana, [ana, 'Cy']);
    const guest = await joinAsGuest(server.url, { code: joinCode, guestName: 'Gus' });
    const counted = score('Cy', 1, 5);
    await submit(guest, id, counted);
    await submit(ana, id, change({ type: 'player.remove', playerId: guest.playerId }));
    expect(statuses(await submit(guest, id, counted, score('Cy', 2, 5)))).toEqual(['applied', 'refused']);
    expect((await guest.put(`/rounds/${id}/scores`, { scores: [score('Cy', 3, 5)] })).status).toBe(403);
  });
});

test('scores sent at once each get a revision, and storage gives back the round that was served', async () => {
  const { id, revision } = await foursome();
  const scores = Array.from({ length: 300 }, (_, n) =>
    score(['Ana', 'Ben', 'Cy'][n % 3], 1 + (n % 17), 1 + (n % 9)),
  );
  const results = (await Promise.all(scores.map((sent) => submit(ana, id, sent)))).flat();
  const revisions = results.filter(({ status }) => status === 'applied').map((result) => result.revision);
  expect(revisions.sort((a, b) => a - b)).toEqual(revisions.map((_, index) => revision + 1 + index));
  expect((await loadRound(server.services.db, id, undefined)).round).toEqual(await readRound(ana, id));
});

test('a deleted account leaves its name in no stored event or refusal', async () => {
  const zelda = await server.signUp('Zelda');
  const { id } = await liveRound(ana, [ana, { name: 'Z', userId: zelda.id }, 'Cy']);
  await zelda.post(`/rounds/${id}/open`);
  await submit(ana, id, score('Z', 1, 4), change({ type: 'player.remove', playerId: 'Z' }));
  const stored = async () => JSON.stringify(await server.services.db.select().from(roundChanges));
  expect(await stored()).toContain('Zelda has scores');
  await zelda.delete('/me');
  expect(await stored()).not.toContain('Zelda');
});

test('a player who floods a round is told to wait, and others are not', async () => {
  const { id } = await foursome();
  await server.services.limiter.spend(CHANGES_BY_PLAYER, `${ben.id} ${id}`, CHANGES_BY_PLAYER.points);
  const status = async (user) =>
    (await user.put(`/rounds/${id}/scores`, { scores: [score('Cy', 1, 4)] })).status;
  expect([await status(ben), await status(ana)]).toEqual([429, 200]);
});

describe('ending a round', () => {
  test('asks again if the round moved, then locks it, and a retry gives the same settlement', async () => {
    const { id, revision } = await foursome();
    await submit(ben, id, score('Ana', 1, 3), score('Ben', 1, 4), score('Cy', 1, 4), score('Dee', 1, 4));
    const stale = await ana.post(`/rounds/${id}/finish`, { revision });
    expect(stale).toMatchObject({ status: 409, body: { error: { key: 'round.moved' } } });

    const finished = await ana.post(`/rounds/${id}/finish`, { revision: revision + 4 });
    expect(finished.body.settlement.nets).toEqual({ Ana: 1500, Ben: -500, Cy: -500, Dee: -500 });
    expect((await ana.post(`/rounds/${id}/finish`, { revision: revision + 4 })).body).toEqual(finished.body);
    expect(await submit(ben, id, score('Ben', 1, 2))).toMatchObject([{ error: { key: 'round.finished' } }]);
    expect((await ana.delete(`/rounds/${id}`)).status).toBe(409);
    expect((await ben.get('/stats')).body.roundsPlayed).toBe(1);
  });

  test('the export is a round file with no account in it', async () => {
    const { id } = await foursome();
    await submit(ana, id, score('Cy', 1, 5));
    const { body } = await ben.get(`/rounds/${id}/export`);
    expect(body).toMatchObject({ courseName: 'Old Mill', scores: { Cy: [5, ...Array(17).fill(null)] } });
    expect(JSON.stringify(body)).not.toContain(ana.id);
  });
});
