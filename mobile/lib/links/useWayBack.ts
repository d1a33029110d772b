// What this phone remembers of getting into a round, for a screen.
import { useQuery } from '@tanstack/react-query';
import { type WayBack, wayBackTo } from './wayBack';

/** Undefined while it is being read. */
export const useWayBack = (roundId: string): WayBack | null | undefined =>
  useQuery({ queryKey: ['wayBack', roundId], queryFn: () => wayBackTo(roundId), gcTime: 0 }).data;
