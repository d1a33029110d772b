import { expect, onTestFinished, test } from 'vitest';
import { signUp } from '../../test/client';
import { runCommand, spawnServer } from '../../test/process';

test('release-number lets the real owner of a number sign up', { timeout: 180_000 }, async () => {
  const server = await spawnServer();
  onTestFinished(server.stop);
  const register = (name: string) => signUp(server.url, name, { phone: '+14155550132' });
  const release = (phone: string) => runCommand({ DATA_DIR: server.dataDir }, 'release-number', phone);
  await register('Eve');
  await expect(register('Sam')).rejects.toThrow('phone.taken');

  await server.halt();
  expect(release('415 555 0199')).toMatchObject({ status: 1, stderr: 'No account owns +14155550199.\n' });
  expect(release('(415) 555-0132')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Released +14155550132'),
  });
  await server.restart();
  expect((await (await register('Sam')).get('/me')).body.user.phone).toBe('+14155550132');
});
