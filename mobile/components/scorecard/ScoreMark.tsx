// A score as it is marked on paper: a circle under par, a square over, and two of them for two or more.
import type { Strokes } from '@carryover/core/round/card';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, themedStyles } from '@/lib/theme';

interface ScoreMarkProps {
  strokes: Strokes;
  par: number;
  small?: boolean;
  testID?: string;
}

export function ScoreMark({ strokes, par, small, testID }: ScoreMarkProps): ReactElement {
  const styles = useStyles();
  const toPar = strokes === null ? 0 : strokes - par;
  const shape = toPar !== 0 && (toPar < 0 ? styles.circle : styles.square);
  return (
    <View style={[styles.mark, small && styles.smallMark, shape]}>
      {Math.abs(toPar) > 1 && <View style={[styles.inner, shape]} />}
      <Text
        testID={testID}
        variant="figure"
        tone={strokes === null ? 'faint' : 'text'}
        maxFontSizeMultiplier={1.15}
        style={small ? styles.smallFigure : styles.figure}
      >
        {strokes ?? '—'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  smallMark: { width: 32, height: 32 },
  inner: { position: 'absolute', top: 2, right: 2, bottom: 2, left: 2 },
  circle: { borderWidth: 1, borderRadius: radius.pill, borderColor: colors.win },
  square: { borderWidth: 1, borderRadius: 2, borderColor: colors.secondary },
  figure: { fontSize: 26 },
  smallFigure: { fontSize: 19 },
}));
