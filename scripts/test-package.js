// Installs the package outside the checkout and checks that its one command serves the API and the web app.
// With no argument it installs what `npm pack` makes; give a git URL to install that instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../backend/test/ports.ts';
import { root } from './steps.js';

const folder = mkdtempSync(join(tmpdir(), 'carryover-package-'));
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(config_local|package)/.test(name)),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

async function checkServes(url) {
  for (let tries = 0; !(await fetch(`${url}/health`).catch(() => null))?.ok; tries += 1) {
    assert.ok(tries < 120, 'the installed server did not start');
    await sleep(500);
  }
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(url)).text());
  assert.match((await fetch(url + script)).headers.get('content-type'), /javascript/);
  const ana = {
    name: 'Ana',
    phone: '+14155550132',
    email: 'ana@example.com',
    homeClub: 'Old Mill',
    password: 'a long password',
  };
  const headers = { 'content-type': 'application/json' };
  const reply = await fetch(`${url}/auth/signup`, { method: 'POST', headers, body: JSON.stringify(ana) });
  assert.ok((await reply.json()).token);
}

let server;
try {
  const source =
    process.argv[2] ?? join(folder, npm(root, 'pack', '--silent', '--pack-destination', folder).trim());
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', source);
  const port = await freePort();
  server = spawn(join(folder, 'node_modules/.bin/golf-bet-scorecard'), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: String(port), HOST: '127.0.0.1' },
    stdio: 'inherit',
  });
  await checkServes(`http://127.0.0.1:${port}`);
  console.log('The installed package serves the API and the web app.');
} finally {
  if (server?.kill()) await once(server, 'exit');
  rmSync(folder, { recursive: true, force: true });
}
