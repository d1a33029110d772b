// A round's games. The organizer can change them in the Lobby and during play.
import type { ReactElement } from 'react';
import { GameSetup } from '@/components/games/GameSetup';
import type { EditGames } from '@/components/games/GameSheet';
import { SetHandicap } from '@/components/players/SetHandicap';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { roundPath } from '@/lib/links/paths';
import { submit } from '@/lib/round/actions';
import { useCurrentRound } from '@/lib/round/currentRound';

export default function GamesRoute(): ReactElement {
  const { round, viewer } = useCurrentRound();
  const canEdit = viewer.isOrganizer && round.status !== 'finished';
  const href = roundPath(round.id, round.status);

  const edit: EditGames = (change) => {
    const outcome = submit(round.id, change);
    return outcome.status === 'refused' ? outcome.error : null;
  };

  return (
    <Screen
      title="Games"
      back={{ href }}
      banner={<SyncBanner roundId={round.id} />}
      footer={canEdit && <Button title="Done" onPress={() => goBack(href)} />}
    >
      {canEdit && round.status === 'live' && (
        <Text variant="detail">
          A new game or a change counts from the first hole, and everyone sees it in the round’s history. A
          late arrival comes in from the next hole.
        </Text>
      )}
      <GameSetup round={round} onEdit={canEdit ? edit : undefined} Remedy={SetHandicap} />
      {!viewer.isOrganizer && (
        <Text variant="detail" center>
          Only the organizer can change the games.
        </Text>
      )}
    </Screen>
  );
}
