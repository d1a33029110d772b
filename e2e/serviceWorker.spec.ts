// The web app opens with no signal, and still moves on to a new release.
import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { writeOfflineFiles } from '../scripts/web/offline.js';
import { Api } from './support/api';
import { button } from './support/find';
import { queueSent, regainSignal, syncBanner } from './support/offline';
import { keyIn, scorecardPath } from './support/scorecard';
import { startServer } from './support/server';
import { expect, test } from './support/test';

const context = { serviceWorkers: 'allow' } as const;

const workerInCharge = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });

test('closed on hole 12 with no signal, it reopens there with every score', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { players: [ana, 'Ben'], games: [{ type: 'skins' }] });
  await api.score(ana, round, { Ana: Array(10).fill(4), Ben: Array(10).fill(4) });
  const first = await phone({ user: ana, path: scorecardPath(round), context });
  await workerInCharge(first);
  const browser = await first.context().newCDPSession(first);
  await browser.send('Network.clearBrowserCache');
  await first.context().setOffline(true);
  await keyIn(first, 3, 5);
  await expect(first.getByTestId('hole')).toHaveText('Hole 12');
  await keyIn(first, 6);
  await first.close();

  const page = await first.context().newPage();
  await page.goto(scorecardPath(round));
  await expect(page.getByTestId('hole')).toHaveText('Hole 12');
  await expect(page.getByTestId('score-Ana')).toHaveText('6');
  await expect(page.getByTestId('net-Ana')).toHaveText('+$5');
  await expect(syncBanner(page)).toHaveText('Offline · 3 changes waiting');
  await page.goto(`/round/${round.id}/history`);
  await expect(page.getByText('Round started')).toBeVisible();
  await page.goto('/');
  await expect(button(page, /Old Mill/)).toBeVisible();

  await regainSignal(page);
  await queueSent(page);
  await expect(syncBanner(page)).toBeHidden();
  expect((await api.getRound(ana, round)).scores.Ana.slice(10, 13)).toEqual([3, 6, null]);
  const kept = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !/^\/(_expo|assets)\/.*(?<!wasm)$/.test(path))).toEqual(['/']);
});

test('a new release shows on the next load, and is the one kept for no signal', async ({ phone }) => {
  const webDir = mkdtempSync(join(tmpdir(), 'carryover-web-'));
  const isRewritten = /(sw\.js|offline\.json)\.(br|gz)$/;
  cpSync(join(import.meta.dirname, '../dist/web'), webDir, {
    recursive: true,
    filter: (path) => !isRewritten.test(path),
  });
  const server = await startServer({ WEB_DIR: webDir });
  try {
    const page = await phone({ user: await new Api(server.url).signUp(), origin: server.url, context });
    const marker = page.locator('meta[name=next-release]');
    await workerInCharge(page);
    const handedOver = () =>
      page.evaluate(async () => {
        const { installing, waiting } = await navigator.serviceWorker.ready;
        return (await caches.keys()).length === 2 && !installing && !waiting;
      });

    appendFileSync(join(webDir, 'index.html'), '<meta name="next-release">');
    await writeOfflineFiles(webDir);
    await server.restart();
    await expect(async () => {
      await page.reload();
      expect(await marker.count()).toBe(1);
    }).toPass();
    await expect.poll(handedOver, { timeout: 60_000 }).toBe(true);

    await server.halt();
    await page.reload();
    await expect(button(page, 'New round')).toBeVisible();
    expect(await marker.count()).toBe(1);
  } finally {
    await server.stop();
    rmSync(webDir, { recursive: true });
  }
});
