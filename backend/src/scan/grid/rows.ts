// Finds the lines between a nine's rows one after another, each shaped like the last, so a bent card is followed.
import type { Point } from '../image/raster';
import { best, interpolate, lerp, mean, offsets, range, sum } from '../numbers';
import { LINES, type Columns } from './columns';
import { NINE } from './runs';
import { coverage, type Sheet } from './sheet';

/** A ruled line, as the points where it crosses the ten column lines. */
export type Rule = Point[];

export interface Span {
  top: Rule;
  bottom: Rule;
}

const MIN_GAP = 7;
const MIN_COVERAGE = 0.64;
const TALLEST_ROW = 3.2;
const MAX_RULES = 40;

export const heightBetween = (a: Rule, b: Rule): number => mean(LINES.map((line) => b[line].y - a[line].y));

/** Squared, because the top of a row of yardages covers much of a cell's width but never all of it. */
const onRule = (sheet: Sheet, from: Point, to: Point): number => coverage(sheet.level, from, to, 14) ** 2;

/** Lets each crossing move on its own, which is how a crease is followed. */
function settle(sheet: Sheet, rule: Rule): Rule {
  const moves = offsets(sheet.pitch * 0.2);
  const moved = (line: number, dy: number): Point => ({ x: rule[line].x, y: rule[line].y + dy });
  let paths = moves.map((dy) => ({ moves: [dy], score: -0.012 * Math.abs(dy) }));
  for (const line of range(NINE, 1))
    paths = moves.map((dy) => {
      const scoreVia = (path: (typeof paths)[number]): number => {
        const last = path.moves[line - 1];
        if (Math.abs(dy - last) > sheet.pitch * 0.12) return -Infinity;
        const cost = 0.012 * Math.abs(dy) + 0.045 * Math.abs(dy - last);
        return path.score + onRule(sheet, moved(line - 1, last), moved(line, dy)) - cost;
      };
      const path = best(paths, scoreVia);
      return { moves: [...path.moves, dy], score: scoreVia(path) };
    });
  const found = best(paths, (path) => path.score).moves.map((dy, line) => moved(line, dy));
  // A line is several pixels thick, and the search stops at whichever edge it met first.
  return found.map(({ x, y }, line) => {
    const sides = [found[line - 1], found[line + 1]].filter((side) => side !== undefined);
    const weights = offsets(3).map((dy) =>
      sum(sides.map((side) => onRule(sheet, { x, y: y + dy }, { x: side.x, y: side.y + dy }))),
    );
    return { x, y: y + sum(offsets(3).map((dy, index) => dy * weights[index])) / (sum(weights) + 0.5) };
  });
}

function nextRule(
  sheet: Sheet,
  columns: Columns,
  last: Rule,
  direction: number,
  nearest: number,
): Rule | null {
  const ruleAt = (gap: number, tilt: number): Rule =>
    LINES.map((line) => {
      const y = last[line].y + direction * gap + lerp(-tilt, tilt, line / NINE);
      return { x: columns(line, y), y };
    });
  const covered = (rule: Rule): number =>
    mean(range(NINE).map((hole) => onRule(sheet, rule[hole], rule[hole + 1])));
  const candidateAt = (gap: number): Rule =>
    best(
      offsets(2 + gap * 0.08).map((tilt) => ruleAt(gap, tilt)),
      covered,
    );
  for (let gap = nearest; gap < sheet.pitch * TALLEST_ROW; gap++) {
    if (covered(candidateAt(gap)) < MIN_COVERAGE * 0.6) continue;
    const peak = best(range(5, gap).map(candidateAt), covered);
    const rule = settle(sheet, peak);
    if (covered(rule) >= MIN_COVERAGE && heightBetween(last, rule) * direction >= nearest - 1) return rule;
    gap += 3;
  }
  return null;
}

/** The rules from the anchor outward, nearest first, until they give out or pass the height `limit`. */
export function traceRules(
  sheet: Sheet,
  columns: Columns,
  anchor: { places: Point[]; figureSize: number },
  limit: number,
): Rule[] {
  const heights = anchor.places.map((place) => place.y);
  const middle = LINES.map((line) => {
    const y = mean(
      [-0.5, 0.5].map((side) => interpolate(heights, Math.min(8, Math.max(0, line - 0.5 + side)))),
    );
    return { x: columns(line, y), y };
  });
  const direction = Math.sign(limit - middle[0].y);
  const rules: Rule[] = [];
  let rule = nextRule(sheet, columns, middle, direction, anchor.figureSize * 0.6);
  while (rule !== null && rules.length < MAX_RULES && (limit - rule[NINE >> 1].y) * direction > 0) {
    rules.push(rule);
    rule = nextRule(sheet, columns, rule, direction, MIN_GAP);
  }
  return rules;
}
