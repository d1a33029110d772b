// Reads the heading of a row: a player's name, or the word "Par".
import type { Grid } from '../grid/grid';
import { labelSpan } from '../grid/labelSpan';
import type { Span } from '../grid/rows';
import { type Blob, findBlobs } from '../image/blobs';
import { boxAround, centreOf, crop, heightOf, transposed, turnedClockwise, widthOf } from '../image/raster';
import { blurred, thickened } from '../image/filters';
import type { Box, Raster } from '../image/raster';
import type { Frame, Recognizer } from '../text/recognizer';
import { readStrip, type Setting } from '../text/strip';
import { bandBetween, lifted } from './ink';

/** Runs of strokes along the row, split wherever more than `gap` pixels are bare. */
function clusters(strokes: Box[], gap: number): Box[] {
  const found: Box[] = [];
  for (const stroke of strokes.toSorted((a, b) => a.left - b.left)) {
    const last = found.at(-1);
    if (last !== undefined && stroke.left - last.right <= gap)
      found[found.length - 1] = boxAround([last, stroke]);
    else found.push(stroke);
  }
  return found;
}

/** A second opinion costs time, so it is asked for only where the first left a name in doubt. */
export type Attempt = 'first' | 'second';

const SETTINGS: Record<Attempt, Setting> = {
  first: { height: 40, gap: 6, stretch: 0.85 },
  second: { height: 32, gap: 4, stretch: 1.3 },
};

/** One reading for each way that the heading may have been written. */
export async function readLabel(
  grid: Grid,
  row: Span,
  attempt: Attempt,
  recognize: Recognizer,
): Promise<Frame[][]> {
  const { downward } = grid.anchor;
  const { ink, cells, level } = bandBetween(grid.sheet, labelSpan(grid, row), downward, 'anywhere');
  const space = boxAround(cells);
  // Scraps of ruling and the card's edge: thin and as tall as the row, or flat and long.
  const isRuling = (blob: Blob): boolean =>
    (heightOf(blob) > heightOf(space) * 0.85 && widthOf(blob) < 9) ||
    (heightOf(blob) < heightOf(space) * 0.5 && widthOf(blob) > Math.max(40, heightOf(blob) * 4.5));
  const isWriting = (blob: Blob): boolean =>
    Math.abs(centreOf(blob).y - centreOf(space).y) < heightOf(space) * 0.48 &&
    centreOf(blob).x < space.right &&
    !isRuling(blob);
  const strokes = findBlobs(ink, level, 16).filter(isWriting);
  if (strokes.length === 0) return [];
  const { alone } = lifted(ink, strokes, level);
  const writing = attempt === 'first' ? alone : blurred(thickened(alone), 1);
  const cut = (gap: number): Raster[] =>
    clusters(strokes, gap)
      .filter((box) => Math.max(heightOf(box), downward ? widthOf(box) : 0) >= 12)
      .map((box) =>
        crop(writing, {
          ...box,
          top: Math.max(box.top, space.top - 6),
          bottom: Math.min(box.bottom, space.bottom + 10),
        }),
      );

  const words = cut(22);
  const clockwise = words.map((word) => turnedClockwise(transposed(word)));
  // Above a column, a name is written sideways in either direction, letter under letter, or level and small.
  const ways = downward
    ? [
        clockwise.toReversed(),
        clockwise.map((word) => turnedClockwise(turnedClockwise(word))),
        cut(0).map(transposed),
      ]
    : [words];
  const readings: Frame[][] = [];
  for (const pieces of ways) readings.push((await readStrip(recognize, pieces, SETTINGS[attempt])).flat());
  return readings;
}
