import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { game, ORGANIZER, Table } from '../../../core/test/table';
import { voiceOf } from './naming';
import { packTags, tagsAt } from './ridingTags';

function tagsOn(hole: number) {
  const table = new Table('ABCD', [
    game('stableford', 'ABCD'),
    game('nassau', 'A v B'),
    game('skins', 'ABCD', { options: { carryover: true } }),
  ]);
  table.play(1, { A: 4, B: 5, C: 4, D: 5 });
  return tagsAt(table.round, { foursome: 1, hole }, voiceOf(table.round, ORGANIZER));
}

const texts = (rows: { text: string }[][]) => rows.map((row) => row.map(({ text }) => text));

it('keeps the match and the prize when not everything fits', () => {
  expect(texts(packTags(tagsOn(2), 1, 45))).toEqual([['Front: you 1 up', '2 skins riding', '+2 ›']]);
});

it('says which game each result of a played hole belongs to', () => {
  expect(tagsOn(1).map(({ text }) => text)).toEqual([
    expect.stringMatching(/^Stableford: /),
    expect.stringMatching(/^Nassau: you win/),
    'Skin carries',
  ]);
});

it('names the Cube when its hole is halved', () => {
  const table = new Table('AB', [game('cube', 'A v B'), game('skins', 'AB')]);
  table.play(1, { A: 4, B: 4 });
  const tags = tagsAt(table.round, { foursome: 1, hole: 1 }, voiceOf(table.round, ORGANIZER));
  expect(texts([tags])).toEqual([['Cube: halved', 'No skin']]);
});

it('keeps a match that is still open before one that is over', () => {
  const table = new Table('AB', [game('nassau', 'A v B')]);
  for (let hole = 1; hole <= 5; hole++) table.play(hole, { A: 5, B: 4 });
  const tags = tagsAt(table.round, { foursome: 1, hole: 6 }, voiceOf(table.round, ORGANIZER));
  expect(tags[0].text).toBe('Front: you lost');
  expect(texts(packTags(tags, 1, 32))).toEqual([['Overall: you 5 down', '+1 ›']]);
});

it('never takes more rows than it is given, and counts every tag that it leaves out', () => {
  const tag = fc.record({ text: fc.stringMatching(/^[a-z]{1,70}$/), isPrize: fc.boolean(), rank: fc.nat(6) });
  const holds = fc.property(fc.array(tag), fc.integer({ min: 1, max: 4 }), (tags, rowCount) => {
    const rows = packTags(tags, rowCount, 60);
    const shown = rows.flat().filter((each) => tags.includes(each));
    const counted = Number(/^\+(\d+)/.exec(rows.flat().at(-1)?.text ?? '')?.[1] ?? 0);
    expect(rows.length).toBeLessThanOrEqual(rowCount);
    expect(shown.length + counted).toBe(tags.length);
  });
  fc.assert(holds, { seed: 7 });
});
