// Starts the machine's own Chromium, with its background traffic switched off.
import { type Browser, chromium, type LaunchOptions } from '@playwright/test';
import { findChromium } from '../../scripts/chromium.js';

/** Reaches 127.0.0.1 under a name that browsers treat as plain HTTP on a home network. */
export const LAN_HOST = 'clubhouse.test';

const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
];

export function launchOptions(extraFlags: string[] = []): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: [...FLAGS, ...extraFlags] };
}

export const launchBrowser = (extraFlags?: string[]): Promise<Browser> =>
  chromium.launch(launchOptions(extraFlags));
