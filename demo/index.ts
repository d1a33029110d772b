// `npm run demo`: the built app on a throwaway database, with something in it to play with.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawCard } from '../backend/src/scan/sample/drawCard';
import { startServer } from '../backend/src/start';
import { DEMO, seed } from './seed';

const folder = mkdtempSync(join(tmpdir(), 'carryover-demo-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

// Only the address comes from the environment, so the demo never touches a real database or mail server.
const { PORT, HOST, PUBLIC_URL } = process.env;
const WEB_DIR = join(import.meta.dirname, '../dist/web');
const { port, close } = await startServer({
  PORT,
  HOST,
  PUBLIC_URL,
  WEB_DIR,
  DATA_DIR: folder,
  LOG_LEVEL: 'warn',
});
const url = `http://localhost:${port}`;
const { live, frontNine } = await seed(url);
const sampleCard = join(folder, 'sample-card.jpg');
writeFileSync(sampleCard, await drawCard({ ...frontNine, rotate: 3, circleBirdies: true }));

console.log(`The Carryover demo is running. Ctrl-C stops it and deletes its data.

  Open         ${url}
  Sign in as   ${DEMO.email}, with the password "${DEMO.password}"
  Join link    ${url}/join/${live.joinCode} (open it in a private window)
  Sample card  ${sampleCard}
  To claim     sign up with ${DEMO.placeholderPhone}; Ana's number is ${DEMO.organizerPhone}

docs/try-it.md walks through each.`);

await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await close();
process.exit(0);
