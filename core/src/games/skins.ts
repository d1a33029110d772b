// Skins: the one lowest score on a hole takes a stake from everyone else.
import { formatMoney } from '../money/format';
import { countIn, OUT, type GameCard } from './gameCard';
import type { GameRules } from './rules';

const BET = 'skins';

interface SkinsHole {
  /** This hole's skin and those carried to it. */
  skins: number;
  /** Null if the hole does not count. */
  scores: number[] | null;
  /** Null if nobody won it outright. */
  winner: number | null;
}

function outrightWinner(scores: readonly number[]): number | null {
  const lowest = Math.min(...scores);
  const place = scores.indexOf(lowest);
  return place === scores.lastIndexOf(lowest) ? place : null;
}

function skinsHoles(gameCard: GameCard): SkinsHole[] {
  let carried = 0;
  return gameCard.scores.map((scores) => {
    const skins = carried + 1;
    if (scores === null || countIn(scores) < 2) return { skins, scores: null, winner: null };
    const winner = outrightWinner(scores);
    carried = winner === null && gameCard.game.options.carryover ? skins : 0;
    return { skins, scores, winner };
  });
}

export const skins: GameRules = {
  title: 'Skins',
  blurb: 'Win a hole outright and everyone pays you',
  hasSides: false,
  spansFoursomes: true,
  minPlayers: 2,
  maxPlayers: 16,
  howItPays({ stake, playerIds }) {
    const others = playerIds.length - 1;
    const payers =
      others > 1 ? `each of ${others} players` : others === 1 ? 'the other player' : 'each other player';
    return `A skin is ${formatMoney(stake)} from ${payers}`;
  },
  play(gameCard, pay) {
    skinsHoles(gameCard).forEach(({ skins, scores, winner }, position) => {
      if (scores === null || winner === null) return;
      for (let place = 0; place < scores.length; place++) {
        if (place === winner || scores[place] === OUT) continue;
        pay(BET, gameCard.holes[position], place, winner, skins * gameCard.game.stake);
      }
    });
  },
};
