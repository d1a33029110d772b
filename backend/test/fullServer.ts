// A test server with every optional route switched on, and a stand-in for the built web app's pages.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** Closes itself after the file's tests. */
export async function startFullServer() {
  const webDir = mkdtempSync(join(tmpdir(), 'carryover-web-'));
  const page = '<html><head><title>Carryover</title></head><body><div id="root"></div></body></html>';
  for (const name of ['index.html', 'link.html']) writeFileSync(join(webDir, name), page);
  const server = await startTestServer({
    env: { WEB_DIR: webDir, APPLE_APP_ID: 'TEAM.app', ANDROID_PACKAGE: 'app', ANDROID_CERT_SHA256: 'AA:BB' },
  });
  afterAll(() => server.close().then(() => rmSync(webDir, { recursive: true })));
  return server;
}
