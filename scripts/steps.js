// Runs a slow step only when its inputs have changed. Plain JavaScript, as it runs before any install.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export const root = dirname(import.meta.dirname);

export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const NOT_AN_INPUT = /^(node_modules|dist|ios|android|test|\..*)$|\.(test\.tsx?|tsbuildinfo)$/;

function* filesUnder(path) {
  if (!statSync(join(root, path)).isDirectory()) return yield path;
  for (const name of readdirSync(join(root, path)).sort()) {
    if (!NOT_AN_INPUT.test(name)) yield* filesUnder(join(path, name));
  }
}

function fingerprint(inputs) {
  const hash = createHash('sha1');
  for (const input of inputs) {
    for (const file of filesUnder(input)) hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

/** Progress goes to standard error, so that a command's own output stays clean. */
export async function step({ doing, inputs, stamp }, work) {
  const stampFile = join(root, stamp);
  const current = fingerprint(inputs);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === current) return;
  console.error(`${doing}…`);
  rmSync(stampFile, { force: true });
  await work();
  mkdirSync(dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, current);
}

export function run(command, { cwd = '.', env = {}, stdout = process.stderr } = {}) {
  const options = { cwd: join(root, cwd), env: { ...process.env, ...env }, shell: true };
  const { status } = spawnSync(command, { ...options, stdio: ['ignore', stdout, 'inherit'] });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}

export const INSTALL = {
  doing: 'Installing dependencies (a minute or two)',
  inputs: ['package-lock.json'],
  stamp: 'node_modules/.installed',
};
