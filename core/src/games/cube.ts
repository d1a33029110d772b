// The Cube: each hole is its own bet, which the sides take turns to double.
import type { CubeEvent, Game } from '../round/card';
import { isInOn } from '../round/holes';
import type { GameCard } from './gameCard';
import type { GameRules } from './rules';
import { holeOutcomes, paySide, pickedSides, sideOf, sideStake, type Side, type Sides } from './sides';

const BET = 'holes';
const CAP = 16;

type Call = Pick<CubeEvent, 'action' | 'byPlayer'>;

export interface CubeState {
  /** The hole's value in stakes. */
  value: number;
  /** The side that doubled last. */
  doubler: Side | null;
  /** `offered`: that double has no answer yet. */
  phase: 'open' | 'offered' | 'declined';
}

const UNDOUBLED: CubeState = { value: 1, doubler: null, phase: 'open' };

function problemWith(state: CubeState, action: Call['action'], side: Side | undefined): string | null {
  if (side === undefined) return 'That player is not in this Cube game';
  if (state.phase === 'declined') return 'A double was declined, so this hole is closed to doubling';
  if (action !== 'double') {
    if (state.phase !== 'offered') return 'There is no double to answer';
    return side === state.doubler ? 'The other side answers this double' : null;
  }
  if (state.phase === 'offered') return 'A double is waiting for its answer';
  if (state.value >= CAP) return `The Cube is at its cap of ${CAP}×`;
  return side === state.doubler ? 'A side may not double twice in a row' : null;
}

/** Where one hole's calls leave the Cube. A call that is not legal at its turn is skipped. */
export function cubeState(game: Game, calls: readonly Call[]): CubeState {
  return calls.reduce((state: CubeState, { action, byPlayer }): CubeState => {
    const side = sideOf(game, byPlayer);
    if (side === undefined || problemWith(state, action, side) !== null) return state;
    if (action === 'double') return { ...state, doubler: side, phase: 'offered' };
    return action === 'accept'
      ? { ...state, value: state.value * 2, phase: 'open' }
      : { ...state, phase: 'declined' };
  }, UNDOUBLED);
}

export const cubeCallProblem = (
  game: Game,
  earlierCallsOnThatHole: readonly CubeEvent[],
  call: Call,
): string | null =>
  problemWith(cubeState(game, earlierCallsOnThatHole), call.action, sideOf(game, call.byPlayer));

const bothSidesIn = ({ card, players }: GameCard, sides: Sides, hole: number): boolean =>
  sides.every((side) => side.some((place) => isInOn(card, players[place], hole)));

interface CubeHole extends CubeState {
  winner: Side | null;
}

function cubeHoles(gameCard: GameCard, sides: Sides): CubeHole[] {
  const { card, game, holes } = gameCard;
  const calls = card.cubeEvents.filter(({ gameId }) => gameId === game.id);
  return holeOutcomes(gameCard, sides).map((outcome, position) => {
    const hole = holes[position];
    const { value, doubler, phase } = cubeState(
      game,
      calls.filter((call) => call.hole === hole),
    );
    const conceded = phase === 'declined' && bothSidesIn(gameCard, sides, hole);
    const onScores = outcome ? (outcome > 0 ? 0 : 1) : null;
    return { value, doubler, phase, winner: conceded ? doubler : onScores };
  });
}

export const cube: GameRules = {
  title: 'Cube',
  blurb: 'Every hole is a bet that either side can double',
  hasSides: true,
  spansFoursomes: false,
  minPlayers: 2,
  maxPlayers: 4,
  howItPays: (game) => `A hole is ${sideStake(game)}, and can be doubled up to ${CAP}×`,
  play(gameCard, pay) {
    const sides = pickedSides(gameCard.game);
    cubeHoles(gameCard, sides).forEach(({ value, winner }, position) => {
      if (winner !== null)
        paySide(pay, BET, gameCard.holes[position], sides, winner, value * gameCard.game.stake);
    });
  },
};
