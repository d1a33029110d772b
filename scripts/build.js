// Builds the targets named on the command line into dist/, skipping those that are up to date.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expoEnv, root, run, step } from './steps.js';

const dist = join(root, 'dist');

const SERVER_ENTRIES = {
  server: 'backend/src/server.ts',
  settle: 'backend/src/cli/settle.ts',
  'scan-worker': 'backend/src/scan/worker.ts',
};

async function buildServer() {
  const { build } = await import('esbuild');
  const { default: manifest } = await import('../package.json', { with: { type: 'json' } });
  rmSync(join(dist, 'server'), { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: SERVER_ENTRIES,
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The root package's dependencies bring native code or data files, so they stay outside the bundle.
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS packages call `require` for Node's own modules.
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as bundleRequire } from 'node:module';",
        'const require = bundleRequire(import.meta.url);',
      ].join('\n'),
    },
  });
  cpSync(join(root, 'backend/migrations'), join(dist, 'migrations'), { recursive: true });
}

async function buildWeb() {
  run('npx expo export --platform web --output-dir ../dist/web', { cwd: 'mobile', env: expoEnv });
  const { finishWebBuild } = await import('./web/finish.js');
  await finishWebBuild(join(dist, 'web'));
}

const TARGETS = {
  server: { doing: 'Building the server', sources: ['backend'], build: buildServer },
  web: { doing: 'Building the web app (about a minute)', sources: ['mobile'], build: buildWeb },
};

for (const name of process.argv.slice(2)) {
  const { doing, sources, build } = TARGETS[name];
  const inputs = ['package-lock.json', 'scripts', 'core', ...sources];
  await step({ doing, inputs, stamp: `dist/.${name}-built` }, build);
}
