// Runs a command with TEST_DATABASE_URL naming a throwaway cluster:
// npx tsx backend/test/withPostgres.ts npx vitest run backend
import { spawnSync } from 'node:child_process';
import { startCluster } from './postgres';

const [command, ...args] = process.argv.slice(2);
const cluster = await startCluster();
// Ctrl-C ends the command; this process stays to remove the cluster.
process.on('SIGINT', () => {});
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
await cluster.remove();
process.exitCode = status ?? 1;
