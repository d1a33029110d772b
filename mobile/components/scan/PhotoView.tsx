// The scan's photo: whole, or close up on one spot and turned so that its writing is upright.
import type { Spot } from '@carryover/core/protocol/scans';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, type ImageStyle, StyleSheet, View } from 'react-native';
import type { ScanJob } from '@/lib/scan/job';
import { photoStore } from '@/lib/scan/photoStore';
import { radius, themedStyles } from '@/lib/theme';

interface PhotoViewProps {
  job: Pick<ScanJob, 'id' | 'aspect'>;
  height: number;
  spot?: Spot;
  /** Rings the spot. */
  marked?: boolean;
}

/** The points across that a spot is enlarged to. */
const SPOT_SIZE = 52;
const RING_SIZE = 70;

function closeUp({ x, y, size, turn }: Spot, aspect: number): ImageStyle {
  const width = SPOT_SIZE / size;
  const height = width / aspect;
  return {
    position: 'absolute',
    width,
    height,
    transform: [
      { rotate: `${-turn}deg` },
      { translateX: (0.5 - x) * width },
      { translateY: (0.5 - y) * height },
    ],
  };
}

export function PhotoView({ job: { id, aspect }, height, spot, marked }: PhotoViewProps): ReactElement {
  const styles = useStyles();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void photoStore.uri(id).then(setUri, () => setUri(null)), [id]);
  return (
    <View accessible role="img" aria-label="Photo of the card" style={[styles.frame, { height }]}>
      {uri !== null && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={spot ? closeUp(spot, aspect) : StyleSheet.absoluteFill}
        />
      )}
      {spot && marked && <View style={styles.ring} />}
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
