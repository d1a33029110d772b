// The fullest round that the Scorecard is built for: four foursomes and sixteen games, late in the day.
import type { Round } from '@carryover/core/round/round';
import type { Api, RoundSeed, TestUser } from './api';

const NAMES = 'Ben Cy Dee Eli Flo Gus Hal Ivy Jo Kit Lou Max Ned Oz Pia'.split(' ');
const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 4, 5, 4, 4, 3, 4, 5];

type GameSeed = NonNullable<RoundSeed['games']>[number];

const foursomeGames = ([a, b, c, d]: string[]): GameSeed[] => [
  {
    id: `nassau-${a}`,
    type: 'nassau',
    sides: [
      [a, b],
      [c, d],
    ],
    net: true,
    options: { autoPress: true },
  },
  { id: `cube-${a}`, type: 'cube', sides: [[a], [b]], stake: 200 },
  { id: `sixes-${a}`, type: 'sixes', playerIds: [a, b, c, d], net: true },
];

/** The organizer's foursome has played 16 holes, and the other three have played 17. */
export async function createBusyRound(api: Api, organizer: TestUser): Promise<Round> {
  const ids = [organizer.name, ...NAMES];
  const foursomes = [0, 4, 8, 12].map((first) => ids.slice(first, first + 4));
  const round = await api.createRound(organizer, {
    par: PARS,
    players: ids.map((name, seat) => ({
      name,
      handicap: (seat * 7) % 29,
      ...(seat === 0 && { userId: organizer.id }),
    })),
    games: [
      { type: 'skins', net: true, options: { carryover: true } },
      { type: 'skins', id: 'gross-skins', stake: 100 },
      { type: 'stableford', net: true, stake: 100 },
      { type: 'ninepoint', playerIds: ids.slice(1, 4), stake: 100 },
      ...foursomes.flatMap(foursomeGames),
    ],
  });
  const rowOf = (seat: number): number[] =>
    PARS.slice(0, seat < 4 ? 16 : 17).map(
      (par, slot) => par - 1 + ((((seat + 3) * (slot + 5) + slot * slot) % 7) % 4),
    );
  await api.score(organizer, round, Object.fromEntries(ids.map((id, seat) => [id, rowOf(seat)])));
  return round;
}
