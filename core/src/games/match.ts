// Match play over a run of holes, as Nassau and Sixes use it. A match is worth its stake to whoever leads it.
import type { GameCard } from './gameCard';
import type { Pay } from './rules';
import { paySide, sideAhead, type HoleOutcome, type Sides } from './sides';

export interface Match {
  bet: string;
  /** Positions, both included. */
  first: number;
  last: number;
  sides: Sides;
  /** For every position of the round. */
  outcomes: readonly HoleOutcome[];
}

/** A hole's entry is the change in what the match stands at. */
export function payMatch({ game, holes }: GameCard, match: Match, pay: Pay): void {
  let lead = 0;
  for (let position = match.first; position <= match.last; position++) {
    const outcome = match.outcomes[position];
    if (!outcome) continue;
    const leaderChanged = lead === 0 || lead + outcome === 0;
    if (leaderChanged) paySide(pay, match.bet, holes[position], match.sides, sideAhead(outcome), game.stake);
    lead += outcome;
  }
}

/** How many holes the first side is up after a position, by default the match's last. */
export function leadOf({ first, last, outcomes }: Match, through = last): number {
  let lead = 0;
  for (let position = first; position <= through; position++) lead += outcomes[position] ?? 0;
  return lead;
}
