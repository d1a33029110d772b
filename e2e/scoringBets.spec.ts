import type { Page } from '@playwright/test';
import { keyIn, scorecardPath } from './support/scorecard';
import { expect, test } from './support/test';

const ANA_V_BEN: [string[], string[]] = [['Ana'], ['Ben']];

const choose = (page: Page, name: RegExp) => page.getByRole('dialog').getByRole('button', { name }).tap();
const undo = (page: Page) => page.getByRole('button', { name: 'Undo', exact: true }).tap();

test('winning the first two holes opens a press from the 3rd, with its own line', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, {
    players: [ana, 'Ben'],
    games: [{ type: 'nassau', sides: ANA_V_BEN, options: { autoPress: true, pressAt: 2 } }],
  });
  const page = await phone({ user: ana, path: scorecardPath(round) });
  await keyIn(page, 4, 5, 4, 5);
  await expect(page.getByTestId('alert')).toHaveText('Automatic press: a new $5 bet from the 3rd');
  await expect(page.getByTestId('riding')).toContainText('Press from 3');
  await expect(page.getByTestId('key-press')).toBeDisabled();
  await page.getByTestId('net-Ana').tap();
  await expect(page.getByRole('dialog').getByText(/^Press from (hole )?3/)).toBeVisible();
});

test('Press is offered to the side behind, asks which Nassau, and can be taken back', async ({
  api,
  phone,
}) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, {
    games: [
      { type: 'nassau', sides: ANA_V_BEN },
      { type: 'nassau', id: 'second', sides: [['Cy'], ['Dee']] },
    ],
  });
  const presses = async () => (await api.getRound(ana, round)).presses;
  const page = await phone({ user: ana, path: scorecardPath(round) });
  await expect(page.getByTestId('key-press')).toBeDisabled();

  await keyIn(page, 4, 5, 5, 4, 'press');
  await choose(page, /^Cy presses from the 2nd/);
  await expect.poll(presses).toEqual([{ gameId: 'second', startHole: 2, initiatedBy: 'Cy' }]);
  await keyIn(page, 'press');
  await expect(page.getByTestId('notice')).toContainText('Ben presses from the 2nd');
  await undo(page);

  await page.getByTestId('riding').tap();
  await choose(page, /^Withdraw the press/);
  await expect.poll(presses).toEqual([]);
});

test('a declined double gives the hole at its old value and closes it to doubling', async ({
  api,
  phone,
}) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, {
    players: [ana, 'Ben'],
    games: [{ type: 'cube', sides: ANA_V_BEN }],
  });
  const page = await phone({ user: ana, path: scorecardPath(round) });
  await keyIn(page, 'double');
  await choose(page, /^You double to \$10/);
  await keyIn(page, 'decline');
  await expect(page.getByTestId('net-Ana')).toHaveText('+$5');
  await expect(page.getByTestId('key-double')).toBeDisabled();
  await keyIn(page, 6, 4);
  await expect(page.getByTestId('net-Ana')).toHaveText('+$5');

  await expect(page.getByTestId('key-double')).toBeEnabled();
  await keyIn(page, 4);
  await expect(page.getByTestId('key-double')).toBeDisabled();
});

test('the Cube passes between two phones', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, {
    players: [ana, 'Ben'],
    games: [{ type: 'cube', sides: ANA_V_BEN }],
  });
  const anas = await phone({ user: ana, path: scorecardPath(round) });
  const bens = await phone({
    guest: await api.join(null, round, { playerId: 'Ben' }),
    path: scorecardPath(round),
  });
  await expect(bens.getByTestId('hole')).toHaveText('Hole 1');

  await keyIn(anas, 4, 4, 'double');
  await choose(anas, /^You double/);
  await expect(bens.getByTestId('notice')).toHaveText('Ana doubles on the 2ndYou to answer: $5 → $10');
  await keyIn(bens, 'decline');
  await expect(anas.getByTestId('net-Ana')).toHaveText('+$5');
  await undo(bens);
  await expect(anas.getByTestId('net-Ana')).toHaveText('$0');

  await keyIn(bens, 'accept', 'double');
  await expect(anas.getByTestId('key-accept')).toHaveAccessibleName('Accept, play for $20');
  await keyIn(anas, 'accept', 5, 4);
  await expect(bens.getByTestId('net-Ben')).toHaveText('+$20');
});
