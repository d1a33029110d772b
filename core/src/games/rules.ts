// What a game must provide. Each game's file gives one of these, and `index.ts` lists them.
import type { Game } from '../round/card';
import type { GameCard } from './gameCard';

/** Records one ledger entry. `from` and `to` are places in the game's `playerIds`; `cents` may be 0. */
export type Pay = (bet: string, hole: number, from: number, to: number, cents: number) => void;

export interface GameRules {
  title: string;
  /** One line for choosing a game, before it has a stake or players. */
  blurb: string;
  /** The organizer picks two sides. */
  hasSides: boolean;
  spansFoursomes: boolean;
  minPlayers: number;
  maxPlayers: number;
  howItPays(game: Game): string;
  /** Calls `pay` for all the money that has moved. This runs on every tap, so it builds no words. */
  play(gameCard: GameCard, pay: Pay): void;
}
