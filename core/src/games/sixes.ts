// Sixes: three best-ball matches, with a new partner in each.
import { formatMoney } from '../money/format';
import type { GameCard } from './gameCard';
import { payMatch, type Match } from './match';
import type { GameRules } from './rules';
import { holeOutcomes, type Sides } from './sides';

// prettier-ignore
const PAIRINGS: Sides[] = [[[0, 1], [2, 3]], [[0, 2], [1, 3]], [[0, 3], [1, 2]]];

function sixesMatches(gameCard: GameCard): Match[] {
  const length = gameCard.holes.length / PAIRINGS.length;
  return PAIRINGS.map((sides, index) => ({
    bet: `match-${index + 1}`,
    first: index * length,
    last: (index + 1) * length - 1,
    sides,
    outcomes: holeOutcomes(gameCard, sides),
  }));
}

export const sixes: GameRules = {
  title: 'Sixes',
  blurb: 'Three best-ball matches, a new partner in each',
  hasSides: false,
  spansFoursomes: false,
  minPlayers: 4,
  maxPlayers: 4,
  howItPays: ({ stake }) => `Each of the three matches is ${formatMoney(stake)} a player`,
  play(gameCard, pay) {
    for (const match of sixesMatches(gameCard)) payMatch(gameCard, match, pay);
  },
};
