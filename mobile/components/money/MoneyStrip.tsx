// The Scorecard's running money: one foursome's nets, with the rest of the field one tap away.
import { formatSigned } from '@carryover/core/money/format';
import { netsOf } from '@carryover/core/money/ledger';
import { seatsIn } from '@carryover/core/round/access';
import { shortNames } from '@carryover/core/round/names';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useCurrentRound } from '@/lib/round/currentRound';
import { radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { Amount, breakdownLabel } from './Amount';
import { openBreakdown, usePreloadedSheet } from './openBreakdown';

const FULL_SIZE = 20;
/** Font size × characters that fits a tile on the narrowest phone. */
const TILE_FIT = 116;

interface TileProps {
  roundId: string;
  playerId: string;
  name: string;
  cents: number;
}

// A score changes few nets, so most tiles skip the render that each tap causes.
const Tile = memo(function Tile({ roundId, playerId, name, cents }: TileProps): ReactElement {
  const styles = useStyles();
  const fontSize = Math.min(FULL_SIZE, Math.floor(TILE_FIT / formatSigned(cents).length));
  return (
    <Tap
      label={breakdownLabel(name, cents)}
      onPress={() => openBreakdown({ roundId, playerId })}
      style={styles.tile}
    >
      <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
        {name}
      </Text>
      <Amount
        testID={`net-${playerId}`}
        cents={cents}
        adjustsFontSizeToFit
        style={[styles.net, { fontSize }]}
      />
    </Tap>
  );
});

const FieldTile = memo(function FieldTile({
  roundId,
  count,
}: {
  roundId: string;
  count: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      label={`All ${count} players' money`}
      onPress={() => openBreakdown({ roundId })}
      style={[styles.tile, styles.field]}
    >
      <Text variant="detail" tone="accent" maxFontSizeMultiplier={1.2} style={styles.name}>
        All
      </Text>
      <Text variant="row" tone="accent" maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
    </Tap>
  );
});

export function MoneyStrip({ foursome }: { foursome: number }): ReactElement {
  const styles = useStyles();
  const { round, viewer } = useCurrentRound();
  usePreloadedSheet();
  const nets = netsOf(round);
  const names = shortNames(round.players);
  const seats = seatsIn(round, foursome);
  return (
    <View testID="money-strip" role="group" aria-label="Money" style={styles.strip}>
      {seats.map(({ playerId, name }) => (
        <Tile
          key={playerId}
          roundId={round.id}
          playerId={playerId}
          name={playerId === viewer.seat?.playerId ? 'You' : (names.get(playerId) ?? name)}
          cents={nets[playerId]}
        />
      ))}
      {seats.length < round.players.length && <FieldTile roundId={round.id} count={round.players.length} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: space.xs / 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  field: { flex: 0, flexBasis: TAP_SIZE },
  name: { maxWidth: '100%', fontSize: 12, lineHeight: 15 },
  net: { lineHeight: 24 },
}));
