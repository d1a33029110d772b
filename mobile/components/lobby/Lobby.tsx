// Where a round gathers: the code, who has joined, the games, and Start. It stays reachable during play.
import { roundLine } from '@carryover/core/round/invitation';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GameRow } from '@/components/games/GameRow';
import { AddPlayerSheet } from '@/components/players/AddPlayerSheet';
import { PlayerSheet } from '@/components/players/PlayerSheet';
import { hasJoined, Roster } from '@/components/players/Roster';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { roundPath } from '@/lib/links/paths';
import { useCurrentRound } from '@/lib/round/currentRound';
import { useUser } from '@/lib/session/useSession';
import { space } from '@/lib/theme';
import { CodeCard } from './CodeCard';
import { KeepStats } from './KeepStats';
import { StartBar } from './StartBar';

export function Lobby(): ReactElement {
  const { round, viewer } = useCurrentRound();
  const user = useUser();
  const [openId, setOpenId] = useState<string | null>(null);
  const [adding, setAdding] = useState(false);
  const { id, status, players, games } = round;
  if (status === 'finished') return <Redirect href={roundPath(id, status)} />;

  const isLive = status === 'live';
  const open = (screen: string) => (): void => router.push(`/round/${id}/${screen}`);
  const home = user !== null && { label: 'Home', onPress: () => router.dismissTo('/') };
  const editGames = viewer.isOrganizer ? open('games') : undefined;
  return (
    <Screen
      title="Lobby"
      back={isLive ? { href: roundPath(id, status) } : home}
      right={<Button variant="link" title="•••" label="Round menu" onPress={open('menu')} />}
      banner={<SyncBanner roundId={id} />}
      footer={
        isLive ? (
          <Button title="Scorecard →" onPress={() => router.dismissTo(roundPath(id, status))} />
        ) : (
          <StartBar onOpenPlayer={setOpenId} onAddPlayer={() => setAdding(true)} />
        )
      }
    >
      <View style={styles.heading}>
        <Badge
          tone={isLive ? 'win' : 'accent'}
          title={`${isLive ? 'Live' : 'Gathering'} · ${players.filter(hasJoined).length} of ${players.length} joined`}
        />
        <Text variant="display" heading={2} center numberOfLines={2} style={styles.course}>
          {round.courseName}
        </Text>
        <Text variant="detail" center>
          {roundLine(round)}
        </Text>
      </View>
      <CodeCard />
      <Roster onOpen={setOpenId} />
      {viewer.isOrganizer && !isLive && !players.every(hasJoined) && (
        <Text variant="detail" center>
          No need to wait for everyone. One phone can keep the card, and the rest can join during play.
        </Text>
      )}
      {viewer.isOrganizer && (
        <View style={styles.pair}>
          <Button
            variant="neutral"
            compact
            title="Add a player"
            style={styles.half}
            onPress={() => setAdding(true)}
          />
          <Button
            variant="neutral"
            compact
            title="Manage players"
            style={styles.half}
            onPress={open('players')}
          />
        </View>
      )}
      <Section label="Games">
        {games.map((game) => (
          <GameRow key={game.id} round={round} game={game} onPress={editGames} />
        ))}
        {games.length === 0 && <Text variant="detail">No games yet: just a scorecard.</Text>}
        {editGames && <Button variant="neutral" compact title="Edit games" onPress={editGames} />}
      </Section>
      {!user && <KeepStats roundId={id} name={viewer.seat?.name} />}
      <PlayerSheet playerId={openId} onClose={() => setOpenId(null)} />
      {adding && <AddPlayerSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 6 },
  course: { fontSize: 28 },
  pair: { flexDirection: 'row', gap: space.row },
  half: { flex: 1 },
});
