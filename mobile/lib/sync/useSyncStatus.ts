// How the phone stands with the server.
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { ownReplicas, unsentCount } from '../store/selectors';
import { useAppSelector } from '../store/useAppSelector';
import { idOf, type QueuedChange } from './replica';

/** An ordinary send is over well before this, so the banner does not flash with every score. */
const SLOW_AFTER_MS = 3000;

export interface SyncStatus {
  offline: boolean;
  unsent: number;
  /** The queue has been held up, and has not emptied since. */
  slow: boolean;
  unsaved: boolean;
  refused: QueuedChange[];
}

export const useIsOffline = (): boolean => useAppSelector((state) => state.health.offline);

function useIsSlow(oldestChangeId: string | undefined): boolean {
  const [slow, setSlow] = useState(false);
  if (slow && oldestChangeId === undefined) setSlow(false);
  useEffect(() => {
    if (oldestChangeId === undefined) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [oldestChangeId]);
  return slow;
}

/** For one round, or for all of them. */
export function useSyncStatus(roundId?: string): SyncStatus {
  const oldestChangeId = useAppSelector((state) => {
    const waiting = ownReplicas(state, roundId).find(({ pending }) => pending.length > 0);
    return waiting && idOf(waiting.pending[0]);
  });
  return {
    offline: useIsOffline(),
    unsent: useAppSelector((state) => unsentCount(state, roundId)),
    slow: useIsSlow(oldestChangeId),
    unsaved: useAppSelector((state) => state.health.unsavedChanges > 0),
    refused: useAppSelector(
      (state) => ownReplicas(state, roundId).flatMap(({ refused }) => refused),
      shallowEqual,
    ),
  };
}
