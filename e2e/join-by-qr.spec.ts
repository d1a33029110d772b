// Scan QR, with Chromium's fake camera showing a picture of the organizer's real screen.
import { readFile } from 'node:fs/promises';
import type { Browser, Locator, Page } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { LAN_HOST, launchBrowser } from './support/browser';
import { button, field } from './support/find';
import { expectInLobbyAs, heading, linkTo, lobbyOf, openSeat, seat } from './support/joining';
import { openPhone } from './support/phone';
import { expect, expectAccessible, screenshots, test as base } from './support/test';

const test = base.extend<{ scanning: (picture: Buffer) => Promise<Page> }>({
  async scanning({ server }, use, testInfo) {
    const browsers: Browser[] = [];
    const faults: string[] = [];
    await use(async (picture) => {
      const film = testInfo.outputPath('camera.mjpeg');
      await sharp(picture).resize(640, 480, { fit: 'contain' }).jpeg().toFile(film);
      const browser = await launchBrowser([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${film}`,
      ]);
      browsers.push(browser);
      const onFault = (fault: string) => faults.push(fault);
      return openPhone(browser, server.url, {
        path: '/scan-qr',
        context: { permissions: ['camera'] },
        onFault,
      });
    });
    await Promise.all(browsers.map((browser) => browser.close()));
    expect(faults, 'page errors and requests to other hosts').toEqual([]);
  },
});

const pictureOf = (qr: Locator) => qr.screenshot({ animations: 'disabled' });

test('the lobby’s QR opens the round', async ({ api, phone, scanning }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { start: false });
  const organizer = await phone({ user: ana, path: lobbyOf(round) });
  const page = await scanning(await pictureOf(button(organizer, 'Enlarge the QR code')));
  await openSeat(page, 'Cy').tap();
  await expectInLobbyAs(page, 'Cy');
  await expect(seat(organizer, 'Cy')).toContainText('Joined');
});

test('a personal QR seats its player', async ({ api, phone, scanning }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { start: false });
  const organizer = await phone({ user: ana, path: lobbyOf(round) });
  await seat(organizer, 'Dee').tap();
  await organizer.getByRole('button', { name: 'Personal link' }).tap();
  await organizer.getByRole('radio', { name: 'QR in person' }).tap();
  const page = await scanning(await pictureOf(organizer.getByRole('img', { name: 'QR code for Dee' })));
  await screenshots(organizer, 'invite-qr');
  await button(page, 'Go to the round').tap();
  await expectInLobbyAs(page, 'Dee');
});

test('the lobby shares its link and its QR, over plain HTTP too', async ({
  api,
  phone,
  server,
  scanning,
}) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana, { start: false });
  const origin = server.url.replace('127.0.0.1', LAN_HOST);
  const organizer = await phone({ user: ana, origin, path: lobbyOf(round) });
  await button(organizer, 'Larger QR').tap();
  await screenshots(organizer, 'large-qr');
  const [download] = await Promise.all([
    organizer.waitForEvent('download'),
    button(organizer, 'Share as a picture').tap(),
  ]);
  await expect(openSeat(await scanning(await readFile(await download.path())), 'Cy')).toBeVisible();

  await button(organizer, 'Done').tap();
  const copied = organizer.evaluate(
    () => new Promise((resolve) => addEventListener('copy', () => resolve(String(getSelection())))),
  );
  await button(organizer, 'Share link').tap();
  // The link is the server's public address, and not the one that this phone happens to use.
  expect(await copied).toContain(`The code is ${round.joinCode}, or tap ${server.url}${linkTo(round)}`);
  await expect(organizer.getByText('Invitation copied')).toBeVisible();
});

test('any other QR is explained, even one of six letters', async ({ scanning }) => {
  const page = await scanning(await QRCode.toBuffer('BURGER'));
  await expect(page.getByRole('alert')).toContainText('That QR code is not a Carryover round');
  await expectAccessible(page);
  await screenshots(page, 'scan-qr');
});

test('with the camera denied, code entry stays open', async ({ api, phone }) => {
  const round = await api.createRound(await api.signUp('Ana'));
  const page = await phone({ path: '/scan-qr', context: { permissions: [] } });
  await expect(heading(page, 'The camera is off')).toBeVisible();
  await screenshots(page, 'scan-qr-denied');
  await field(page, 'Or type the code').fill(round.joinCode!);
  await expect(openSeat(page, 'Ben')).toBeVisible();
});
