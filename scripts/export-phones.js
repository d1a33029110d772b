// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expoEnv, run } from './steps.js';

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

run(`npx expo export --platform ios --platform android --output-dir dist ${bytecode}`, {
  cwd: 'mobile',
  env: expoEnv,
});
