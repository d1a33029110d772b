// What is riding on the hole or, once it is complete, how it went. A tap shows all of it.
import { memo, type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { announce } from '@/components/ui/announce';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { feel } from '@/lib/haptics';
import { radius, space, themedStyles } from '@/lib/theme';

const LINE_HEIGHT = 18;

interface RidingLineProps {
  hole: number;
  text: string;
  /** Takes the first line. */
  alert: string | null;
  /** Fixed, so that the steppers below stay put as the words change. */
  lines: number;
  onOpen: (hole: number) => void;
}

export const RidingLine = memo(function RidingLine({
  hole,
  text,
  alert,
  lines,
  onOpen,
}: RidingLineProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  useEffect(() => {
    if (alert === null) return;
    feel('alert');
    announce(alert);
  }, [alert]);
  const minHeight = lines * LINE_HEIGHT * Math.min(fontScale, 1.6) + space.row;
  return (
    <Tap
      testID="riding"
      label={`${alert ? `${alert}. ` : ''}${text}. Show the bets on this hole`}
      onPress={() => onOpen(hole)}
      style={[styles.box, { minHeight }]}
    >
      <View aria-live="assertive">
        {alert !== null && (
          <Text testID="alert" variant="detail" tone="onAccent" center style={styles.alert}>
            {alert}
          </Text>
        )}
      </View>
      <Text variant="detail" tone="text" center numberOfLines={alert === null ? lines : lines - 1}>
        {text}
      </Text>
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  box: { paddingHorizontal: space.xs },
  alert: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: 1,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    fontWeight: '800',
  },
}));
