// The server as a process of its own, on a free loopback port and a throwaway folder, to be killed and restarted.
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './ports';

const root = join(import.meta.dirname, '../..');

const FROM_SOURCE = ['--import', 'tsx', 'backend/src/server.ts'];
export const FROM_BUILD = ['dist/server/server.js'];

type Settings = Record<string, string | undefined>;

const hasEnded = (child: ChildProcess) => child.exitCode !== null || child.signalCode !== null;

export async function spawnServer(settings: Settings = {}, nodeArguments = FROM_SOURCE) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'carryover-'));
  // None of the developer's own settings, such as a real database or mail server, is passed on.
  const env = { PORT: String(port), HOST: '127.0.0.1', PUBLIC_URL: url, DATA_DIR: dataDir, ...settings };
  let child: ChildProcess;
  let output = '';

  async function launch() {
    child = spawn(process.execPath, nodeArguments, { env, cwd: root, stdio: ['ignore', 'pipe', 'pipe'] });
    for (const stream of [child.stdout, child.stderr])
      stream?.on('data', (chunk) => (output = (output + chunk).slice(-100_000)));
    while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
      if (hasEnded(child)) throw new Error(`The server did not start:\n${output}`);
      await sleep(50);
    }
  }

  /** Ends the process and keeps its data. */
  async function halt(signal: NodeJS.Signals = 'SIGTERM') {
    if (hasEnded(child)) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  await launch();
  return {
    url,
    dataDir,
    halt,
    process: () => child,
    output: () => output,
    /** Starts it again on the same port and data, halting it first if it runs. */
    restart: (signal?: NodeJS.Signals) => halt(signal).then(launch),
    /** Ends the process and removes its data. */
    async stop() {
      await halt('SIGKILL');
      process.off('exit', killOnExit);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Runs one of the server's commands to its end. */
export const runCommand = (settings: Settings, ...args: string[]) =>
  spawnSync(process.execPath, [...FROM_SOURCE, ...args], {
    env: { PORT: '0', HOST: '127.0.0.1', ...settings },
    cwd: root,
    encoding: 'utf8',
    timeout: 150_000,
  });
