import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fewestPayments } from './settlement';

const seat = (index) => String.fromCharCode(65 + index);
const settleNets = (nets) => fewestPayments(nets.map((cents, index) => ({ playerId: seat(index), cents })));
const spelled = (nets) => settleNets(nets).map(({ from, to, cents }) => `${from}→${to} ${cents}`);
const sum = (values) => values.reduce((total, value) => total + value, 0);

const anyNets = (minLength, maxLength, max) =>
  fc.array(fc.integer({ min: -max, max }), { minLength, maxLength }).map((nets) => [...nets, -sum(nets)]);

function expectCleared(nets) {
  const left = [...nets];
  for (const { from, to, cents } of settleNets(nets)) {
    const [payer, payee] = [from, to].map((id) => id.charCodeAt(0) - 65);
    expect(cents > 0 && nets[payer] < 0 && nets[payee] > 0).toBe(true);
    left[payer] += cents;
    left[payee] -= cents;
  }
  expect(left.filter(Boolean)).toEqual([]);
}

/** Tries every way of handing the first open balance to someone else. It knows nothing of groups. */
function bruteForce([first, ...rest]) {
  if (first === undefined) return 0;
  if (first === 0) return bruteForce(rest);
  const tries = rest.map((cents, index) =>
    cents * first < 0 ? bruteForce(rest.with(index, cents + first)) : Infinity,
  );
  return 1 + Math.min(...tries);
}

function plainMatching(nets) {
  const open = nets.filter(Boolean).sort((a, b) => a - b);
  return open.length === 0 ? 0 : 1 + plainMatching([open[0] + open.at(-1), ...open.slice(1, -1)]);
}

test('the largest debtor pays the largest creditor, chosen afresh each time', () => {
  expect(spelled([30, 10, -25, -15])).toEqual(['C→A 25', 'D→B 10', 'D→A 5']);
});

test('ties go in seat order', () => {
  expect(spelled([-10, 10, -10, 10])).toEqual(['A→B 10', 'C→D 10']);
});

test('zero-sum groups are used when they make the list shorter', () => {
  expect(spelled([100, 80, -80, -70, -30]).sort()).toEqual(['C→B 80', 'D→A 70', 'E→A 30']);
});

test('nobody pays when all are level', () => {
  expect([settleNets([0, 0]), settleNets([])]).toEqual([[], []]);
});

test('sixteen players with no opposite nets still find their five groups', () => {
  const nets = [9, -4, -5, 13, -6, -7, 21, -10, -11, 29, -14, -15, 51, -16, -17, -18];
  expectCleared(nets);
  expect(settleNets(nets)).toHaveLength(11);
  expect(plainMatching(nets)).toBeGreaterThan(11);
});

test('payments clear the nets and are as few as brute force can find', () => {
  fc.assert(
    fc.property(anyNets(1, 9, 12), (nets) => {
      expectCleared(nets);
      expect(settleNets(nets)).toHaveLength(bruteForce(nets));
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('above sixteen players the list is never longer than plain matching', () => {
  fc.assert(
    fc.property(anyNets(17, 63, 200), (nets) => {
      expectCleared(nets);
      expect(settleNets(nets).length).toBeLessThanOrEqual(plainMatching(nets));
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('above sixteen players, equal and opposite nets pay each other', () => {
  const pairs = Array.from({ length: 12 }, (_, index) => [81 + index, -81 - index]).flat();
  expect(settleNets([100, -70, -30, ...pairs])).toHaveLength(14);
});
