// The band between the hole and the players: its bets, an alert, or a moment's flourish.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { voiceOf } from '@/lib/scoring/naming';
import { gamesIn } from '@/lib/scoring/news';
import { alertWords } from '@/lib/scoring/notice';
import { rowsWanted, tagsAt } from '@/lib/scoring/ridingTags';
import { space } from '@/lib/theme';
import type { DockProps } from './Dock';
import { useIsRoomy, useSpareHeight } from './dockSize';
import { Flourish } from './Flourish';
import { RidingLine } from './RidingLine';

export const HoleBets = memo(function HoleBets({ keeper, scoring, onOpenHole }: DockProps): ReactElement {
  const { round, cursor, alert, feat } = scoring;
  const voice = voiceOf(round, keeper.actorId);
  const isRoomy = useIsRoomy();
  const mostRows = Math.min(4, 2 + Math.floor(useSpareHeight() / 62));
  return (
    <View style={isRoomy && styles.roomy}>
      <RidingLine
        hole={cursor.hole}
        tags={tagsAt(round, cursor, voice)}
        alert={alert && alertWords(round, alert, voice)}
        rows={Math.max(2, Math.min(rowsWanted(gamesIn(round, cursor.foursome)), mostRows))}
        onOpen={onOpenHole}
      />
      {/* An alert has the same place, and matters more. */}
      <Flourish card={round} feat={feat} voice={voice} hidden={alert !== null} />
    </View>
  );
});

const styles = StyleSheet.create({ roomy: { marginVertical: space.xs } });
