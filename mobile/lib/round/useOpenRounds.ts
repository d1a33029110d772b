// The unfinished rounds that this phone holds, last opened first. Home shows them with no signal.
import { useMemo } from 'react';
import { openReplicas } from '../store/selectors';
import { useAppSelector } from '../store/useAppSelector';
import { useScreenSelector } from '../store/useScreenSelector';
import { type ViewedRound, viewerOf } from './viewer';

export function useOpenRounds(): ViewedRound[] {
  const replicas = useScreenSelector(openReplicas);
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
