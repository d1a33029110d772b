import { phoneHash } from '@carryover/core/accounts/phoneHash';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { claim, everythingStored, playRound, statsOf, unusedPhone } from '../../test/accounts';
import { mailIn } from '../../test/mail';
import { change, createRound, joinAsGuest, liveRound, readRound, submit } from '../../test/rounds';
import { startTestServer, type TestServer } from '../../test/server';
import { connect } from '../../test/socket';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('editing a profile', () => {
  test('saves only its own fields, and renames the seat in open rounds', async () => {
    const ana = await server.signUp('Ana');
    const open = await liveRound(ana, [ana, 'Ben']);
    const edit = { name: 'Ana Díaz', homeClub: 'Pine Hill', handicap: 12.4 };
    const { body } = await ana.patch('/me', { ...edit, phone: unusedPhone(), status: 'placeholder' });
    expect(body.user).toEqual({ ...edit, id: ana.id, phone: ana.phone, email: ana.email });
    expect((await ana.get('/me')).body).toEqual(body);
    expect((await readRound(ana, open.id)).players[0]).toMatchObject({ name: 'Ana Díaz', handicap: 10 });
    expect((await ana.patch('/me', { handicap: null })).body.user).toEqual({ ...body.user, handicap: null });
    expect((await ana.patch('/me', {})).status).toBe(200);
  });

  test.each([{ handicap: 55 }, { handicap: -1 }, { handicap: '9' }, { name: '' }])(
    'refuses %o',
    async (edit) => {
      const reply = await (await server.signUp('Ana')).patch('/me', edit);
      expect(reply).toMatchObject({ status: 400, body: { error: { field: Object.keys(edit)[0] } } });
    },
  );
});

describe('deleting an account', () => {
  test('leaves no name, number, email or club in any table, and no saved mail', async () => {
    const ben = await server.signUp('Ben');
    const phone = unusedPhone();
    const added = { name: 'Zebedee', playerId: 'z', phone };
    await playRound(ben, [ben, added], { Ben: [5], z: [4] });
    const zed = await server.signUp('Zebedee Quill', { phone, homeClub: 'Quagmire Links' });
    const seat = { name: zed.name, playerId: 'own', userId: zed.id };
    await liveRound(ben, [ben, added, seat]);
    await claim(server, zed, { addedByPhone: ben.phone });
    const removedFrom = await createRound(ben, [ben, 'Cy', seat]);
    await submit(ben, removedFrom.id, change({ type: 'player.remove', playerId: 'own' }));
    const joined = await createRound(ben, [ben, 'Cy']);
    await zed.post('/rounds/join', { code: joined.joinCode });
    const again = { ...seat, playerId: 'again', handicap: 0, foursome: 1 };
    const [refused] = await submit(ben, joined.id, change({ type: 'player.add', seat: again }));
    expect(refused.error.message).toContain('Zebedee');
    await playRound(zed, [seat, 'Cy'], { own: [4], Cy: [5] });
    await zed.post('/invites', { channel: 'sms', name: 'Dee', phone: unusedPhone() });
    const personal = new RegExp(
      ['Zebedee', 'Quagmire', phone.slice(1), phoneHash(phone), zed.email].join('|'),
    );
    expect(await everythingStored(server)).toMatch(personal);

    expect((await zed.delete('/me')).status).toBe(200);
    expect((await everythingStored(server)).match(personal)?.[0]).toBeUndefined();
    expect(await mailIn(server.dataDir, zed.email)).toEqual([]);
    expect(await mailIn(server.dataDir, ben.email)).toHaveLength(1);
  });

  test('ends its sessions, and frees its email and number', async () => {
    const ana = await server.signUp('Ana');
    const socket = await connect(ana);
    await ana.delete('/me');
    expect(await socket.closed).toBe(4401);
    expect((await ana.get('/me')).status).toBe(401);
    expect((await server.as().post('/auth/login', ana)).status).toBe(401);
    expect((await server.signUp('Ana', { email: ana.email, phone: ana.phone })).id).not.toBe(ana.id);
  });

  test('keeps its placeholders, and everyone else’s money', async () => {
    const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    const round = await playRound(ana, [ana, ben, { name: 'Sam', phone: unusedPhone() }], {
      Ana: [5],
      Ben: [4],
      Sam: [5],
    });
    await ana.delete('/me');
    const after = await readRound(ben, round.id);
    expect(after.settlement.nets).toEqual({ Ana: -500, Ben: 1000, Sam: -500 });
    expect(after.players.map(({ name, kind }) => `${name}: ${kind}`)).toEqual([
      'Former player: guest',
      'Ben: account',
      'Sam: placeholder',
    ]);
    expect(await statsOf(ben)).toMatchObject({
      netCents: 1000,
      opponents: [
        { name: 'Sam', cents: 500 },
        { name: 'Guests', cents: 500 },
      ],
    });
  });

  test('hands each open round to an account, or else a guest, and discards one that nobody else is in', async () => {
    const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
    const [withBen, withGuest, alone] = [
      await liveRound(ana, [ana, 'Cy', ben]),
      await liveRound(ana, [ana, 'Cy']),
      await liveRound(ana, [ana, 'Cy']),
    ];
    await joinAsGuest(server.url, { code: withBen.joinCode, playerId: 'Cy' });
    const cy = await joinAsGuest(server.url, { code: withGuest.joinCode, playerId: 'Cy' });
    await ana.delete('/me');
    expect((await ben.post(`/rounds/${withBen.id}/finish`)).status).toBe(200);
    expect((await cy.post(`/rounds/${withGuest.id}/finish`)).status).toBe(200);
    expect((await ben.get(`/codes/${alone.joinCode}`)).status).toBe(404);
  });
});
