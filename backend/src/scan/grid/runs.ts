// Finds marks that stand evenly spaced along a line, as a card's hole numbers and pars do.
import { distance, type Point } from '../image/raster';
import { best } from '../numbers';
import { alike, indexMarks, type Mark, type Nearby } from './marks';

export const NINE = 9;

/** Nine places in a line. A crease, a thumb or glare may hide a few of the marks. */
export interface Run {
  places: Point[];
  marks: (Mark | null)[];
}

const MAX_MISSING = 2;

function extend(first: Mark, second: Mark, nearby: Nearby): Run | null {
  const run: Run = { places: [first, second], marks: [first, second] };
  let [missing, latest] = [0, second];
  while (run.places.length < NINE) {
    const span = Math.min(3, run.places.length - 1);
    const [from, last] = [run.places[run.places.length - 1 - span], run.places[run.places.length - 1]];
    const step = { x: (last.x - from.x) / span, y: (last.y - from.y) / span };
    const pitch = distance(from, last) / span;
    const expected = { x: last.x + step.x, y: last.y + step.y };
    const offLine = (mark: Mark): number =>
      Math.abs((mark.x - last.x) * step.y - (mark.y - last.y) * step.x) / pitch;
    const found = nearby(expected, pitch * 0.3).filter(
      (mark) => alike(mark, latest) && offLine(mark) < pitch * 0.17,
    );
    const mark = found.length > 0 ? best(found, (candidate) => -distance(candidate, expected)) : null;
    if (mark === null && ++missing > MAX_MISSING) return null;
    latest = mark ?? latest;
    run.places.push(mark ?? expected);
    run.marks.push(mark);
  }
  return run;
}

/** The same line begun one place earlier, in case its first mark is the hidden one. */
function startedEarlier({ places, marks }: Run): Run {
  const before = { x: 2 * places[0].x - places[1].x, y: 2 * places[0].y - places[1].y };
  return { places: [before, ...places.slice(0, -1)], marks: [null, ...marks.slice(0, -1)] };
}

export function findRuns(marks: readonly Mark[]): Run[] {
  const nearby = indexMarks(marks);
  return marks.flatMap((first) =>
    nearby(first, first.size * 8)
      .filter((second) => alike(first, second) && distance(first, second) > first.size * 1.1)
      .sort((a, b) => distance(first, a) - distance(first, b))
      .slice(0, 10)
      .flatMap((second) => extend(first, second, nearby) ?? [])
      .flatMap((run) => [run, startedEarlier(run)]),
  );
}
