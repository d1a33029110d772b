// What has just happened, with Undo beside it.
import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/money/Amount';
import { openBreakdown } from '@/components/money/openBreakdown';
import { announce } from '@/components/ui/announce';
import { Button } from '@/components/ui/Button';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { Notice } from '@/lib/scoring/notice';
import { space, TAP_SIZE } from '@/lib/theme';
import { useIsRoomy } from './dockSize';

/** In characters. Longer words are set smaller, so that three lines take the room of two. */
const ONE_LINE = 30;

const UndoButton = memo(function UndoButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button variant="link" title="Undo" onPress={onPress} />;
});

interface NoticeLineProps extends Partial<Notice> {
  roundId: string;
  viewerId: string | null;
  onOpenHole: (hole: number) => void;
  onUndo?: () => void;
}

export const NoticeLine = memo(function NoticeLine(props: NoticeLineProps): ReactElement {
  const { roundId, viewerId, text, detail, urgent, hole, moneyOf, cents, onOpenHole, onUndo } = props;
  const isRoomy = useIsRoomy();
  const isLong = (text?.length ?? 0) > (detail ? ONE_LINE : 2 * ONE_LINE);
  const spoken = [text, detail].filter(Boolean).join('. ');
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);
  return (
    <View style={[styles.line, isRoomy && styles.roomy]}>
      <View role="status" testID="notice" style={styles.words}>
        {hole !== undefined && (
          <Tap
            label={spoken}
            onPress={() => (moneyOf ? openBreakdown({ roundId, playerId: moneyOf }) : onOpenHole(hole))}
          >
            <Text
              variant="detail"
              tone={urgent ? 'accent' : 'text'}
              numberOfLines={2}
              style={[styles.text, isLong && styles.compact]}
            >
              {text}
            </Text>
            {detail ? (
              <Text variant="detail" numberOfLines={1} style={isLong && styles.compact}>
                {detail}
              </Text>
            ) : null}
          </Tap>
        )}
      </View>
      {cents && viewerId !== null ? (
        <Amount
          size="row"
          cents={cents}
          label={`Your money on hole ${hole}`}
          of={{ roundId, playerId: viewerId }}
        />
      ) : null}
      {onUndo && <UndoButton onPress={onUndo} />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.row, paddingLeft: 2 },
  roomy: { marginVertical: space.row },
  words: { flex: 1 },
  text: { fontWeight: '700' },
  compact: { fontSize: 12, lineHeight: 14 },
});
