import type { Locator, Page } from '@playwright/test';
import { createBusyRound } from './support/busyRound';
import { button } from './support/find';
import { keyIn, scorecardPath } from './support/scorecard';
import { expect, expectAccessible, screenshots, test } from './support/test';

const STATUS_BAR = 20;

const overflowOf = (page: Page, testId: string) =>
  page.getByTestId(testId).evaluate((box) => ({
    down: box.scrollHeight - box.clientHeight,
    across: box.scrollWidth - box.clientWidth,
  }));

async function look(page: Page, name: string) {
  await expectAccessible(page);
  await screenshots(page, name);
}

test('the fullest card fits a small phone offline, and the keypad never moves', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await createBusyRound(api, ana);
  const viewport = { width: 375, height: 667 - STATUS_BAR };
  const page = await phone({ user: ana, path: scorecardPath(round), context: { viewport } });
  await expect(page.getByTestId('hole')).toHaveText('Hole 17');
  const keypad = await page.getByTestId('keypad').boundingBox();
  const expectSteady = async () => {
    expect(await overflowOf(page, 'scorecard-scroll')).toEqual({ down: 0, across: 0 });
    expect(await page.getByTestId('keypad').boundingBox()).toEqual(keypad);
  };
  await expectSteady();
  await screenshots(page, 'score-busy');

  await page.context().setOffline(true);
  await keyIn(page, 'double');
  await button(page, /^You double/).tap();
  await expect(page.getByTestId('sync-banner')).toBeVisible();
  await expectSteady();
  await look(page, 'score-double');
  for (const key of ['accept', 3, 'more', 11, 7]) {
    await keyIn(page, key);
    await expectSteady();
  }
  await look(page, 'score-last-to-play');
  await keyIn(page, 8);
  await expectSteady();
  await look(page, 'score-moved-on');
  const result = page.getByTestId('notice').getByText(/^Hole 17: .* · \+\d+ ›$/);
  expect(await result.evaluate((line) => line.scrollHeight - line.clientHeight), 'cut short').toBeLessThan(2);

  for (let height = 650; height <= 860; height += 6) {
    await page.setViewportSize({ width: 375, height });
    await expect
      .poll(() => overflowOf(page, 'scorecard-scroll'), `${height} points tall`)
      .toEqual({ down: 0, across: 0 });
  }

  const small = await page
    .getByRole('button')
    .evaluateAll((buttons) =>
      buttons
        .filter((each) => Math.min(each.clientWidth, each.clientHeight) < 42)
        .map((each) => each.ariaLabel),
    );
  expect(small, 'buttons under 44 points, borders aside').toEqual([]);

  await page.getByTestId('riding').tap();
  await look(page, 'score-bets');
});

test('the full card needs no sideways scrolling', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const page = await phone({
    user: ana,
    path: scorecardPath(await createBusyRound(api, ana)),
    size: 'small',
  });
  await button(page, 'Card').tap();
  expect((await overflowOf(page, 'card-scroll')).across).toBe(0);
  await look(page, 'card');
  await button(page, /^Ben, hole 16/).tap();
  await expect(button(page, /^Ben, hole 16/)).toBeInViewport({ ratio: 1 });
  await look(page, 'card-fixing');
  await button(page, 'Cancel').tap();
  await button(page, /^Go to hole 12/).tap();
  await expect(page.getByTestId('hole')).toHaveText('Hole 12');
  await look(page, 'score-complete');
});

test('long names, namesakes, partners and a late arrival', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const names = ['Maximiliana-Wilhelmina Featherstonehaugh', 'Mike Smith', 'Mike Tan'];
  const round = await api.createRound(ana, {
    courseName: 'The Royal and Ancient Links of Old Mill, Championship Course',
    players: [
      ana,
      ...names.map((name, seat) => ({
        name,
        playerId: `p${seat}`,
        handicap: 40 - seat * 15,
        fromHole: seat === 2 ? 2 : undefined,
      })),
    ],
    games: [{ type: 'sixes', net: true, stake: 1_000_000 }],
  });
  const page = await phone({ user: ana, path: scorecardPath(round), size: 'small' });
  await expect(page.getByTestId('row-p2')).toContainText('Joins on the 2nd');
  await keyIn(page, 2, 6);
  await look(page, 'score-long-names');
  await keyIn(page, 5);
  await expect(page.getByTestId('hole')).toHaveText('Hole 2');
  for (const [hole, partner] of [
    [2, 'Maximiliana'],
    [7, 'Mike S.'],
    [13, 'Mike T.'],
  ] as const) {
    while ((await page.getByTestId('hole').textContent()) !== `Hole ${hole}`)
      await button(page, 'Next hole').tap();
    await expect(page.getByTestId('row-Ana')).toContainText(`with ${partner}`);
  }
  await expect(page.getByTestId('row-p0').getByText('with Mike S.')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('dots-p0')).toBeInViewport({ ratio: 1 });
});

test('in a phone browser’s short window the selected player stays in view', async ({ api, phone }) => {
  const round = await api.createRound(await api.signUp('Ana'), { games: [{ type: 'skins' }] });
  const guest = await api.join(null, round, { playerId: 'Dee' });
  const page = await phone({
    guest,
    path: scorecardPath(round),
    context: { viewport: { width: 375, height: 548 } },
  });
  await keyIn(page, 5, 5, 5);
  await expect(page.getByTestId('score-Dee')).toBeInViewport({ ratio: 1 });
  await keyIn(page, 4);
  await expect(page.getByTestId('net-Dee')).toBeInViewport({ ratio: 1 });
});

test('the strip’s colours follow the money and the theme', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { players: [ana, 'Ben'], games: [{ type: 'skins' }] });
  const page = await phone({ user: ana, path: scorecardPath(round) });
  const colorOf = (text: Locator) => text.evaluate((element) => getComputedStyle(element).color);
  const wonOnHole = button(page, /^Your money on hole 1/).getByText('+$5');

  await keyIn(page, 4, 5);
  const darkWin = await colorOf(wonOnHole);
  await expect(page.getByTestId('net-Ana')).toHaveCSS('color', darkWin);
  await expect(page.getByTestId('net-Ben')).not.toHaveCSS('color', darkWin);
  await button(page, 'Light theme').tap();
  await expect(wonOnHole).not.toHaveCSS('color', darkWin);
  await expect(page.getByTestId('net-Ana')).toHaveCSS('color', await colorOf(wonOnHole));
});

test('a short window scrolls, and the light theme is one tap away', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { players: [ana, 'Ben'], games: [{ type: 'skins' }] });
  const page = await phone({ user: ana, path: scorecardPath(round) });
  await keyIn(page, 4, 6, 5, 3, 7, 4, 3);
  await look(page, 'score-two');
  await button(page, 'Light theme').tap();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');

  await page.setViewportSize({ width: 320, height: 340 });
  await keyIn(page, 9, 5);
  await expect(page.getByTestId('score-Ana')).toHaveText('5');
  await button(page, 'Ben: one stroke more').tap();
  await expect(page.getByTestId('score-Ben')).toHaveText('4');
  expect((await overflowOf(page, 'scorecard-scroll')).across).toBe(0);
});
