// Sets cut-out cells side by side as one line, which the recognizer reads better than lone figures.
import { blank, resized, type Raster } from '../image/raster';
import { clamp, range, sum } from '../numbers';
import { FRAME_WIDTH, LINE_HEIGHT, type Frame, type Recognizer } from './recognizer';

export interface Setting {
  /** The height that each piece is scaled to, and the least space between two. */
  height: number;
  gap: number;
  stretch?: number;
}

const MIN_SLOT_WIDTH = 20;
const MAX_PIECE_WIDTH = 480;

/** Gives each piece its own frames. */
export async function readStrip(
  recognize: Recognizer,
  pieces: readonly Raster[],
  { height, gap, stretch = 1 }: Setting,
): Promise<Frame[][]> {
  if (pieces.length === 0) return [];
  const scaled = pieces.map((piece) =>
    resized(
      piece,
      clamp(Math.round((piece.width * height * stretch) / piece.height), 2, MAX_PIECE_WIDTH),
      height,
    ),
  );
  const widths = scaled.map((piece) => Math.max(MIN_SLOT_WIDTH, piece.width + gap));
  const edges = range(pieces.length + 1).map((index) => FRAME_WIDTH + sum(widths.slice(0, index)));
  const line = blank((Math.ceil(edges[pieces.length] / FRAME_WIDTH) + 1) * FRAME_WIDTH, LINE_HEIGHT);
  const top = (LINE_HEIGHT - height) >> 1;
  scaled.forEach(({ width, data }, index) => {
    const left = edges[index] + ((widths[index] - width) >> 1);
    for (let y = 0; y < height; y++)
      line.data.set(data.subarray(y * width, (y + 1) * width), (top + y) * line.width + left);
  });
  const frames = await recognize(line);
  const cuts = edges.map((edge) => Math.round(edge / FRAME_WIDTH));
  return pieces.map((_, index) => frames.slice(cuts[index], cuts[index + 1]));
}
