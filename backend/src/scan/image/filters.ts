// Neighbourhood filters: averages, and the openings and closings that separate ink from paper and ruling.
import { blank, type Raster } from './raster';

export type Axis = 'x' | 'y';

const walk = ({ width, height }: Raster, axis: Axis) =>
  axis === 'x'
    ? { lines: height, length: width, lineStep: width, step: 1 }
    : { lines: width, length: height, lineStep: 1, step: width };

export function averaged(raster: Raster, axis: Axis, radius: number): Raster {
  const { lines, length, lineStep, step } = walk(raster, axis);
  const result = blank(raster.width, raster.height);
  const { data } = raster;
  for (let line = 0; line < lines; line++) {
    const start = line * lineStep;
    let total = 0;
    for (let at = -radius; at <= radius; at++)
      total += data[start + Math.min(length - 1, Math.max(0, at)) * step];
    for (let at = 0; at < length; at++) {
      result.data[start + at * step] = total / (2 * radius + 1);
      total += data[start + Math.min(length - 1, at + radius + 1) * step];
      total -= data[start + Math.max(0, at - radius) * step];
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
        next[start + at * step] = highest ? Math.max(before, here, after) : Math.min(before, here, after);
      }
    data = next;
    reach += jump;
  }
  return { ...raster, data };
}

export const dilated = (raster: Raster, axis: Axis, radius: number): Raster =>
  extreme(raster, axis, radius, true);

const eroded = (raster: Raster, axis: Axis, radius: number): Raster => extreme(raster, axis, radius, false);

/** Keeps only what runs unbroken along the axis for twice the radius. */
export const opened = (raster: Raster, axis: Axis, radius: number): Raster =>
  dilated(eroded(raster, axis, radius), axis, radius);

/** Fills in everything dark that is thinner than twice the radius. */
export const closed = (raster: Raster, radius: number): Raster =>
  eroded(eroded(dilated(dilated(raster, 'x', radius), 'y', radius), 'x', radius), 'y', radius);
