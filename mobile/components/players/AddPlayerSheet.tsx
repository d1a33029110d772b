// Adding someone to a round that already exists: before Start, or as a late arrival.
import type { Problem } from '@carryover/core/protocol/problem';
import type { SeatDraft } from '@carryover/core/round/changes';
import type { ReactElement } from 'react';
import { AddPlayerFields } from '@/components/setup/AddPlayer';
import { usePlayerForm } from '@/components/setup/usePlayerForm';
import { mayDiscard } from '@/components/ui/mayDiscard';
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

  const entry = usePlayerForm({ players: round.players, onAdd: add });

  async function cancel(): Promise<void> {
    if (await mayDiscard(Object.values(entry.form.getValues()).some(Boolean))) onClose();
  }

  return (
    <Sheet title="Add a player" closeTitle="Cancel" onClose={cancel}>
      {round.status === 'live' && (
        <Text variant="detail">A late arrival is in no bet until you add them to one under Games.</Text>
      )}
      <AddPlayerFields entry={entry} />
    </Sheet>
  );
}
