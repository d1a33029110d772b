// Points games in words, as Stableford, 6-Point and 9-Point share them.
import { countOf } from '../money/countOf';
import type { GameCard } from './gameCard';
import type { BetStory } from './rules';
import { nameAt, viewerPlace, type Voice } from './voice';

/** By position, then place. Null for a hole that does not count, or a player who is not in on it. */
export type PointsTable = ((number | null)[] | null)[];

/** More rivals than this are summed up, not listed. */
const MOST_LISTED = 3;

const totalsOf = ({ players }: GameCard, table: PointsTable): number[] =>
  players.map((_, place) => table.reduce((sum, points) => sum + (points?.[place] ?? 0), 0));

/** Places from the most points to the fewest. */
const ranking = (totals: readonly number[]): number[] =>
  totals.map((_, place) => place).sort((one, other) => totals[other] - totals[one]);

/** "2 pts v 3, 1, 0", or in a large field "2 pts v 21 by 15 others". */
function against(points: readonly (number | null)[], place: number): string {
  const others = points.filter((each, other): each is number => each !== null && other !== place);
  const sum = others.reduce((total, each) => total + each, 0);
  const rivals = others.length > MOST_LISTED ? `${sum} by ${others.length} others` : others.join(', ');
  return `${countOf(points[place] ?? 0, 'pt')} v ${rivals}`;
}

export function pointsStory(
  gameCard: GameCard,
  bet: string,
  table: PointsTable,
  place: number,
  voice: Voice,
): BetStory {
  let running = 0;
  const holes = table.map((points) => {
    if (points === null) return null;
    running += points[place] ?? 0;
    const result = points[place] === null ? 'Not playing' : against(points, place);
    return { result, standing: String(running) };
  });
  const totals = totalsOf(gameCard, table);
  const others = totals.map((_, other) => other).filter((other) => other !== place);
  const rivals =
    others.length > MOST_LISTED
      ? ranking(totals)
          .filter((other) => other !== place)
          .slice(0, 1)
      : others;
  const theirs = rivals
    .map((other) => `${nameAt(gameCard, voice, other, 'You')} ${totals[other]}`)
    .join(', ');
  const status = `${countOf(totals[place], 'point')} · ${others.length > MOST_LISTED ? 'best of the rest: ' : ''}${theirs}`;
  return { bet, title: 'Points', status, standingLabel: 'Points', first: 0, holes };
}

/** The leader after a position, and the reader if that is someone else: "Ana 14, you 12". */
export function pointsLine(gameCard: GameCard, table: PointsTable, position: number, voice: Voice): string {
  const totals = totalsOf(gameCard, table.slice(0, position + 1));
  if (totals.every((total) => total === totals[0])) return 'level';
  const [leader, runnerUp] = ranking(totals);
  const viewer = viewerPlace(gameCard, voice);
  const shown = [leader, viewer < 0 || viewer === leader ? runnerUp : viewer];
  return shown.map((place) => `${nameAt(gameCard, voice, place, 'you')} ${totals[place]}`).join(', ');
}

/** The reader's points on a hole or, for an onlooker, the best. */
export function pointsResult(
  gameCard: GameCard,
  table: PointsTable,
  position: number,
  voice: Voice,
): string | null {
  const points = table[position];
  if (points === null) return null;
  const own = points[viewerPlace(gameCard, voice)] ?? null;
  if (own !== null) return `${countOf(own, 'point')} for you`;
  const earned = points.map((each) => each ?? 0);
  const [best, second] = ranking(earned);
  const scorer = earned[best] === earned[second] ? 'at best' : `for ${nameAt(gameCard, voice, best, 'you')}`;
  return `${countOf(earned[best], 'point')} ${scorer}`;
}
