// The round to go back to: the one card in the app that glows.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/money/Amount';
import { Badge } from '@/components/ui/Badge';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { OpenRound } from '@/lib/home/openRounds';
import { roundPath } from '@/lib/links/paths';
import { radius, space, themedStyles } from '@/lib/theme';

export const statusOf = ({ isLive, hole }: OpenRound): string =>
  isLive ? `Live${hole ? ` · Hole ${hole}` : ''}` : 'In the lobby';

export function ActiveRound({ round }: { round: OpenRound }): ReactElement {
  const styles = useStyles();
  const { id, courseName, company, isLive, money } = round;
  const action = isLive ? 'Back to the scorecard' : 'Back to the lobby';
  return (
    <View>
      <Tap
        label={`${action}: ${courseName}, ${statusOf(round)}`}
        onPress={() => router.push(roundPath(id))}
        style={styles.card}
      >
        <Badge title={statusOf(round)} tone={isLive ? 'win' : 'accent'} style={styles.badge} />
        <Text variant="display" numberOfLines={2} style={styles.course}>
          {courseName}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {company}
        </Text>
        <Text variant="row" tone="accent" style={styles.action}>{`${action} →`}</Text>
      </Tap>
      {/* A button cannot hold another, so the amount lies over the card's corner. */}
      {money && (
        <View style={styles.money}>
          <Amount cents={money.cents} of={{ roundId: id, playerId: money.playerId }} label="You" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.xs,
    padding: space.gutter,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: `0 0 18px ${colors.accent}40`,
  },
  badge: { alignSelf: 'flex-start' },
  course: { fontSize: 30, marginTop: space.row },
  action: { marginTop: space.row },
  money: { position: 'absolute', top: 6, right: space.gutter },
}));
