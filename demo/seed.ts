// Fills an empty server, through its API, with an account, a live round and a few finished ones.
import type { Round } from '@carryover/core/round/round';
import { Api, PASSWORD, type RoundSeed } from '../e2e/support/api';

const PAR = [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4];
const STROKE_INDEX = [7, 3, 15, 11, 1, 9, 17, 13, 5, 4, 16, 12, 2, 8, 10, 18, 14, 6];
const OVER_PAR = [0, 1, 1, 0, 2, -1, 1, 0, 1, 2, 0, 1, 0];
const HOLES_PLAYED = 6;

export const DEMO = {
  email: 'ana@example.com',
  password: PASSWORD,
  organizerPhone: '+14155550101',
  placeholderPhone: '+14155550102',
};

export interface Seeded {
  live: Round;
  /** The live round's first nine in full, as a paper card would have it. */
  frontNine: { par: number[]; rows: { name: string; strokes: number[] }[] };
}

const NAMES = ['Ana', 'Ben', 'Cy', 'Dee'];

/** Each player steps through the pattern at a different pace on each day, so no two cards match. */
const cardsOn = (day: number, holes: number): Record<string, number[]> =>
  Object.fromEntries(
    NAMES.map((name, seat) => [
      name,
      PAR.slice(0, holes).map(
        (par, hole) => par + OVER_PAR[(hole * (seat + 2) + day * (seat + 3)) % OVER_PAR.length],
      ),
    ]),
  );

export async function seed(url: string): Promise<Seeded> {
  const api = new Api(url);
  const ana = await api.signUp('Ana', { email: DEMO.email, phone: DEMO.organizerPhone });
  const setup = (courseName: string, games: RoundSeed['games']): RoundSeed => ({
    courseName,
    par: PAR,
    strokeIndex: STROKE_INDEX,
    players: [
      { name: 'Ana', userId: ana.id, handicap: 9 },
      { name: 'Ben', phone: DEMO.placeholderPhone, handicap: 12 },
      { name: 'Cy', handicap: 15 },
      { name: 'Dee', handicap: 7 },
    ],
    games,
  });
  const usual: RoundSeed['games'] = [
    { type: 'nassau', net: true, sides: [['Ana'], ['Ben']], options: { autoPress: true, pressAt: 2 } },
    { type: 'skins', stake: 200, options: { carryover: true } },
  ];
  const past = [
    setup('Heron Point', [{ type: 'ninepoint', stake: 100, playerIds: ['Ana', 'Ben', 'Cy'] }]),
    setup('Old Mill', [
      { type: 'sixes', stake: 1000 },
      { type: 'stableford', stake: 100, net: true },
    ]),
    setup('Old Mill', usual),
  ];
  for (const [day, roundSeed] of past.entries()) {
    const round = await api.createRound(ana, roundSeed);
    await api.score(ana, round, cardsOn(day, 18));
    await api.finish(ana, round);
  }

  const cube = {
    type: 'cube',
    stake: 100,
    sides: [
      ['Ana', 'Cy'],
      ['Ben', 'Dee'],
    ],
  } satisfies (typeof usual)[0];
  const live = await api.createRound(ana, setup('Old Mill', [...usual, cube]));
  await api.score(ana, live, cardsOn(past.length, HOLES_PLAYED));
  const rows = Object.entries(cardsOn(past.length, 9)).map(([name, strokes]) => ({ name, strokes }));
  return { live, frontNine: { par: PAR.slice(0, 9), rows } };
}
