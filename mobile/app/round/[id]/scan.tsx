// Scan a paper scorecard.
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScanScreen } from '@/components/scan/ScanScreen';
import { useCurrentRound } from '@/lib/round/currentRound';
import { homeFoursome } from '@/lib/scoring/places';

export default function Scan(): ReactElement {
  const { round, viewer } = useCurrentRound();
  const { foursome } = useLocalSearchParams<{ foursome?: string }>();
  return <ScanScreen foursome={Number(foursome) || homeFoursome(round, viewer.actorId)} />;
}
