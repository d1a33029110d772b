// Neighbourhood filters: averages, and the openings and closings that separate ink from paper and ruling.
import { clamp } from '../numbers';
import { blank, type Raster } from './raster';

export type Axis = 'x' | 'y';

const LINES_AT_ONCE = 32;

const walk = ({ width, height }: Raster, axis: Axis) =>
  axis === 'x'
    ? { lines: height, length: width, lineStep: width, step: 1 }
    : { lines: width, length: height, lineStep: 1, step: width };

/** Works along several lines at once, one position at a time, which suits the cache in either direction. */
export function averaged(raster: Raster, axis: Axis, radius: number): Raster {
  const { lines, length, lineStep, step } = walk(raster, axis);
  const result = blank(raster.width, raster.height);
  const { data } = raster;
  const share = 1 / (2 * radius + 1);
  for (let first = 0; first < lines; first += LINES_AT_ONCE) {
    const totals = new Float64Array(Math.min(LINES_AT_ONCE, lines - first));
    for (let at = -2 * radius; at < length; at++) {
      const entering = clamp(at + radius, 0, length - 1) * step;
      const leaving = Math.max(0, at - radius) * step;
      for (let line = 0, start = first * lineStep; line < totals.length; line++, start += lineStep) {
        totals[line] += data[start + entering];
        if (at < 0) continue;
        result.data[start + at * step] = totals[line] * share;
        totals[line] -= data[start + leaving];
      }
    }
  }
  return result;
}

export const blurred = (raster: Raster, radius: number): Raster =>
  averaged(averaged(raster, 'x', radius), 'y', radius);

/** Each pass can triple the reach, so a long window costs little more than a short one. */
function extreme(raster: Raster, axis: Axis, radius: number, highest: boolean): Raster {
  const { lines, length, lineStep, step } = walk(raster, axis);
  let { data } = raster;
  for (let reach = 0; reach < Math.round(radius);) {
    const jump = Math.min(2 * reach + 1, Math.round(radius) - reach);
    const next = new Float32Array(data.length);
    for (let line = 0; line < lines; line++)
      for (let at = 0, start = line * lineStep; at < length; at++) {
        const before = data[start + Math.max(0, at - jump) * step];
        const after = data[start + Math.min(length - 1, at + jump) * step];
        const here = data[start + at * step];
        const side = before > after === highest ? before : after;
        next[start + at * step] = side > here === highest ? side : here;
      }
    data = next;
    reach += jump;
  }
  return { ...raster, data };
}

export const dilated = (raster: Raster, axis: Axis, radius: number): Raster =>
  extreme(raster, axis, radius, true);

export const thickened = (raster: Raster): Raster => dilated(dilated(raster, 'x', 1), 'y', 1);

const eroded = (raster: Raster, axis: Axis, radius: number): Raster => extreme(raster, axis, radius, false);

/** Keeps only what runs unbroken along the axis for twice the radius. */
export const opened = (raster: Raster, axis: Axis, radius: number): Raster =>
  dilated(eroded(raster, axis, radius), axis, radius);

/** Fills in everything dark that is thinner than twice the radius. */
export const closed = (raster: Raster, radius: number): Raster =>
  eroded(eroded(dilated(dilated(raster, 'x', radius), 'y', radius), 'x', radius), 'y', radius);
