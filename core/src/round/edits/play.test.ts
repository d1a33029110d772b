import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { game, ORGANIZER, Table } from '../../../test/table';
import { netsOf } from '../../money/ledger';

describe('a score', () => {
  it.each([0, 16, 4.5, -1])('of %s is refused', (strokes) => {
    expect(new Table('AB').score(ORGANIZER, 'A', 1, strokes)).toBe('input.invalid');
  });

  it.each([0, 19, 1.5])('on hole %s is refused', (hole) => {
    expect(new Table('AB').score(ORGANIZER, 'A', hole, 4)).toBe('input.invalid');
  });

  it('counts only between the start and the end', () => {
    const table = new Table('AB', [], false);
    expect(table.score(ORGANIZER, 'A', 1, 4)).toBe('round.notStarted');
    table.must(ORGANIZER, { type: 'round.start' });
    expect(table.score(ORGANIZER, 'A', 1, 4)).toBe('applied');
    table.must(ORGANIZER, { type: 'round.finish' });
    expect(table.score(ORGANIZER, 'A', 1, 5)).toBe('round.finished');
  });

  it('is listed in the history only when it corrects another', () => {
    const table = new Table('AB');
    table.play(7, { B: 5 });
    expect(table.lastNote).toBe('Round started');
    table.play(7, { B: 4 });
    expect(table.lastNote).toBe("B's 7th, 5 → 4");
    expect(table.round.history.at(-1)).toMatchObject({
      by: 'A',
      correction: { playerId: 'B', hole: 7, from: 5, to: 4 },
    });
  });

  it('typed last wins, in whatever order the edits arrive', () => {
    const edits = fc.array(
      fc.record({ editedAt: fc.integer({ min: 1, max: 4 }), strokes: fc.integer({ min: 1, max: 15 }) }),
      {
        minLength: 4,
        maxLength: 4,
      },
    );
    const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
    const property = fc.property(edits, order, (typed, arrival) => {
      const table = new Table('ABCD');
      ['B', 'C', 'D'].forEach((id) => table.take(id));
      const phones = [ORGANIZER, 'phone-B', 'phone-C', 'phone-D'];
      for (const index of arrival) {
        table.score(phones[index], 'A', 1, typed[index].strokes, {
          editedAt: typed[index].editedAt,
          changeId: `c${index}`,
        });
      }
      const latest = Math.max(...typed.map(({ editedAt }) => editedAt));
      expect(table.round.scores.A[0]).toBe(typed.findLast(({ editedAt }) => editedAt === latest)!.strokes);
    });
    fc.assert(property, { seed: 7, numRuns: 100 });
  });

  it('made on top of the current one wins whatever its clock says, and keeps out older ones', () => {
    const table = new Table('AB');
    table.score(ORGANIZER, 'A', 1, 5, { editedAt: 900 });
    expect(table.score(ORGANIZER, 'A', 1, 4, { editedAt: 100, baseChangeId: table.lastId })).toBe('applied');
    expect(table.score(ORGANIZER, 'A', 1, 6, { editedAt: 500 })).toBe('superseded');
    expect(table.round.scores.A[0]).toBe(4);
  });
});

describe('the card', () => {
  it('is kept by its own foursome, or by the organizer while it has no phone', () => {
    const table = new Table('AB CD');
    table.take('B');
    expect(table.score('phone-B', 'C', 1, 4)).toBe('card.notYours');
    expect(table.score('stranger', 'A', 1, 4)).toBe('round.notMember');
    expect(table.score(ORGANIZER, 'C', 1, 4)).toBe('applied');
    table.take('D');
    expect(table.score(ORGANIZER, 'C', 2, 4)).toBe('card.notYours');
    table.must(ORGANIZER, { type: 'card.takeOver', foursome: 2 });
    expect(table.score(ORGANIZER, 'C', 2, 4)).toBe('applied');
    expect(table.score('phone-D', 'D', 2, 4)).toBe('applied');
    table.take('D');
    expect(table.score(ORGANIZER, 'C', 3, 4)).toBe('card.notYours');
  });

  it('loses no queued score when it changes hands', () => {
    const table = new Table('AB CD');
    const [seenRevision, typedAt] = [table.round.revision, table.now];
    table.take('D');
    expect(table.score(ORGANIZER, 'C', 1, 4, { seenRevision })).toBe('applied');
    expect(table.score(ORGANIZER, 'C', 2, 4, { editedAt: typedAt })).toBe('applied');
    expect(table.score(ORGANIZER, 'C', 3, 4, { seenRevision: table.round.revision })).toBe('card.notYours');
  });

  it('takes the queue of a freed seat, but not of a removed player', () => {
    const table = new Table('ABC');
    ['B', 'C'].forEach((id) => table.take(id));
    const seenRevision = table.round.revision;
    table.must('phone-C', { type: 'seat.free', playerId: 'B' });
    table.must(ORGANIZER, { type: 'player.remove', playerId: 'C' });
    expect(table.score('phone-B', 'B', 1, 4, { seenRevision })).toBe('applied');
    expect(table.score('phone-B', 'B', 2, 4, { seenRevision: table.round.revision })).toBe('card.notYours');
    expect(table.score('phone-C', 'B', 3, 4, { seenRevision })).toBe('round.notMember');
  });
});

describe('a press', () => {
  const press = { type: 'press.add', gameId: 'nassau', startHole: 2, initiatedBy: 'B' } as const;
  const withdraw = { type: 'press.withdraw', gameId: 'nassau', startHole: 2 } as const;

  it('is one bet when two phones make it', () => {
    const table = new Table('AB', [game('nassau', 'A v B')]);
    table.take('B');
    expect([table.try(ORGANIZER, press), table.try('phone-B', press)]).toEqual(['applied', 'superseded']);
    expect(table.round.presses).toHaveLength(1);
  });

  it.each([1, 10, 19])('cannot start on hole %s', (startHole) => {
    expect(new Table('AB', [game('nassau', 'A v B')]).try(ORGANIZER, { ...press, startHole })).toBe(
      'input.invalid',
    );
  });

  it('can be withdrawn until its first hole counts', () => {
    const table = new Table('AB', [game('nassau', 'A v B')]);
    table.must(ORGANIZER, press);
    table.play(2, { A: 4 });
    table.must(ORGANIZER, withdraw);
    table.must(ORGANIZER, press);
    table.play(2, { B: 4 });
    expect(table.try(ORGANIZER, withdraw)).toBe('press.underWay');
  });

  it('is not for another foursome to make', () => {
    const table = new Table('AB CD', [game('nassau', 'A v B')]);
    table.take('C');
    expect(table.try('phone-C', press)).toBe('card.notYours');
  });
});

describe('a Cube call', () => {
  const call = (place: number, action: 'double' | 'accept' | 'decline', byPlayer: string) =>
    ({ type: 'cube.call', gameId: 'cube', hole: 1, place, action, byPlayer }) as const;

  it('recorded on two phones counts once, and either can undo it', () => {
    const table = new Table('ABCD', [game('cube', 'AB v CD')]);
    table.take('D');
    table.must(ORGANIZER, call(0, 'double', 'A'));
    table.must(ORGANIZER, call(1, 'accept', 'C'));
    table.must('phone-D', call(0, 'double', 'B'));
    const double = table.lastId;
    table.must('phone-D', call(1, 'accept', 'D'));
    const accept = table.lastId;
    table.play(1, { A: 3, B: 4, C: 4, D: 4 });
    expect(netsOf(table.round).A).toBe(1000);
    expect(table.try('phone-D', { type: 'cube.undo', targetChangeId: double })).toBe('cube.notNewest');
    table.must('phone-D', { type: 'cube.undo', targetChangeId: accept });
    expect(table.try(ORGANIZER, { type: 'cube.undo', targetChangeId: accept })).toBe('superseded');
    expect(netsOf(table.round).A).toBe(500);
  });

  it('is refused in a taken place, out of turn or after a decline', () => {
    const table = new Table('AB', [game('cube', 'A v B')]);
    table.must(ORGANIZER, call(0, 'double', 'A'));
    expect(table.try(ORGANIZER, call(0, 'double', 'B'))).toBe('cube.placeTaken');
    expect(table.try(ORGANIZER, call(1, 'accept', 'A'))).toBe('cube.illegal');
    table.must(ORGANIZER, call(1, 'decline', 'B'));
    expect(table.try(ORGANIZER, call(2, 'double', 'B'))).toBe('cube.illegal');
  });

  it('stays with its side when the sides are fixed or swapped over', () => {
    const table = new Table('ABCD', [game('cube', 'AB v CD')]);
    table.must(ORGANIZER, call(0, 'double', 'B'));
    table.must(ORGANIZER, call(1, 'decline', 'D'));
    table.must(ORGANIZER, { type: 'game.put', game: game('cube', 'CD v AB') });
    expect(netsOf(table.round)).toEqual({ A: 500, B: 500, C: -500, D: -500 });
    table.must(ORGANIZER, { type: 'game.put', game: game('cube', 'BD v AC') });
    expect(netsOf(table.round)).toEqual({ A: 500, B: -500, C: 500, D: -500 });
  });
});
