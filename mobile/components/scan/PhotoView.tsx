// The scan's photo: whole, or close up on some spots and turned so that its writing is upright.
import type { Spot } from '@carryover/core/protocol/scans';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, type ImageStyle, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScanJob } from '@/lib/scan/job';
import { photoStore } from '@/lib/scan/photoStore';
import { COLUMN_WIDTH, radius, space, themedStyles } from '@/lib/theme';

interface PhotoViewProps {
  job: Pick<ScanJob, 'id' | 'aspect'>;
  height: number;
  /** What to fit in the frame. With none, it is the whole photo. */
  spots?: Spot[];
  /** Rings the middle. */
  marked?: boolean;
}

/** The most points across that one spot is enlarged to. */
const SPOT_SIZE = 52;
const RING_SIZE = 70;

function fitted(spots: Spot[], aspect: number, frame: { width: number; height: number }): ImageStyle {
  const [{ size, turn }] = spots;
  const [cos, sin] = [Math.cos((turn * Math.PI) / 180), Math.sin((turn * Math.PI) / 180)];
  // Measured from the photo's middle in photo widths, once it is turned upright.
  const extent = (along: (x: number, y: number) => number): { middle: number; length: number } => {
    const places = spots.map(({ x, y }) => along(x - 0.5, (y - 0.5) / aspect));
    const [low, high] = [Math.min(...places), Math.max(...places)];
    return { middle: (low + high) / 2, length: high - low + 2 * size };
  };
  const across = extent((x, y) => x * cos + y * sin);
  const down = extent((x, y) => y * cos - x * sin);
  const width = Math.min(SPOT_SIZE / size, frame.width / across.length, frame.height / down.length);
  return {
    position: 'absolute',
    width,
    height: width / aspect,
    transform: [
      { translateX: -across.middle * width },
      { translateY: -down.middle * width },
      { rotate: `${-turn}deg` },
    ],
  };
}

export function PhotoView({ job: { id, aspect }, height, spots = [], marked }: PhotoViewProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.gutter;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void photoStore.uri(id).then(setUri, () => setUri(null)), [id]);
  return (
    <View accessible role="img" aria-label="Photo of the card" style={[styles.frame, { height }]}>
      {uri !== null && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={spots.length > 0 ? fitted(spots, aspect, { width, height }) : StyleSheet.absoluteFill}
        />
      )}
      {marked && <View style={styles.ring} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.accent,
  },
}));
