// Stableford: points against par, and every pair of players settles the gap between them.
import { formatMoney } from '../money/format';
import { parOf } from '../round/holes';
import { OUT } from './gameCard';
import type { GameRules } from './rules';

const BET = 'points';

const pointsFor = (score: number, par: number): number => Math.min(5, Math.max(0, 2 + par - score));

export const stableford: GameRules = {
  title: 'Stableford',
  blurb: 'Points against par: 2 for a par, 3 for a birdie',
  hasSides: false,
  spansFoursomes: true,
  minPlayers: 2,
  maxPlayers: 16,
  howItPays: ({ stake }) => `Each point ahead of another player is ${formatMoney(stake)} from them`,
  play({ card, game, holes, scores }, pay) {
    scores.forEach((onHole, position) => {
      if (onHole === null) return;
      const hole = holes[position];
      const par = parOf(card, hole);
      const points = onHole.map((score) => pointsFor(score, par));
      for (let one = 1; one < points.length; one++) {
        if (onHole[one] === OUT) continue;
        for (let other = 0; other < one; other++) {
          const gap = points[one] - points[other];
          if (gap === 0 || onHole[other] === OUT) continue;
          if (gap > 0) pay(BET, hole, other, one, gap * game.stake);
          else pay(BET, hole, one, other, -gap * game.stake);
        }
      }
    });
  },
};
