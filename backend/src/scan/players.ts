// Sorts the lines of each nine into pars and players, and joins each player's front nine to their back.
import { LIMITS } from '@carryover/core/round/limits';
import { readLabel } from './cells/label';
import { bearing, type PlacedNine } from './findNines';
import { NINE } from './grid/runs';
import { assignOwners, nameEvidence, type Owner } from './names';
import { couldBePars, placeOf, writtenCount, type Line } from './nine';
import { best } from './numbers';
import type { Recognizer } from './text/recognizer';

export interface Half {
  nine: PlacedNine;
  line: Line;
  /** False where it is a guess that this line goes on from the player's other nine. */
  joined: boolean;
}

export interface PlayerLine extends Owner {
  halves: Half[];
}

const MAX_ROWS = LIMITS.foursomeSize + 2;
const NAMED = 4;
/** An unnamed row with less than this share of the fullest row's figures is taken for a note. */
const SPARSEST = 0.4;

const isPrintedPar = (line: Line): boolean => line.printed && couldBePars(line);

async function playersOn(nine: PlacedNine, names: string[], recognize: Recognizer): Promise<PlayerLine[]> {
  const found: { line: Line; evidence: number[] }[] = [];
  for (const line of nine.lines) {
    const label = await readLabel(nine.grid, line.span, recognize);
    const evidence = names.map((name) => nameEvidence(label, name));
    const saysPar = nameEvidence(label, 'Par');
    const isNamed = Math.max(...evidence) > Math.max(NAMED, saysPar);
    const isPar = couldBePars(line) && !isNamed && (line.printed || saysPar > 2 * NAMED);
    if (!isPar) found.push({ line, evidence });
  }
  const fullest = Math.max(...found.map(({ line }) => writtenCount(line)));
  const rows = found
    .filter(({ line, evidence }) => writtenCount(line) > fullest * SPARSEST || Math.max(...evidence) > NAMED)
    .slice(0, MAX_ROWS);
  const owners = assignOwners(
    rows.map((row) => row.evidence),
    names.length,
  );
  return rows.map(({ line }, row) => ({ ...owners[row], halves: [{ nine, line, joined: true }] }));
}

/** A back nine printed beside the front has no names of its own: each player's line simply goes on. */
function carryOn(players: PlayerLine[], back: PlacedNine): PlayerLine[] {
  const fullest = Math.max(...back.lines.filter((line) => !isPrintedPar(line)).map(writtenCount));
  const handwritten = back.lines.filter(
    (line) => !isPrintedPar(line) && writtenCount(line) > fullest * SPARSEST,
  );
  const free = new Set(back.lines);
  const carried = players.map((player, row): PlayerLine => {
    const [{ nine, line }] = player.halves;
    const { offset, height } = placeOf(nine.grid, line.span, 'last');
    const drift = (other: Line): number =>
      Math.abs(placeOf(back.grid, other.span, 'first').offset - offset) / height;
    const inOrder = handwritten.length === players.length;
    const next = inOrder ? handwritten[row] : best([...free], (other) => -drift(other));
    if (next === undefined || (!inOrder && drift(next) > 0.5)) return player;
    free.delete(next);
    const comparable = [nine, back].every(({ grid }) => grid.anchor.firstHole !== null);
    return {
      ...player,
      halves: [
        ...player.halves,
        { nine: back, line: next, joined: inOrder || (comparable && drift(next) < 0.35) },
      ],
    };
  });
  const unowned = handwritten.filter((line) => free.has(line));
  return [
    ...carried,
    ...unowned.map((line) => ({ player: null, named: false, halves: [{ nine: back, line, joined: true }] })),
  ];
}

function mergeByPlayer(front: PlayerLine[], back: PlayerLine[]): PlayerLine[] {
  const partnerOf = (line: PlayerLine, among: PlayerLine[]): PlayerLine | undefined =>
    among.find((other) => line.player !== null && other.player === line.player);
  const merged = front.map((line, row) => {
    const partner = partnerOf(line, back);
    if (partner === undefined) return line;
    const joined = partner.named || (front.length === back.length && back[row] === partner);
    return { ...line, halves: [...line.halves, ...partner.halves.map((half) => ({ ...half, joined }))] };
  });
  return [...merged, ...back.filter((line) => partnerOf(line, front) === undefined)];
}

export async function findPlayers(
  [first, second]: PlacedNine[],
  names: string[],
  recognize: Recognizer,
): Promise<PlayerLine[]> {
  if (first === undefined) return [];
  const players = await playersOn(first, names, recognize);
  if (second === undefined) return players;
  if (bearing(first.grid, second.grid.anchor).along > NINE - 1) return carryOn(players, second);
  return mergeByPlayer(players, await playersOn(second, names, recognize));
}

/** The card's own pars, from the nearest printed row. Of two about as near, the first is the men's. */
export function parsFor({ nine, line }: Half, players: PlayerLine[], roundPars: number[]): number[] {
  const taken = players.flatMap(({ halves }) => halves.map((half) => half.line));
  const rows = nine.lines.filter((other) => couldBePars(other) && !taken.includes(other));
  const stepsFrom = (other: Line): number =>
    nine.grid.rows.indexOf(line.span) - nine.grid.rows.indexOf(other.span);
  const row = best(rows, (other) => (stepsFrom(other) > 0 ? -stepsFrom(other) : stepsFrom(other) - 100));
  return roundPars.map((par, hole) =>
    row?.numbers[hole] >= LIMITS.minPar && row.numbers[hole] <= LIMITS.maxPar ? row.numbers[hole] : par,
  );
}
