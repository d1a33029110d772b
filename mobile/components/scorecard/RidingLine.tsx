// What is riding on the hole or, once it is complete, how it went. A tap shows all of it.
import { memo, type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { announce } from '@/components/ui/announce';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { feel } from '@/lib/haptics';
import { packTags, type Tag } from '@/lib/scoring/ridingTags';
import { COLUMN_WIDTH, space, themedStyles } from '@/lib/theme';

const TAG = { height: 20, gap: 3, characterWidth: 5.7, mostScale: 1.4 };

const TagText = memo(function TagText({ text, isPrize }: Omit<Tag, 'rank'>): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="detail"
      tone={isPrize ? 'accent' : 'text'}
      numberOfLines={1}
      maxFontSizeMultiplier={TAG.mostScale}
      style={[styles.tag, text.length > 8 && styles.long, isPrize && styles.prize]}
    >
      {text}
    </Text>
  );
});

interface RidingLineProps {
  hole: number;
  tags: readonly Tag[];
  /** Takes the first row. */
  alert: string | null;
  rows: number;
  onOpen: (hole: number) => void;
}

function PlainRidingLine({ hole, tags, alert, rows, onOpen }: RidingLineProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  useEffect(() => {
    if (alert === null) return;
    feel('alert');
    announce(alert);
  }, [alert]);
  const scale = Math.min(fontScale, TAG.mostScale);
  const rowLength = (Math.min(width, COLUMN_WIDTH) - 2 * space.md) / (TAG.characterWidth * scale);
  const spoken = [alert, ...tags.map(({ text }) => text), 'Show the bets on this hole'];
  return (
    <Tap
      testID="riding"
      label={spoken.filter(Boolean).join('. ')}
      onPress={() => onOpen(hole)}
      style={[styles.box, { minHeight: rows * (TAG.height * scale + TAG.gap) + 5 }]}
    >
      <View aria-live="assertive" style={[styles.row, alert === null && styles.silent]}>
        {alert !== null && (
          <Text
            testID="alert"
            variant="detail"
            tone="onAccent"
            style={[styles.tag, styles.long, styles.alert]}
          >
            {alert}
          </Text>
        )}
      </View>
      {packTags(tags, alert === null ? rows : rows - 1, rowLength).map((row, place) => (
        <View key={place} style={styles.row}>
          {row.map(({ text, isPrize }, index) => (
            <TagText key={index} text={text} isPrize={isPrize} />
          ))}
        </View>
      ))}
      {tags.length === 0 && alert === null && (
        <Text variant="detail" center>
          No money on this hole
        </Text>
      )}
    </Tap>
  );
}

const wordsOf = ({ hole, tags, alert, rows }: RidingLineProps): string =>
  [hole, alert, rows, ...tags.map(({ text }) => text)].join('\n');

export const RidingLine = memo(
  PlainRidingLine,
  (before, after) => before.onOpen === after.onOpen && wordsOf(before) === wordsOf(after),
);

const useStyles = themedStyles((colors) => ({
  box: { gap: TAG.gap },
  row: { flexDirection: 'row', justifyContent: 'center', gap: TAG.gap },
  silent: { position: 'absolute' },
  tag: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: 7,
    borderRadius: 6,
    backgroundColor: colors.raised,
    fontSize: 12,
    lineHeight: TAG.height,
    fontWeight: '600',
  },
  long: { flexShrink: 1 },
  prize: { backgroundColor: colors.tint },
  alert: { backgroundColor: colors.accent, fontWeight: '800' },
}));
