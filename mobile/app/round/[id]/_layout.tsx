// Loads a round once for all the screens below it, which therefore have no loading state of their own.
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingRound } from '@/components/lobby/MissingRound';
import { LatestRound, RestWhenCovered } from '@/components/round/RestWhenCovered';
import { useFollowRound } from '@/lib/links/useFollowRound';
import { useRound } from '@/lib/round/useRound';

// Made once, so that a new score renders only the screens that read the round.
const screens = (
  <Stack
    screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    screenLayout={({ children }) => <RestWhenCovered>{children}</RestWhenCovered>}
  />
);

export default function RoundLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useRound(id);
  useFollowRound(state.status === 'ready' ? state : null);
  if (state.status !== 'ready') return <MissingRound roundId={id} reason={state.status} />;
  return <LatestRound value={state}>{screens}</LatestRound>;
}
