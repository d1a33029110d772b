// Runs the built server as its own process, on a free loopback port and a throwaway database.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../backend/test/ports';

const ENTRY = join(import.meta.dirname, '../../dist/server/server.js');

export interface TestServer {
  url: string;
  dataDir: string;
  /** Ends the process and keeps its data. */
  halt: (signal?: NodeJS.Signals) => Promise<void>;
  /** Starts it again on the same port and data, halting it first if it runs. */
  restart: (signal?: NodeJS.Signals) => Promise<void>;
  /** Ends the process and removes its data. */
  stop: () => Promise<void>;
}

const hasEnded = (child: ChildProcess): boolean => child.exitCode !== null || child.signalCode !== null;

export async function startServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = mkdtempSync(join(tmpdir(), 'carryover-e2e-'));
  // None of the developer's own settings, such as a real database or mail server, is passed on.
  const env = { PORT: String(port), HOST: '127.0.0.1', PUBLIC_URL: url, DATA_DIR: dataDir, ...settings };
  let child: ChildProcess;

  async function launch(): Promise<void> {
    child = spawn(process.execPath, [ENTRY], { env, cwd: dataDir, stdio: ['ignore', 'pipe', 'pipe'] });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk) => (output = (output + chunk).slice(-4000)));
    }
    while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
      if (hasEnded(child)) throw new Error(`The server did not start:\n${output}`);
      await sleep(100);
    }
  }

  async function halt(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (hasEnded(child)) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  process.once('exit', () => child.kill('SIGKILL'));
  await launch();
  return {
    url,
    dataDir,
    halt,
    restart: (signal) => halt(signal).then(launch),
    async stop() {
      await halt('SIGKILL');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
