// npm calls this after an install in the checkout, before `npm pack`, and when installing from a git URL.
import { realpathSync } from 'node:fs';
import { INSTALL, root, run, step } from './steps.js';

const {
  npm_command: command,
  npm_config_local_prefix: installingInto = '.',
  npm_config_global: global,
} = process.env;
const justInstalledHere =
  command !== 'pack' && command !== 'publish' && !global && realpathSync(installingInto) === root;

if (justInstalledHere) await step({ ...INSTALL, doing: 'Dependencies installed' }, () => {});
else run('node scripts/install.js && node scripts/build.js server web');
