// The unfinished rounds that this phone holds, last opened first. Home shows them with no signal.
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { openReplicas } from '../store/selectors';
import { useAppSelector } from '../store/useAppSelector';
import { type ViewedRound, viewerOf } from './viewer';

export function useOpenRounds(): ViewedRound[] {
  const replicas = useAppSelector(openReplicas, shallowEqual);
  const userId = useAppSelector((state) => state.session.user?.id);
  return useMemo(
    () =>
      replicas.flatMap(({ shown, actorId }) =>
        shown ? { round: shown, viewer: viewerOf(shown, actorId, userId) } : [],
      ),
    [replicas, userId],
  );
}
