import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signUp } from '../../test/client';
import { startServer } from '../start';

test('release-number lets the real owner of a number sign up', { timeout: 180_000 }, async () => {
  const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'carryover-')), PORT: '0', HOST: '127.0.0.1' };
  onTestFinished(() => rmSync(env.DATA_DIR, { recursive: true }));
  async function register(name: string) {
    const server = await startServer(env);
    return signUp(`http://127.0.0.1:${server.port}`, name, { phone: '+14155550132' }).finally(server.close);
  }
  const release = (phone: string) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', join(import.meta.dirname, '../server.ts'), 'release-number', phone],
      { env, encoding: 'utf8' },
    );

  await register('Eve');
  expect(release('415 555 0199')).toMatchObject({ status: 1, stderr: 'No account owns +14155550199.\n' });
  expect(release('(415) 555-0132')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Released +14155550132'),
  });
  expect((await register('Sam')).id).toEqual(expect.any(String));
});
