import { expect, test } from 'vitest';
import { ORGANIZER, Table } from '../../../core/test/table';
import type { ReviewRow } from './job';
import { columnsOf, editsFrom, questionsIn, withChecks, withOwner } from './review';

const spot = { x: 0.5, y: 0.5, size: 0.05, turn: 0 };

/** `'4 5? ?'` is a sure 4, a doubtful 5 and an unreadable cell. */
const row = (playerId: string | null, written: string, named = true): ReviewRow => ({
  playerId,
  named,
  nameSpot: spot,
  notation: 'strokes',
  checks: {},
  cells: written.split(' ').map((cell, slot) => ({
    hole: slot + 1,
    strokes: parseInt(cell) || null,
    confidence: cell.endsWith('?') ? 0.89 : 0.9,
    spot,
  })),
});

function review({ round }: Table, rows: ReviewRow[]) {
  const columns = columnsOf(round, 1, rows);
  return {
    asks: questionsIn(columns).map(({ row, hole }) =>
      hole ? `${row}:${hole} ${columns[row].cells[hole - 1].doubt}` : `${row} owner`,
    ),
    writes: editsFrom(columns).map(({ playerId, hole, strokes }) => `${playerId}${hole}=${strokes}`),
  };
}

test('asks about doubtful, unreadable and differing cells, and leaves alone what agrees or is blank', () => {
  const table = new Table('AB');
  table.play(1, { A: 4, B: 5 });
  table.play(9, { A: 7 });
  const rows = [row('A', '4 5? ? 3'), row('B', '6')];
  expect(review(table, rows).asks).toEqual(['0:2 unsure', '0:3 unreadable', '1:1 differs']);

  const fixed = withChecks(rows, 0, [
    { hole: 2, strokes: 6, entered: null },
    { hole: 3, strokes: null, entered: null },
  ]);
  expect(review(table, withChecks(fixed, 1, [{ hole: 1, strokes: 6, entered: 5 }]))).toEqual({
    asks: [],
    writes: ['A2=6', 'A4=3', 'B1=6'],
  });
});

test('a score entered on another phone during the review is never overwritten unasked', () => {
  const table = new Table('AB');
  const rows = withChecks([row('A', '4 5?')], 0, [{ hole: 2, strokes: 5, entered: null }]);
  table.play(1, { A: 3 });
  table.play(2, { A: 6 });
  expect(review(table, rows).asks).toEqual(['0:1 differs', '0:2 differs']);
});

test('giving a row to a player takes their old row from them, and asks about that one', () => {
  const table = new Table('AB');
  table.play(1, { A: 5, B: 5 });
  const rows = withChecks([row('A', '4', false), row('B', '5 3')], 0, [{ hole: 1, strokes: 4, entered: 5 }]);
  expect(review(table, rows).asks).toEqual(['0 owner']);
  expect(review(table, withOwner(rows, 0, 'B'))).toEqual({
    asks: ['1 owner', '0:1 differs'],
    writes: ['B1=4', 'A2=3'],
  });
  expect(review(table, withOwner(rows, 0, null))).toEqual({ asks: [], writes: ['B2=3'] });
});

test('nothing is written for a player who has moved to another foursome, or on holes that they sat out', () => {
  const table = new Table('ABC DE');
  table.must(ORGANIZER, { type: 'player.edit', playerId: 'B', fromHole: 2 });
  expect(review(table, [row('B', '4? 5'), row('D', '6')])).toEqual({ asks: ['1 owner'], writes: ['B2=5'] });
});
