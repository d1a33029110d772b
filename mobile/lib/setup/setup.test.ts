import { describe, expect, test } from 'vitest';
import { cellsOf, gridFrom, parseCourse, showsConversion, withCell, withoutConversion } from './courseText';
import { asLastTime, courseTextOf, reviewDraft, roundingNote, STEPS, withPlayers } from './draft';

const EIGHTEEN = { courseName: 'Old Mill', holes: 18, firstHole: 1, grid: gridFrom([]) };
const NINE = { ...EIGHTEEN, holes: 9 };

const typed = (text, column, cells) =>
  cells.reduce(
    (course, cell, slot) => ({ ...course, grid: withCell(course, column, slot, String(cell)) }),
    text,
  );

const player = (name, fields = {}) => ({ playerId: name, name, foursome: 1, handicapText: '', ...fields });

const draftOf = (players, games = []) => ({ organizerId: 'ana', step: 0, players, games });

describe('a course being typed', () => {
  test('starts at par 4, with indexes 1–18, or the odd ones on nine holes', () => {
    expect(parseCourse(EIGHTEEN)).toMatchObject({
      par: Array(18).fill(4),
      strokeIndex: Array.from({ length: 18 }, (_, slot) => slot + 1),
    });
    expect(parseCourse({ ...NINE, firstHole: 10 }).strokeIndex).toEqual([1, 3, 5, 7, 9, 11, 13, 15, 17]);
  });

  test('the back nine of a known course has the back nine’s pars and indexes', () => {
    const par = [...Array(9).fill(4), 3, 5, 3, 5, 3, 5, 4, 4, 4];
    const strokeIndex = [1, 3, 5, 7, 9, 11, 13, 15, 17, 18, 16, 14, 12, 10, 8, 6, 4, 2];
    const grid = gridFrom([{ ...EIGHTEEN, par, strokeIndex }]);
    expect(parseCourse({ ...NINE, firstHole: 10, grid })).toMatchObject({
      par: par.slice(9),
      strokeIndex: strokeIndex.slice(9),
    });
  });

  test('the newest round on a course wins, and older ones fill in the other holes', () => {
    const older = { ...parseCourse(EIGHTEEN), par: Array(18).fill(5) };
    const newer = { ...parseCourse(NINE), par: Array(9).fill(3) };
    expect(parseCourse({ ...EIGHTEEN, grid: gridFrom([newer, older]) }).par).toEqual([
      ...Array(9).fill(3),
      ...Array(9).fill(5),
    ]);
  });

  test('going to nine holes and back loses nothing', () => {
    const whole = typed(EIGHTEEN, 'strokeIndex', [2, 1]);
    const nine = typed({ ...whole, holes: 9 }, 'strokeIndex', [18]);
    expect(cellsOf({ ...nine, holes: 18 }, 'strokeIndex')).toEqual(cellsOf(whole, 'strokeIndex'));
  });

  test('1–9 is converted to the odd numbers, and stays as typed once that is declined', () => {
    const ranking = [5, 3, 1, 9, 7, 2, 8, 4, 6];
    const converted = typed(NINE, 'strokeIndex', ranking);
    expect(parseCourse(converted).strokeIndex).toEqual([9, 5, 1, 17, 13, 3, 15, 7, 11]);
    expect([showsConversion(converted), showsConversion({ ...converted, holes: 18 })]).toEqual([true, false]);
    const declined = typed({ ...converted, grid: withoutConversion(converted) }, 'strokeIndex', [3, 5]);
    expect(parseCourse(declined).strokeIndex).toEqual([3, 5, ...ranking.slice(2)]);
    expect(showsConversion(declined)).toBe(false);
  });

  test('the default 1–18 of an earlier round never gives a nine its full strokes, but a declined 1–9 is kept', () => {
    const neverTyped = gridFrom([{ ...parseCourse(EIGHTEEN), par: Array(18).fill(5) }]);
    const fromWhole = parseCourse({ ...NINE, grid: neverTyped });
    expect(fromWhole.strokeIndex).toEqual([1, 3, 5, 7, 9, 11, 13, 15, 17]);
    const declined = { ...fromWhole, strokeIndex: [1, 2, 3, 4, 5, 6, 7, 8, 9] };
    expect(parseCourse({ ...NINE, grid: gridFrom([declined]) })).toEqual(declined);
  });

  test.each([
    ['par', ['4', '7'], 'par.1', 'Par is a whole number from 3 to 6'],
    ['par', ['x'], 'par.0', 'Par is a whole number from 3 to 6'],
    ['strokeIndex', ['19'], 'strokeIndex.0', 'An index is a whole number from 1 to 18'],
    ['strokeIndex', ['3'], 'strokeIndex.2', 'Index 3 is on two holes'],
  ])('%s %j is refused at %s', (column, cells, field, message) => {
    expect(parseCourse(typed(EIGHTEEN, column, cells))).toMatchObject({ field, message });
  });
});

describe('a draft', () => {
  test.each([
    [4, [4]],
    [5, [3, 2]],
    [6, [4, 2]],
    [9, [4, 3, 2]],
    [16, [4, 4, 4, 4]],
  ])('of %i players has groups of %j', (count, sizes) => {
    const { players } = withPlayers(
      draftOf([]),
      Array.from({ length: count }, (_, place) => player(`P${place}`)),
    );
    expect(sizes.map((_, group) => players.filter(({ foursome }) => foursome === group + 1).length)).toEqual(
      sizes,
    );
  });

  test('takes a removed player out of its games', () => {
    const [ana, ben, cy] = ['Ana', 'Ben', 'Cy'].map((name) => player(name));
    const nassau = {
      id: 'n',
      type: 'nassau',
      stake: 500,
      net: false,
      options: {},
      playerIds: ['Ana', 'Ben', 'Cy'],
      sides: [['Ana'], ['Ben', 'Cy']],
    };
    const { round } = reviewDraft(withPlayers(draftOf([ana, ben, cy], [nassau]), [ana, cy]), EIGHTEEN);
    expect(round.games).toMatchObject([{ playerIds: ['Ana', 'Cy'], sides: [['Ana'], ['Cy']] }]);
  });

  test('rounds a handicap in view, leaves a blank one unset, and names whose is wrong', () => {
    const { setup } = reviewDraft(
      draftOf([player('Ana', { handicapText: '12,5' }), player('Ben')]),
      EIGHTEEN,
    );
    expect(setup.players.map(({ handicap }) => handicap)).toEqual([13, null]);
    expect(['12,5', '12', '', 'x'].map(roundingNote)).toEqual([
      '12.5 plays as 13',
      undefined,
      undefined,
      undefined,
    ]);
    expect(reviewDraft(draftOf([player('Ben', { handicapText: '55' })]), EIGHTEEN)).toMatchObject({
      step: STEPS.players,
      problem: { message: 'Ben: A handicap is a number from 0 to 54' },
    });
  });

  test('as last time has nobody late or gone, and the organizer on their current handicap', () => {
    const seat = { kind: 'guest', userId: null, foursome: 1, handicap: 20 };
    const players = [
      { ...seat, playerId: 'a', name: 'Ana', kind: 'account', userId: 'ana' },
      { ...seat, playerId: 'b', name: 'Ben', fromHole: 4, leftAfter: 9 },
    ];
    const last = { ...parseCourse(NINE), courseName: 'Seaview', players, games: [] };
    const draft = asLastTime(draftOf([]), last, { id: 'ana', handicap: 11.6 });
    const { setup } = reviewDraft(draft, courseTextOf(draft, 'Old Mill', [last]));
    expect(setup).toMatchObject({ courseName: 'Seaview', holes: 9 });
    expect(setup.players).toEqual([
      { ...players[0], handicap: 12 },
      { ...seat, playerId: 'b', name: 'Ben' },
    ]);
  });
});
