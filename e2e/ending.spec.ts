import { button } from './support/find';
import { paymentsOn, sheetOf, sumOf } from './support/money';
import { loseSignal, regainSignal } from './support/offline';
import { keyIn, scorecardPath } from './support/scorecard';
import { expect, expectAccessible, screenshots, test } from './support/test';

const endPath = (round) => `/round/${round.id}/end`;
const pars = (count) => Array(count).fill(4);

test('check 5: nets of +30, +10, −25 and −15 settle in three payments', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const skins = (rival, stake) => ({ id: rival, type: 'skins' as const, playerIds: ['Ana', rival], stake });
  const round = await api.createRound(ana, {
    games: [skins('Ben', 1000), skins('Cy', 2500), skins('Dee', 1500)],
  });
  await api.score(ana, round, { Ana: [5], Ben: [4], Cy: [6], Dee: [6] });
  const page = await phone({
    user: ana,
    path: endPath(round),
    context: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  const guest = await phone({
    guest: await api.join(null, round, { playerId: 'Dee' }),
    path: scorecardPath(round),
  });
  await expect(page.getByTestId('group-1')).toContainText('All phones connected');
  await screenshots(page, 'end');

  await button(page, 'End round').tap();
  await expect(page.getByText('Group 1, missing holes: 2–18.')).toBeVisible();
  await screenshots(page, 'end-confirm');
  await button(page, 'Keep playing').tap();
  expect((await api.getRound(ana, round)).status).toBe('live');
  await button(page, 'End round').tap();
  await button(page, 'End anyway').tap();

  await expect(page.getByTestId('result')).toContainText(/You won\s*\+\$30/i);
  await expect(page.getByText('Settle outside the app')).toBeVisible();
  const payments = ['Cy pays Ana $25', 'Dee pays Ana $5', 'Dee pays Ben $10'];
  expect(await paymentsOn(page)).toEqual(payments);
  await expect(page.getByTestId('nets').getByRole('button')).toHaveText([
    /Ana.*\+\$30/,
    /Ben.*\+\$10/,
    /Dee.*−\$15/,
    /Cy.*−\$25/,
  ]);
  await screenshots(page, 'settlement');
  await expectAccessible(page);

  await button(page, 'Share settlement').tap();
  await expect(page.getByText('Copied')).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  expect(shared.split('\n')).toEqual(expect.arrayContaining([...payments, 'Ana +$30']));

  await expect(guest.getByTestId('result')).toContainText(/You lost\s*−\$15/i);
  await screenshots(guest, 'settlement-guest');
  await guest.getByRole('button', { name: /^Dee pays Ben \$10/ }).tap();
  await expect(sheetOf(guest)).toContainText('Settled by paying Ben $10 and Ana $5');
  expect(await sumOf(sheetOf(guest).getByTestId('row-change'))).toBe(-15);
  await screenshots(guest, 'payment');
  await button(guest, 'Done').tap();
  await button(guest, 'Card').tap();
  await expect(guest).toHaveURL(/\/card$/);
});

test('the organizer sees which group has holes missing and no signal', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, {
    holes: 9,
    players: [ana, 'Ben', 'Cy', 'Dee', 'Eli', 'Flo'],
    games: [{ type: 'skins' }],
  });
  await api.score(ana, round, {
    Ana: [3, ...pars(8)],
    Ben: pars(9),
    Cy: pars(9),
    Dee: pars(9),
    Eli: pars(7),
    Flo: pars(6),
  });
  const eli = await phone({ guest: await api.join(null, round, { playerId: 'Eli' }), path: endPath(round) });
  const page = await phone({ user: ana, path: endPath(round) });

  await expect(page.getByTestId('group-1')).toContainText('Every hole scored');
  await expect(page.getByTestId('group-2')).toContainText('Missing holes: 7 (Flo), 8–9');
  await expect(page.getByTestId('group-2')).toContainText('All phones connected');
  await expect.poll(() => paymentsOn(eli)).toHaveLength(5);
  await expect(button(eli, 'End round')).toBeHidden();
  await screenshots(eli, 'so-far');

  await eli.close();
  await expect(page.getByTestId('group-2')).toContainText('Eli not connected');
  await screenshots(page, 'end-groups');
  await expectAccessible(page);
  await button(page, 'End round').tap();
  await expect(page.getByText('Group 2, missing holes: 7 (Flo), 8–9. Eli not connected.')).toBeVisible();
});

test('a round that moves while the organizer confirms is not ended until they confirm again', async ({
  api,
  phone,
}) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { players: [ana, 'Ben'], games: [{ type: 'skins' }] });
  await api.score(ana, round, { Ana: [4], Ben: [5] });
  const ben = await api.join(null, round, { playerId: 'Ben' });
  const page = await phone({ user: ana, path: endPath(round) });

  await button(page, 'End round').tap();
  await api.score(ben, round, { Ben: [3] });
  await button(page, 'End anyway').tap();
  await expect(page.getByRole('alert').filter({ hasText: 'The round changed just now' })).toBeVisible();
  await expect.poll(() => paymentsOn(page)).toEqual(['Ana pays Ben $5']);
  expect((await api.getRound(ana, round)).status).toBe('live');

  await button(page, 'End round').tap();
  await button(page, 'End anyway').tap();
  await expect(page.getByTestId('result')).toContainText('−$5');
});

test('with no signal the money so far still shows, and ending sends the queue first', async ({
  api,
  phone,
}) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { holes: 9, players: [ana, 'Ben'], games: [{ type: 'skins' }] });
  await api.score(ana, round, { Ana: pars(8), Ben: pars(8) });
  const page = await phone({ user: ana, path: scorecardPath(round) });
  await expect(page.getByTestId('hole')).toHaveText('Hole 9');

  await loseSignal(page);
  await keyIn(page, 3, 4);
  await button(page, 'End round').tap();
  await expect.poll(() => paymentsOn(page)).toEqual(['Ben pays Ana $5']);
  await page.getByRole('button', { name: /^Ben pays Ana/ }).tap();
  await expect(sheetOf(page).getByTestId('breakdown-total')).toHaveText('−$5');
  await button(page, 'Done').tap();
  await button(page, 'End round').tap();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await screenshots(page, 'end-offline');

  await regainSignal(page);
  await button(page, 'Retry').tap();
  await expect(page.getByTestId('result')).toContainText('+$5');
  expect((await api.getRound(ana, round)).settlement?.nets).toEqual({ Ana: 500, Ben: -500 });
});
