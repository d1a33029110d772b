// One nine's table: its rows, each with the corners of nine hole cells and the total that follows them.
import { between, pixel, type Point, type Raster } from '../image/raster';
import { best, mean, median, offsets, pairs, quantile, range } from '../numbers';
import type { Anchor } from './anchors';
import { traceColumns } from './columns';
import { heightBetween, traceRules, type Rule, type Span } from './rows';
import { NINE } from './runs';
import { coverage, sheetAround, type Sheet } from './sheet';

export interface Grid {
  anchor: Anchor;
  sheet: Sheet;
  rows: Span[];
}

/** A point past the last hole's line, in hole widths. */
const beyond = (rule: Rule, widths: number): Point => between(rule[NINE - 2], rule[NINE], 1 + widths / 2);

function withTotalColumn(sheet: Sheet, rows: Span[]): Span[] {
  const width = best(
    range(60).map((step) => 0.85 + step / 50),
    (widths) =>
      mean(
        rows.map(
          ({ top, bottom }) => coverage(sheet.upright, beyond(top, widths), beyond(bottom, widths)) ** 2,
        ),
      ) -
      0.25 * Math.abs(widths - 1.2),
  );
  const extended = (rule: Rule): Rule => [...rule, beyond(rule, width)];
  return rows.map((row) => ({ top: extended(row.top), bottom: extended(row.bottom) }));
}

/** Where tables are stacked, the rows between two lines of hole numbers belong to the upper one. */
export function fitGrid(photo: Raster, anchor: Anchor, others: readonly Anchor[]): Grid {
  const sheet = sheetAround(photo, anchor);
  const places = anchor.places.map(sheet.fromPhoto);
  const middle = places[NINE >> 1];
  const columns = traceColumns(sheet, places);
  const stacked = others
    .map((other) => sheet.fromPhoto(other.places[NINE >> 1]))
    .filter(
      ({ x, y }) => x > columns(0, y) && x < columns(NINE, y) && Math.abs(y - middle.y) > anchor.figureSize,
    )
    .map(({ y }) => y);
  const start = { places, figureSize: anchor.figureSize };
  const above = traceRules(sheet, columns, start, 0).slice(
    0,
    stacked.some((y) => y < middle.y) ? 1 : undefined,
  );
  const floor = Math.min(sheet.picture.height, ...stacked.filter((y) => y > middle.y));
  const rules = [...above.reverse(), ...traceRules(sheet, columns, start, floor)];
  const spans = rules
    .slice(1)
    .map((bottom, index) => ({ top: rules[index], bottom }))
    .filter(({ top, bottom }) => heightBetween(top, bottom) > Math.max(anchor.figureSize, sheet.pitch * 0.3));
  // Advertisements and the table that the card lies on have level edges too, but not the column lines.
  const ruled = spans.map(({ top, bottom }) =>
    median(top.map((corner, line) => coverage(sheet.upright, corner, bottom[line]))),
  );
  const rows = spans.filter((_, row) => ruled[row] > quantile(ruled, 0.7) * 0.3);
  return { anchor, sheet, rows: withTotalColumn(sheet, rows) };
}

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
