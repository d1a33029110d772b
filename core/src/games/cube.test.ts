import { expect, test } from 'vitest';
import { calls, cardOf, dollars } from '../../test/cards';
import { game } from '../../test/table';
import { cubeCallProblem } from './cube';
import { cubeTurn } from './cubeTurn';

const cube = game('cube', 'A v B', { stake: 100 });
const TO_THE_CAP = 'A double, B accept, B double, A accept, A double, B accept, B double, A accept';

test.each([
  ['an accepted double', 'A double, B accept', 2],
  ['an unanswered double', 'A double', 1],
  ['a decline, whatever the scores', 'B double, A decline', -1],
  ['a declined redouble', 'A double, B accept, B double, A decline', -2],
  ['a second double in a row', 'A double, B accept, A double, B accept', 2],
  ['a double while one waits', 'A double, B double, A accept, B accept', 2],
  ['an answer to nothing', 'B decline, B accept', 1],
  ['a side answering itself', 'B double, B decline', 1],
  ['calls after a decline', 'B double, A decline, A double, B accept', -1],
  ['a double past the cap', `${TO_THE_CAP}, A double, B accept`, 16],
])('A wins the hole after %s', (_, said, won) => {
  expect(dollars(cardOf(cube, { A: '4', B: '5' }, { cubeEvents: calls(1, said) }))).toEqual([won, -won]);
});

test('a tied hole pays nothing and nothing carries', () => {
  expect(dollars(cardOf(cube, { A: '44', B: '45' }, { cubeEvents: calls(1, TO_THE_CAP) }))).toEqual([1, -1]);
});

test('a decline needs no scores, but does need both sides', () => {
  const cubeEvents = calls(5, 'A double, B decline');
  expect(dollars(cardOf(cube, { A: '', B: '' }, { cubeEvents }))).toEqual([1, -1]);
  expect(dollars(cardOf(cube, { A: '', B: '' }, { cubeEvents, players: { B: { leftAfter: 4 } } }))).toEqual([
    0, 0,
  ]);
});

test('partners share a turn', () => {
  const teams = game('cube', 'AB v CD');
  const again = cubeCallProblem(teams, calls(1, 'A double, D accept'), { action: 'double', byPlayer: 'B' });
  expect(again).toBe('A side may not double twice in a row');
});

test.each([
  ['', '', ['A double', 'B double']],
  ['', '4', []],
  ['A double', '', ['B accept', 'B decline']],
  ['A double', '4', ['B accept', 'B decline']],
  ['A double, B accept', '', ['B double']],
  ['A double, B decline', '', []],
  [TO_THE_CAP, '', []],
])('after "%s" with scores "%s" the app offers %j', (said, scored, offered) => {
  const cubeEvents = said ? calls(1, said) : [];
  const turn = cubeTurn(cardOf(cube, { A: scored, B: '' }, { cubeEvents }), cube, 1);
  expect(turn.legal.map(({ action, playerIds }) => `${playerIds} ${action}`)).toEqual(offered);
  expect([turn.place, turn.newest]).toEqual([cubeEvents.length, cubeEvents.at(-1)]);
});
