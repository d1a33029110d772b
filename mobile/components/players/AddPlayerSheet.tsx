// Adding someone to a round that already exists: before Start, or as a late arrival.
import type { Problem } from '@carryover/core/protocol/problem';
import type { SeatDraft } from '@carryover/core/round/changes';
import type { ReactElement } from 'react';
import { AddPlayer } from '@/components/setup/AddPlayer';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { submit } from '@/lib/round/actions';
import { useCurrentRound } from '@/lib/round/currentRound';

export function AddPlayerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { round } = useCurrentRound();

  function add(seat: SeatDraft): Problem | null {
    const outcome = submit(round.id, { type: 'player.add', seat });
    if (outcome.status === 'refused') return outcome.error;
    onClose();
    return null;
  }

  return (
    <Sheet title="Add a player" closeTitle="Cancel" onClose={onClose}>
      {round.status === 'live' && (
        <Text variant="detail">A late arrival is in no bet until you add them to one under Games.</Text>
      )}
      <AddPlayer players={round.players} onAdd={add} />
    </Sheet>
  );
}
