import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { netsOf } from '@carryover/core/money/ledger';
import * as fc from 'fast-check';
import { game, ORGANIZER, seats, Table } from '../../../core/test/table';
import type { Place } from './cursor';
import { keyStakes } from './keyStakes';
import { voiceOf } from './naming';
import { alertWords, noticeAt } from './notice';
import { offersAt } from './offers';
import { playerLine } from './playerLines';
import { NOTICE_MS, Scorekeeper } from './scorekeeper';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A phone at the table. It hears of other phones' changes on `sync`. */
function phoneAt(table: Table, actorId = ORGANIZER, left: Place | null = null) {
  const remembered: Place[] = [];
  const complaints: string[] = [];
  const keeper = new Scorekeeper(table.round, left, {
    actorId,
    submit: (edit) => table.outcome(actorId, edit),
    remember: ({ foursome, hole }) => remembered.push({ foursome, hole }),
    complain: (message) => complaints.push(message),
    feel() {},
  });
  const now = () => ({ ...keeper.state.get(), voice: voiceOf(table.round, actorId) });
  const offers = () => offersAt(now().round, now().cursor, now().voice);
  return {
    keeper,
    remembered,
    complaints,
    keys: (...strokes: number[]) => strokes.forEach(keeper.enter),
    sync: () => keeper.follow(table.round),
    /** "7 B": the hole that is showing and the selected player. */
    at: () => `${now().cursor.hole} ${now().cursor.playerId ?? '-'}`,
    notice: () => noticeAt(now().round, now().cursor, now().steps.at(-1), now().voice),
    alert: () => now().alert && alertWords(now().round, now().alert!, now().voice),
    offers: () => offers().map(({ title }) => title),
    take: (title: string) => keeper.call(offers().find((offer) => offer.title === title)!.edit),
  };
}

const onHole = (table: Table, hole: number) =>
  table.round.players.map(({ playerId }) => table.round.scores[playerId][hole - 1]);

const skins = (lineup = 'ABCD') => game('skins', lineup, { options: { carryover: true } });

function twoPhones(games = [skins()]) {
  const table = new Table('ABCD', games);
  table.take('C');
  return { table, ana: phoneAt(table), cy: phoneAt(table, 'phone-C') };
}

describe('the keypad', () => {
  it('takes a hole in four taps, then moves on and shows the result', () => {
    const table = new Table('ABCD', [skins()]);
    const phone = phoneAt(table);
    phone.keys(4, 5, 5);
    expect(phone.at()).toBe('1 D');
    phone.keys(6);
    expect(onHole(table, 1)).toEqual([4, 5, 5, 6]);
    expect(phone.at()).toBe('2 A');
    expect(phone.notice()).toMatchObject({ hole: 1, detail: 'You 4 · B 5 · C 5 · D 6', cents: 1500 });
    expect(phone.remembered).toEqual([{ foursome: 1, hole: 2 }]);
  });

  it('has nothing to redraw when the server confirms a score', () => {
    const table = new Table('ABCD', [skins()]);
    const { keeper, keys } = phoneAt(table);
    keys(4);
    const drawn = keeper.state.get();
    keeper.follow({ ...table.round, revision: 99, stamps: { ...table.round.stamps } });
    expect(keeper.state.get()).toBe(drawn);
    keeper.follow({ ...table.round, revision: 100, status: 'finished' });
    expect(keeper.state.get().round.status).toBe('finished');
  });

  it('puts any 72 taps on the card in order, from the 1st or the 10th', () => {
    const taps = fc.array(fc.integer({ min: 1, max: 15 }), { minLength: 72, maxLength: 72 });
    const playsOut = (strokes: number[], firstHole: 1 | 10) => {
      const table = new Table('ABCD', [skins()], false);
      table.try(ORGANIZER, { type: 'course.edit', course: { firstHole } });
      table.must(ORGANIZER, { type: 'round.start' });
      const phone = phoneAt(table);
      phone.keys(...strokes, 4);
      const holes = Array.from({ length: 18 }, (_, position) => ((firstHole - 1 + position) % 18) + 1);
      expect(holes.flatMap((hole) => onHole(table, hole))).toEqual(strokes);
      expect(phone.at()).toBe(`${holes[17]} -`);
    };
    fc.assert(fc.property(taps, fc.constantFrom(1 as const, 10 as const), playsOut), { seed: 7, numRuns: 6 });
  });

  it('goes on from a picked player, round to the top', () => {
    const table = new Table('ABCD');
    const phone = phoneAt(table);
    phone.keeper.select('C');
    phone.keys(3, 4, 5, 6);
    expect(onHole(table, 1)).toEqual([5, 6, 3, 4]);
    expect(phone.at()).toBe('2 A');
  });

  it('skips a late arrival and a leaver', () => {
    const [a, b, c, d] = seats('ABCD');
    const table = new Table([a, { ...b, fromHole: 2 }, { ...c, leftAfter: 1 }, d]);
    phoneAt(table).keys(1, 2, 3, 4, 5, 6);
    expect([onHole(table, 1), onHole(table, 2)]).toEqual([
      [1, null, 2, 3],
      [4, 5, null, 6],
    ]);
  });

  it('shows what each key is worth only to the last player to score', () => {
    const table = new Table('ABCD', [skins()]);
    const { keys, keeper } = phoneAt(table);
    const stakes = () => keyStakes(table.round, keeper.state.get().cursor);
    keys(4, 5);
    expect(stakes()).toBeNull();
    keys(5);
    expect([3, 4, 5].map(stakes()!)).toEqual([1500, 0, -500]);
  });

  it('writes nothing on a card that this phone does not keep, or once the round is over', () => {
    const table = new Table('AB CD');
    table.take('C');
    const phone = phoneAt(table);
    phone.keeper.openCard(2);
    phone.keys(4);
    phone.keeper.openCard(1);
    table.must(ORGANIZER, { type: 'round.finish' });
    phone.sync();
    phone.keys(4);
    expect(onHole(table, 1)).toEqual([null, null, null, null]);
  });
});

describe('the card stays on its hole', () => {
  it('when a stepper completes it, starting from par and leaving others blank', () => {
    const table = new Table('AB');
    const phone = phoneAt(table);
    phone.keeper.nudge('B', -1);
    expect(onHole(table, 1)).toEqual([null, 4]);
    for (let taps = 0; taps < 20; taps++) phone.keeper.nudge('A', 1);
    expect(onHole(table, 1)).toEqual([15, 4]);
    expect(phone.at()).toBe('1 -');
    phone.keeper.undo();
    expect(onHole(table, 1)).toEqual([null, 4]);
  });

  it('during a correction, also one made with Clear', () => {
    const phone = phoneAt(new Table('AB', [skins('AB')]));
    phone.keys(4, 5);
    phone.keeper.turn(-1);
    phone.keeper.select('B');
    phone.keeper.clear();
    phone.keys(3);
    expect(phone.at()).toBe('1 -');
    expect(phone.notice()?.text).toBe("B's 1st, 5 → 3: you −$10");
  });

  it('when a gap behind the group is filled', () => {
    const table = new Table('AB');
    table.play(1, { A: 4 });
    table.play(2, { A: 4, B: 4 });
    const phone = phoneAt(table);
    phone.keeper.goTo(1);
    phone.keys(5);
    expect(phone.at()).toBe('1 -');
  });

  it('when a later score makes a pick-up the winner, and says so', () => {
    const phone = phoneAt(new Table('AB', [skins('AB')]));
    phone.keeper.pickUp({ playerId: 'A', hole: 1 }, false);
    phone.keys(10);
    expect([phone.at(), phone.alert()]).toEqual(['1 -', 'Your pick-up (9) wins this hole. Check it.']);
  });
});

describe('two phones in one foursome', () => {
  it('never moves the other phone off its hole, and stops asking it for scores that are in', () => {
    const { ana, cy } = twoPhones();
    ana.keys(4, 5);
    cy.sync();
    vi.advanceTimersByTime(NOTICE_MS);
    expect(cy.at()).toBe('1 C');
    cy.keys(4, 6);
    ana.sync();
    vi.advanceTimersByTime(NOTICE_MS);
    expect([ana.at(), cy.at()]).toEqual(['1 -', '2 A']);
  });

  it('puts every tap on its own player when both type the whole hole, in any interleaving', () => {
    const typeTogether = (turns: boolean[]) => {
      const { table, ana, cy } = twoPhones();
      const left = new Map([ana, cy].map((phone) => [phone, [4, 5, 6, 7]]));
      for (const isAna of [...turns, ...Array(4).fill(true), ...Array(4).fill(false)]) {
        const phone = isAna ? ana : cy;
        phone.keys(...left.get(phone)!.splice(0, 1));
        [ana, cy].forEach((each) => each.sync());
        vi.advanceTimersByTime(100);
      }
      expect([onHole(table, 1), onHole(table, 2)]).toEqual([[4, 5, 6, 7], Array(4).fill(null)]);
      expect([ana.at(), cy.at()]).toEqual(['2 A', '2 A']);
    };
    fc.assert(fc.property(fc.array(fc.boolean(), { maxLength: 8 }), typeTogether), { seed: 7, numRuns: 40 });
  });

  it('leaves a picked player selected', () => {
    const { ana, cy } = twoPhones();
    cy.keeper.select('A');
    ana.keys(4);
    cy.sync();
    vi.advanceTimersByTime(NOTICE_MS);
    expect(cy.at()).toBe('1 A');
  });

  it('shows what the other phone’s correction moved, and undoes it', () => {
    const { table, ana, cy } = twoPhones();
    ana.keys(4, 5, 5, 5);
    cy.sync();
    cy.keeper.fix({ playerId: 'B', hole: 1 }, 4);
    ana.sync();
    expect(ana.notice()?.text).toBe("B's 1st, 5 → 4, by C: you −$15");
    ana.keeper.undo();
    expect([onHole(table, 1), ana.at(), netsOf(table.round).A]).toEqual([[4, 5, 5, 5], '2 A', 1500]);
  });

  it('does not take stepping up to a first score for a correction', () => {
    const { ana, cy } = twoPhones();
    for (let taps = 0; taps < 3; taps++) {
      cy.keeper.nudge('C', 1);
      ana.sync();
    }
    expect(ana.notice()).toBeUndefined();
  });

  it('tells of another foursome’s correction only if it moved this one’s money', () => {
    const table = new Table('AB CD', [skins()]);
    table.play(1, { A: 4, B: 5, C: 6, D: 6 });
    table.take('C');
    const ana = phoneAt(table);
    table.score('phone-C', 'D', 1, 7);
    ana.sync();
    expect(ana.keeper.state.get().steps).toEqual([]);
    table.score('phone-C', 'D', 1, 3);
    ana.sync();
    expect(ana.notice()?.text).toBe("D's 1st, 7 → 3, by C: you −$20");
  });
});

describe('Undo', () => {
  it('goes back to the hole and the player, one score at a time', () => {
    const table = new Table('AB');
    const phone = phoneAt(table);
    phone.keys(4, 5);
    phone.keeper.undo();
    expect([phone.at(), onHole(table, 1)]).toEqual(['1 B', [4, null]]);
    phone.keeper.undo();
    phone.keys(3, 6);
    expect([phone.at(), onHole(table, 1)]).toEqual(['2 A', [3, 6]]);
  });

  it('never takes back a score once another phone is on a later hole', () => {
    const { table, ana } = twoPhones();
    ana.keys(4);
    table.play(2, { C: 5 });
    ana.sync();
    ana.keeper.undo();
    expect(onHole(table, 1)[0]).toBe(4);
  });
});

describe('opening', () => {
  it('returns to the remembered hole, or else to the hole in play', () => {
    const table = new Table('AB CD');
    table.play(1, { A: 4, B: 4 });
    table.take('C');
    expect(phoneAt(table, ORGANIZER, { foursome: 1, hole: 12 }).at()).toBe('12 A');
    expect(phoneAt(table, ORGANIZER, { foursome: 2, hole: 12 }).at()).toBe('2 A');
    expect(phoneAt(table, ORGANIZER, { foursome: 1, hole: 40 }).at()).toBe('2 A');
  });

  it('gives an organizer with no seat the first card that they keep', () => {
    const table = new Table('BC DE');
    table.take('B');
    const phone = phoneAt(table);
    phone.keys(4, 5);
    expect(onHole(table, 1)).toEqual([null, null, 4, 5]);
  });

  it('follows the viewer into another foursome, and lets go of a removed player', () => {
    const table = new Table('ABC DE');
    const phone = phoneAt(table);
    phone.keys(4, 4);
    table.must(ORGANIZER, { type: 'player.remove', playerId: 'C' });
    phone.sync();
    expect(phone.at()).toBe('1 -');
    table.must(ORGANIZER, { type: 'player.edit', playerId: 'A', foursome: 2 });
    phone.sync();
    expect(phone.keeper.state.get().cursor).toMatchObject({ foursome: 2, playerId: 'D' });
  });
});

describe('presses and the Cube', () => {
  it('offers each Nassau’s press to the side behind, until it is made', () => {
    const table = new Table('ABCD', [game('nassau', 'A v B'), game('nassau', 'C v D', { id: 'second' })]);
    const phone = phoneAt(table);
    expect(phone.offers()).toEqual([]);
    phone.keys(5, 4, 4, 5);
    expect(phone.offers()).toEqual(['You press from the 2nd', 'D presses from the 2nd']);
    phone.take('D presses from the 2nd');
    expect(phone.offers()).toEqual(['You press from the 2nd', 'Withdraw the press from the 2nd']);
    phone.keeper.undo();
    expect(table.round.presses).toEqual([]);
  });

  it('announces an automatic press on every phone, until it is undone', () => {
    const { ana, cy } = twoPhones([game('nassau', 'A v B', { options: { autoPress: true } })]);
    ana.keys(4, 5, 4, 4, 4, 5);
    cy.sync();
    expect([ana.alert(), cy.alert()]).toEqual(Array(2).fill('Automatic press: a new $5 bet from the 3rd'));
    ana.keeper.undo();
    cy.sync();
    expect([ana.alert(), cy.alert()]).toEqual([null, null]);
  });

  it('asks a phone that is still on the last hole to answer a double', () => {
    const { ana, cy, table } = twoPhones([game('cube', 'AB v CD')]);
    ana.keys(4, 4, 4, 4);
    ana.take('You & B double to $10');
    cy.sync();
    expect(cy.notice()).toMatchObject({
      text: 'A & B double on the 2nd',
      detail: 'You & D to answer: $5 → $10',
    });
    cy.take('You & D accept (play for $10)');
    expect(table.round.cubeEvents[1]).toMatchObject({ hole: 2, action: 'accept', byPlayer: 'C' });
    expect(cy.offers()).toEqual(['You & D double to $20', 'Undo the accept on the 2nd']);
  });

  it('says why a call was refused', () => {
    const { ana, cy } = twoPhones([game('cube', 'A v C')]);
    ana.take('You double to $10');
    cy.take('You double to $10');
    expect(cy.complaints).toEqual(['Another phone recorded a different Cube call on hole 1']);
  });
});

describe('a player’s row', () => {
  const lineOf = (table: Table, playerId: string, hole: number) =>
    playerLine(table.round, table.seat(playerId), hole, voiceOf(table.round, ORGANIZER));

  it('names the partner on every hole, for each game where they differ', () => {
    const table = new Table('ABCD', [game('sixes', 'ABCD'), game('nassau', 'AB v CD')]);
    expect(
      [1, 6, 7, 18]
        .map((hole) => lineOf(table, 'B', hole))
        .map((line) => line.partners || line.partnersByGame),
    ).toEqual(['with you', 'with you', 'Sixes: D · Nassau: you', 'Sixes: C · Nassau: you']);
  });

  it('shows dots and a net score only for strokes that count for money', () => {
    const players = seats('AB').map((seat, place) => ({ ...seat, handicap: [10, 30][place] }));
    const dotsIn = (rest: object) => {
      const table = new Table(players, [game('skins', 'AB', rest)]);
      table.play(2, { B: 6 });
      return [lineOf(table, 'A', 2).dots, lineOf(table, 'B', 2).dots, lineOf(table, 'B', 2).detail];
    };
    expect(dotsIn({ net: false })).toEqual([0, 0, '+2 thru 1']);
    expect(dotsIn({ net: true })).toEqual([1, 2, '+2 thru 1 · net 4']);
    expect(dotsIn({ net: true, options: { offLow: true } })).toEqual([0, 2, '+2 thru 1 · net 4']);
  });
});
