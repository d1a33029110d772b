import { expect, test } from 'vitest';
import { batched } from './batched';

test('calls made together share a run, and each gets its own answer', async () => {
  const runs = [];
  const double = batched(async (inputs: number[]) => (runs.push(inputs), inputs.map((input) => 2 * input)));
  expect(await Promise.all([1, 2, 3].map(double))).toEqual([2, 4, 6]);
  expect(await double(4)).toBe(8);
  expect(runs).toEqual([[1, 2, 3], [4]]);
});

test('a run that fails or hangs does not take later calls with it', async () => {
  let hanging: () => void;
  const started = new Promise<void>((resolve) => (hanging = resolve));
  const call = batched(async ([input]: string[]) => {
    if (input === 'fail') throw new Error('Lost');
    if (input === 'hang') await new Promise(() => hanging());
    return [input];
  });
  await expect(call('fail')).rejects.toThrow('Lost');
  void call('hang');
  await started;
  expect(await call('next')).toBe('next');
});
