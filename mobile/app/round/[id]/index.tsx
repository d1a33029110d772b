// Goes on to the lobby, the scorecard or the settlement, as the round stands.
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { roundPath } from '@/lib/links/paths';
import { useCurrentRound } from '@/lib/round/currentRound';

export default function RoundRoute(): ReactElement {
  const { round } = useCurrentRound();
  return <Redirect href={roundPath(round.id, round.status)} />;
}
