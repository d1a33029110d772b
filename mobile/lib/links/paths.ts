// Where a round opens, and the detours that lead back to it.
import type { RoundStatus } from '@carryover/core/round/round';
import type { Href } from 'expo-router';

const SCREENS: Record<RoundStatus, string> = { setup: 'lobby', live: 'score', finished: 'settlement' };

export const roundPath = (roundId: string, status?: RoundStatus): `/round/${string}` =>
  status ? `/round/${roundId}/${SCREENS[status]}` : `/round/${roundId}`;

interface Detour {
  next?: string;
  name?: string;
  invite?: string;
}

export const detour = (pathname: '/sign-in' | '/sign-up', params: Detour): Href => ({
  pathname,
  params: Object.fromEntries(Object.entries(params).filter(([, value]) => value)),
});
