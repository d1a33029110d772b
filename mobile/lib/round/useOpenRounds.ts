// The unfinished rounds that this phone holds, last opened first. Home shows them with no signal.
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { openReplicas } from '../store/selectors';
import { useAppSelector } from '../store/useAppSelector';
import { type ViewedRound, viewerOf } from './viewer';

const unchanged = (): boolean => true;

/** A screen that lies under the Scorecard keeps what it last showed, so that it costs a tap nothing. */
export function useOpenRounds(): ViewedRound[] {
  const replicas = useAppSelector(openReplicas, useIsFocused() ? shallowEqual : unchanged);
  const userId = useAppSelector((state) => state.session.user?.id);
  return useMemo(
    () =>
      replicas.flatMap(({ shown, actorId }) =>
        shown ? { round: shown, viewer: viewerOf(shown, actorId, userId) } : [],
      ),
    [replicas, userId],
  );
}

export const useHasOpenRound = (): boolean => useAppSelector((state) => openReplicas(state).length > 0);
