// The presses in a round's Nassaus.
import type { Card, Press } from '../round/card';
import { gameCardsOf } from './index';
import type { GameCard } from './gameCard';
import { nassauBets, type Segment } from './nassau';

export interface StandingPress extends Press {
  segment: Segment;
}

const nassausOf = (card: Card): GameCard[] =>
  gameCardsOf(
    card,
    card.games.filter(({ type }) => type === 'nassau'),
  );

/** Manual and automatic presses. An automatic one has `initiatedBy: AUTOMATIC`. */
export const allPresses = (card: Card): StandingPress[] =>
  nassausOf(card).flatMap((gameCard) =>
    nassauBets(gameCard).flatMap(({ segment, first, initiatedBy }) =>
      initiatedBy === undefined
        ? []
        : { gameId: gameCard.game.id, segment, startHole: gameCard.holes[first], initiatedBy },
    ),
  );
