// Finds the space before a row's first hole, where its name is written.
import { between, pixel, type Point } from '../image/raster';
import { best, median, offsets, pairs, quantile, range } from '../numbers';
import type { Grid } from './grid';
import type { Rule, Span } from './rows';
import { coverage } from './sheet';

/** Of half a hole's width each. */
const LABEL_STEPS = 15;

/** The row's heading, found by following its two rules back from the first hole until they or the card end. */
export function labelSpan({ sheet }: Grid, row: Span): Span {
  const [top, bottom] = [row.top, row.bottom].map(([first, second]) => [first, between(first, second, 0.5)]);
  const ahead = ([end, before]: Rule, dy: number): Point => ({
    x: 2 * end.x - before.x,
    y: 2 * end.y - before.y + dy,
  });
  const paperAt = (from: Point, to: Point): number =>
    quantile(
      range(12, 2)
        .map((step) => between(from, to, step / 15))
        .map(({ x, y }) => pixel(sheet.picture, x, y)),
      0.9,
    );
  const papers = [paperAt(top[1], bottom[1])];
  for (let step = 0; step < LABEL_STEPS; step++) {
    const ruled = ([shared, spread]: [number, number]): number =>
      coverage(sheet.level, top[0], ahead(top, shared - spread)) +
      coverage(sheet.level, bottom[0], ahead(bottom, shared + spread)) -
      0.06 * Math.abs(shared) -
      0.15 * Math.abs(spread);
    const move = best(pairs(offsets(sheet.pitch * 0.06), offsets(1)), ruled);
    const [nextTop, nextBottom] = [ahead(top, move[0] - move[1]), ahead(bottom, move[0] + move[1])];
    const paper = paperAt(nextTop, nextBottom);
    const isOffCard = nextTop.x < 0 || Math.abs(paper / median(papers) - 1) > 0.3;
    if (step > 2 && isOffCard) break;
    top.unshift(nextTop);
    bottom.unshift(nextBottom);
    papers.push(paper);
    if (step > 2 && ruled(move) < 0.45) break;
  }
  return { top: top.slice(0, -1), bottom: bottom.slice(0, -1) };
}
