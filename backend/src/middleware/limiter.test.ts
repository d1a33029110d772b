import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);
const { limiter } = server.services;
const limit = { name: 'test', points: 3, seconds: 600 };

test('lets exactly the limit through when tries come at once, and says how long to wait', async () => {
  const tries = await Promise.allSettled(Array.from({ length: 10 }, () => limiter.spend(limit, 'a')));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  await expect(limiter.spend(limit, 'a')).rejects.toMatchObject({
    status: 429,
    problem: { key: 'rate.limited', message: 'Too many tries. Try again in 10 minutes.' },
  });
  await expect(limiter.spend(limit, 'someone else')).resolves.toBeUndefined();
});

test('a refunded try does not count', async () => {
  for (let success = 0; success < 5; success++) {
    await limiter.spend(limit, 'b');
    await limiter.refund(limit, 'b');
  }
  await expect(limiter.spend(limit, 'b', 3)).resolves.toBeUndefined();
  await expect(limiter.spend(limit, 'b')).rejects.toMatchObject({ status: 429 });
});
