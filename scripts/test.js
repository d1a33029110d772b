// `npm test`: the core, server and sync tests, the app under both phone presets, then the browser tests.
import { expoEnv, run } from './steps.js';
import { findChromium } from './chromium.js';

function stage(title, command) {
  console.log(`\n── ${title}`);
  run(command, { env: expoEnv, stdout: 'inherit' });
}

stage('Core, server and sync (Vitest)', 'npx vitest run');
stage('The app under the iOS and Android presets (Jest)', 'npx jest -c mobile/jest.config.js');

if (findChromium()) {
  stage('Browser tests (Playwright)', 'node scripts/build.js server web && npx playwright test');
} else {
  console.error('\nThe browser tests did NOT run: put Chromium or Chrome on PATH, or set CHROMIUM_PATH.');
  if (process.env.CI) process.exitCode = 1;
}
