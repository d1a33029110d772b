// Every bet on one hole in full: the sides, what is riding or how it went, and each call that can be made or undone.
import { gameTitle, howItPays } from '@carryover/core/games/index';
import type { Voice } from '@carryover/core/games/voice';
import { holeResults, ridingOn } from '@carryover/core/money/holeWords';
import type { PlayerEdit } from '@carryover/core/round/changes';
import type { Round } from '@carryover/core/round/round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/lib/scoring/cursor';
import { lineupOn } from '@/lib/scoring/naming';
import { gamesIn } from '@/lib/scoring/news';
import { offersAt } from '@/lib/scoring/offers';
import { space } from '@/lib/theme';

interface HoleSheetProps {
  round: Round;
  place: Place;
  voice: Voice;
  /** Left out on a card that is read-only. */
  onCall?: (edit: PlayerEdit) => void;
  onClose: () => void;
}

export function HoleSheet({ round, place, voice, onCall, onClose }: HoleSheetProps): ReactElement {
  const { foursome, hole } = place;
  const games = gamesIn(round, foursome);
  const offers = onCall ? offersAt(round, place, voice) : [];
  return (
    <Sheet title={`Bets on hole ${hole}`} onClose={onClose}>
      {games.length === 0 && (
        <Text tone="secondary">
          This group has no games. The organizer can add one from the round’s menu.
        </Text>
      )}
      {games.map((game) => {
        const alone = { ...round, games: [game] };
        const lineup = lineupOn(round, game, hole, voice);
        return (
          <Card key={game.id} style={styles.game}>
            <Text variant="label" heading={3}>
              {[gameTitle(game), game.net ? 'net' : 'gross', lineup].filter(Boolean).join(' · ')}
            </Text>
            {ridingOn(alone, foursome, hole, voice.viewerId).map(({ text }) => (
              <Text key={text} variant="row">
                {text}
              </Text>
            ))}
            {holeResults(alone, foursome, hole, voice.viewerId).map(({ text }) => (
              <Text key={text} variant="row" tone="accent">
                Hole {hole}: {text}
              </Text>
            ))}
            <Text variant="detail">{howItPays(game)}</Text>
            {offers
              .filter((offer) => offer.game === game)
              .map(({ kind, title, edit }) => (
                <Button
                  key={JSON.stringify(edit)}
                  compact
                  variant={kind === 'takeBack' ? 'neutral' : 'tinted'}
                  title={title}
                  style={styles.call}
                  onPress={() => {
                    onClose();
                    onCall?.(edit);
                  }}
                />
              ))}
          </Card>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({ game: { gap: space.xs }, call: { marginTop: space.xs } });
