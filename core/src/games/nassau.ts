// Nassau: front, back and overall matches, and the presses on them.
import { hasHole, positionOf, type Layout } from '../round/holes';
import type { GameCard } from './gameCard';
import { payMatch, type Match } from './match';
import type { GameRules } from './rules';
import { holeOutcomes, pickedSides, sideStake } from './sides';

export type Segment = 'front' | 'back' | 'overall';

export const AUTOMATIC = 'auto';
export const DEFAULT_PRESS_AT = 2;

export interface NassauBet extends Match {
  segment: Segment;
  /** Only a press has this: the player who pressed, or `AUTOMATIC`. */
  initiatedBy?: string;
}

/** Presses run to the end of a nine, so they can start on any hole but a nine's first. */
export const canStartPress = (layout: Layout, startHole: number): boolean =>
  hasHole(layout, startHole) && positionOf(layout, startHole) % 9 !== 0;

/** The position of the hole on which a side first goes `down` holes down. */
function firstDownAt({ first, last, outcomes }: Match, down: number): number | undefined {
  let lead = 0;
  for (let position = first; position <= last; position++) {
    lead += outcomes[position] ?? 0;
    if (Math.abs(lead) >= down) return position;
  }
  return undefined;
}

/** A nine's own bet, then its presses by start hole. */
function withPresses({ card, game, holes }: GameCard, opening: NassauBet): NassauBet[] {
  const pressedBy = new Map<number, string>();
  for (const { gameId, startHole, initiatedBy } of card.presses) {
    if (gameId === game.id && !pressedBy.has(startHole)) pressedBy.set(startHole, initiatedBy);
  }
  const bets: NassauBet[] = [];
  for (let first = opening.first; first <= opening.last; first++) {
    const initiatedBy = pressedBy.get(holes[first]);
    if (first > opening.first && initiatedBy === undefined) continue;
    const bet =
      first === opening.first ? opening : { ...opening, bet: `press-${holes[first]}`, first, initiatedBy };
    bets.push(bet);
    const downAt = game.options.autoPress
      ? firstDownAt(bet, game.options.pressAt ?? DEFAULT_PRESS_AT)
      : undefined;
    if (downAt !== undefined && !pressedBy.has(holes[downAt + 1]))
      pressedBy.set(holes[downAt + 1], AUTOMATIC);
  }
  return bets;
}

/** Every bet in playing order, with overall last on 18 holes. */
export function nassauBets(gameCard: GameCard): NassauBet[] {
  const sides = pickedSides(gameCard.game);
  const outcomes = holeOutcomes(gameCard, sides);
  const opening = (segment: Segment, first: number, last: number): NassauBet => ({
    bet: segment,
    segment,
    first,
    last,
    sides,
    outcomes,
  });
  if (gameCard.card.holes === 9) return withPresses(gameCard, opening('overall', 0, 8));
  const nine = (first: number): NassauBet[] =>
    withPresses(gameCard, opening(gameCard.holes[first] === 1 ? 'front' : 'back', first, first + 8));
  return [...nine(0), ...nine(9), opening('overall', 0, 17)];
}

export const nassau: GameRules = {
  title: 'Nassau',
  blurb: 'Match play: front, back and overall, with presses',
  hasSides: true,
  spansFoursomes: false,
  minPlayers: 2,
  maxPlayers: 4,
  howItPays: (game) => `Each match and each press is ${sideStake(game)}`,
  play(gameCard, pay) {
    for (const bet of nassauBets(gameCard)) payMatch(gameCard, bet, pay);
  },
};
