// Who is in the round, by group, with a dot for each phone that has joined.
import { foursomeNumbers, seatsIn } from '@carryover/core/round/access';
import { displayNames } from '@carryover/core/round/names';
import type { Seat } from '@carryover/core/round/round';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron, Row } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentRound } from '@/lib/round/currentRound';
import { radius, space, themedStyles } from '@/lib/theme';
import { hasOffers } from './offers';
import { rosterLine } from './seatLine';

export const hasJoined = (seat: Seat): boolean => seat.holderId !== null && !seat.away;

function standing(seat: Seat): string {
  if (seat.holderId !== null) return seat.away ? 'Phone gone' : 'Joined';
  return seat.kind === 'account' ? 'Invited' : 'Not joined';
}

interface RosterProps {
  onOpen: (playerId: string) => void;
  /** Shown under each group's players. */
  groupFoot?: (foursome: number) => ReactNode;
}

export function Roster({ onOpen, groupFoot }: RosterProps): ReactElement[] {
  const viewed = useCurrentRound();
  const { round, viewer } = viewed;
  const styles = useStyles();
  const names = displayNames(round.players);

  function row(seat: Seat): ReactElement {
    const isMine = seat.playerId === viewer.seat?.playerId;
    const title = `${names.get(seat.playerId)}${isMine ? ' (you)' : ''}`;
    const detail = rosterLine(seat, round.organizerId);
    const opens = hasOffers(viewed, seat);
    return (
      <Row
        key={seat.playerId}
        testID="seat"
        title={title}
        detail={detail}
        label={`${title}, ${standing(seat)}, ${detail}`}
        edge={isMine ? 'accent' : undefined}
        left={<Avatar name={seat.name} />}
        right={
          <View style={styles.standing}>
            <View style={[styles.dot, hasJoined(seat) && styles.lit]} />
            <Text variant="detail" tone={hasJoined(seat) ? 'win' : 'secondary'}>
              {standing(seat)}
            </Text>
            {opens && <Chevron />}
          </View>
        }
        onPress={opens ? () => onOpen(seat.playerId) : undefined}
      />
    );
  }

  return foursomeNumbers(round).map((foursome) => (
    <Section key={foursome} label={`Group ${foursome}`}>
      {seatsIn(round, foursome).map(row)}
      {groupFoot?.(foursome)}
    </Section>
  ));
}

const useStyles = themedStyles((colors) => ({
  standing: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  dot: { width: 9, height: 9, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.outline },
  lit: { borderColor: colors.win, backgroundColor: colors.win },
}));
