// Follows the ten lines between a nine's holes away from its anchor. They move as one comb, so faint ones keep up.
import type { Point } from '../image/raster';
import { best, interpolate, lerp, mean, offsets, pairs, range, sum } from '../numbers';
import { NINE } from './runs';
import { coverage, type Sheet } from './sheet';

/** Where a line crosses a given height. Line 0 is before the first hole, and line 9 after the last. */
export type Columns = (line: number, y: number) => number;

interface Comb {
  xs: number[];
  slopes: number[];
}

export const LINES = range(NINE + 1);

const fan = ([first, last]: readonly number[], line: number): number => lerp(first, last, line / NINE);

function fit(
  sheet: Sheet,
  x: number,
  slope: number,
  y: number,
  from: number,
  to: number,
  samples?: number,
): number {
  const at = (offset: number): Point => ({ x: x + slope * offset, y: y + offset });
  // A path through a column of figures is partly on strokes, which must count for nothing.
  return (Math.max(0, coverage(sheet.upright, at(from), at(to), samples) - 0.25) / 0.75) ** 1.5;
}

/** The lines lie about halfway between the anchor's figures, and lean as the camera did. */
function combAt(sheet: Sheet, places: Point[], y: number): Comb {
  const { pitch } = sheet;
  const between = (values: number[], line: number): number => interpolate(values, line - 0.5);
  const placeXs = places.map((place) => place.x);
  const placeYs = places.map((place) => place.y);
  const leans = offsets(24).map((step) => step / 60);
  const shifts = offsets(pitch * 0.35);
  const options = LINES.map((line) =>
    leans.map((slope) => {
      const middle = between(placeXs, line) + slope * (y - between(placeYs, line));
      const scoreAt = (shift: number): number =>
        fit(sheet, middle + shift, slope, y, -3 * pitch, 0, 40) +
        fit(sheet, middle + shift, slope, y, 0, 3 * pitch, 40) -
        (0.4 * Math.abs(shift)) / pitch -
        0.3 * Math.abs(slope);
      const shift = best(shifts, scoreAt);
      return { x: middle + shift, slope, score: scoreAt(shift) };
    }),
  );
  const choose = (ends: number[]) =>
    LINES.map((line) => options[line][leans.indexOf(Math.round(fan(ends, line) * 60) / 60)]);
  const plausible = pairs(leans, leans).filter(([first, last]) => Math.abs(first - last) < 0.3);
  const ends = best(plausible, (candidate) => sum(choose(candidate).map((option) => option.score)));
  return { xs: choose(ends).map((option) => option.x), slopes: LINES.map((line) => fan(ends, line)) };
}

function advance(sheet: Sheet, { xs, slopes }: Comb, y: number, step: number): Comb {
  const expected = xs.map((x, line) => x + slopes[line] * step);
  const reach = Math.max(2, Math.round(sheet.pitch * 0.06));
  const scores = LINES.map((line) =>
    range(2 * reach + 3, -reach - 1).map((shift) =>
      fit(sheet, expected[line] + shift, slopes[line], y, -step, step),
    ),
  );
  const scoreAt = (line: number, shift: number): number => interpolate(scores[line], shift + reach + 1);
  const ends = best(
    pairs(offsets(reach), offsets(reach)),
    (moves) => sum(LINES.map((line) => scoreAt(line, fan(moves, line)))) - 0.06 * sum(moves.map(Math.abs)),
  );
  return {
    xs: LINES.map((line) => {
      // A line leaves the comb only for ruling that runs on through several rows, as no figure does.
      const x = expected[line] + fan(ends, line);
      const own = (shift: number): number =>
        fit(sheet, x + shift, slopes[line], y, -2 * step, 2 * step, 28) -
        (Math.abs(shift) > 0 ? 0.08 : 0) -
        (1.2 * Math.abs(shift)) / sheet.pitch;
      return x + best(offsets(sheet.pitch * 0.2), own);
    }),
    slopes: LINES.map((line) => slopes[line] + (0.3 * fan(ends, line)) / step),
  };
}

export function traceColumns(sheet: Sheet, places: Point[]): Columns {
  const startY = mean(places.map((place) => place.y));
  const start = combAt(sheet, places, startY);
  const spacing = sheet.pitch / 2;
  const follow = (step: number): Comb[] => {
    const combs = [start];
    for (let y = startY + step; y > -spacing && y < sheet.picture.height + spacing; y += step)
      combs.push(advance(sheet, combs[combs.length - 1], y, step));
    return combs.slice(1);
  };
  const above = follow(-spacing).reverse();
  const combs = [...above, start, ...follow(spacing)];
  const tracks = LINES.map((line) => combs.map((comb) => comb.xs[line]));
  return (line, y) => interpolate(tracks[line], above.length + (y - startY) / spacing);
}
