// The Scorecard: one hole at a time.
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Scorecard } from '@/components/scorecard/Scorecard';
import { useCurrentRound } from '@/lib/round/currentRound';
import { useScorekeeper } from '@/lib/scoring/useScorekeeper';

export default function ScoreScreen(): ReactElement {
  const { round, viewer } = useCurrentRound();
  const keeper = useScorekeeper();
  if (round.status === 'setup') return <Redirect href={`/round/${round.id}/lobby`} />;
  return (
    <Scorecard
      keeper={keeper}
      roundId={round.id}
      courseName={round.courseName}
      isGuest={viewer.isGuest}
      isLive={round.status === 'live'}
    />
  );
}
