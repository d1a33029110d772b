// The Scorecard: one hole at a time.
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Scorecard } from '@/components/scorecard/Scorecard';
import { useRoundPart } from '@/lib/round/currentRound';
import { useScorekeeper } from '@/lib/scoring/useScorekeeper';

export default function ScoreScreen(): ReactElement {
  // Nothing that a score changes, so a tap leaves the screen's frame alone.
  const { status, ...frame } = useRoundPart(({ round, viewer }) => ({
    roundId: round.id,
    courseName: round.courseName,
    status: round.status,
    isGuest: viewer.isGuest,
  }));
  const keeper = useScorekeeper();
  if (status === 'setup') return <Redirect href={`/round/${frame.roundId}/lobby`} />;
  return <Scorecard {...frame} keeper={keeper} isLive={status === 'live'} />;
}
