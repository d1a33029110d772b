// The full card.
import type { ReactElement } from 'react';
import { FullCard } from '@/components/scorecard/FullCard';
import { useScorekeeper } from '@/lib/scoring/useScorekeeper';

export default function CardScreen(): ReactElement | null {
  const keeper = useScorekeeper();
  return keeper ? <FullCard keeper={keeper} /> : null;
}
