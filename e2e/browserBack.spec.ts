// Android's Back in a browser. A desktop has no such button, so the test makes the close request itself.
import { button, field } from './support/find';
import { scorecardPath } from './support/scorecard';
import { expect, test } from './support/test';

function addBackButton() {
  const open = new Set();
  window.CloseWatcher = class extends window.CloseWatcher {
    constructor() {
      super();
      open.add(this);
      this.addEventListener('close', () => open.delete(this));
    }
    destroy() {
      open.delete(this);
      super.destroy();
    }
  };
  window.backIsTaken = () => open.size > 0;
  window.pressBack = () => [...open].at(-1).requestClose();
}

test('Back closes the open sheet, asking first about what was typed', async ({ api, phone }) => {
  const ana = await api.signUp();
  const round = await api.createRound(ana, { games: [{ type: 'skins' }] });
  const page = await phone({ user: ana, path: null });
  await page.addInitScript(addBackButton);
  const pressBack = async () => {
    await page.waitForFunction(() => window.backIsTaken());
    await page.evaluate(() => window.pressBack());
  };

  await page.goto(scorecardPath(round));
  await button(page, /^You \$0/).click();
  await expect(page.getByRole('heading', { name: 'Your money' })).toBeVisible();
  await pressBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.waitForFunction(() => !window.backIsTaken());

  await page.goto(`/round/${round.id}/games`);
  await button(page, /^Edit Skins/).click();
  await field(page, 'Stake a skin ($)').fill('7');
  await pressBack();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Keep editing')).toHaveCount(0);
  await pressBack();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
