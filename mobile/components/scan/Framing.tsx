// How to hold the camera: a small card inside a viewfinder, and a few words.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles } from '@/lib/theme';

const SKETCH = ['123456789', '453645464', '544574556', '         '];
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: 3, borderLeftWidth: 3 },
  { top: 0, right: 0, borderTopWidth: 3, borderRightWidth: 3 },
  { bottom: 0, left: 0, borderBottomWidth: 3, borderLeftWidth: 3 },
  { bottom: 0, right: 0, borderBottomWidth: 3, borderRightWidth: 3 },
];

export function Framing(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.middle}>
      <View aria-hidden style={styles.finder}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
        {SKETCH.map((figures, row) => (
          <View key={row} style={[styles.row, row === 0 && styles.holes]}>
            {[...figures].map((figure, hole) => (
              <View key={hole} style={styles.cell}>
                <Text
                  variant="figure"
                  tone={row === 0 ? 'accent' : 'text'}
                  allowFontScaling={false}
                  style={styles.figure}
                >
                  {figure}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      <Text variant="heading" heading={2} center>
        Photograph the paper card
      </Text>
      <Text tone="secondary" center>
        Lay it flat and fill the frame, with the names and hole numbers in view. You check the scores before
        any is saved.
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.row },
  finder: { padding: 18, marginBottom: space.md },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderColor: colors.accent,
    borderRadius: radius.card / 4,
  },
  row: { flexDirection: 'row', backgroundColor: colors.card },
  holes: { backgroundColor: colors.tint },
  cell: {
    flex: 1,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 0.5,
    borderColor: colors.outline,
  },
  figure: { fontSize: 16 },
}));
