// Holds the round being set up outside its screen, so that leaving and coming back loses nothing.
import type { Profile } from '@carryover/core/protocol/accounts';
import { useState } from 'react';
import { createSignal, useSignal } from '@/lib/signal';
import { newId } from '@/lib/sync/newId';
import { type Draft, selfAsPlayer } from './draft';

const held = createSignal<Draft | null>(null);

export const forgetDraft = (): void => held.set(null);

export type UpdateDraft = (change: (draft: Draft) => Draft) => void;

export function useDraft(user: Profile): { draft: Draft; isStarted: boolean; update: UpdateDraft } {
  const [blank] = useState<Draft>(() => ({
    organizerId: user.id,
    step: 0,
    players: [selfAsPlayer(user, newId())],
    games: [],
  }));
  const orBlank = (draft: Draft | null): Draft => (draft?.organizerId === user.id ? draft : blank);
  const draft = orBlank(useSignal(held));
  return { draft, isStarted: draft !== blank, update: (change) => held.set(change(orBlank(held.get()))) };
}
