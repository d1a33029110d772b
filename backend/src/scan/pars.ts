// The pars that a player's line is measured against: the card's own, since the round's may be just the default 4s.
import { ENTRIES, oddsAt, pooled } from './cells/figures';
import { couldBePars, type Line } from './nine';
import { best } from './numbers';
import type { Half, PlayerLine } from './players';

/** How readily each par is believed. Blurred fours and fives look like sixes, which few courses have. */
const PLAUSIBLE: Record<number, number> = { 3: 1, 4: 1, 5: 1, 6: 0.02 };
/** The round's own par stands where the card says less than this for any other. */
const ROUND_PAR_ODDS = 0.01;

/** The nearest par row above the line, or failing that below it, where the women's usually is. */
function parRowFor({ nine, line }: Half, players: PlayerLine[]): Line | undefined {
  const taken = players.flatMap(({ halves }) => halves.map((half) => half.line));
  const isParRow = (other: Line): boolean => couldBePars(other) && !taken.includes(other);
  return nine.lines.slice(0, nine.lines.indexOf(line)).findLast(isParRow) ?? nine.lines.find(isParRow);
}

export function parsFor(half: Half, players: PlayerLine[], roundPars: number[]): number[] {
  const looks = parRowFor(half, players)?.looks ?? [];
  return roundPars.map((roundPar, hole) => {
    const all = oddsAt(looks, hole);
    if (all.length === 0) return roundPar;
    const odds = pooled(all);
    return best(
      Object.keys(PLAUSIBLE).map(Number),
      (par) =>
        odds[ENTRIES.indexOf(String(par))] * (par === roundPar ? 1 : PLAUSIBLE[par]) +
        (par === roundPar ? ROUND_PAR_ODDS : 0),
    );
  });
}
