// A round for the screen: shown at once from the phone's copy, and kept live while the screen is open.
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { actorIn } from '../session/session';
import { replicaIn } from '../store/selectors';
import type { AppState } from '../store/store';
import { useAppSelector } from '../store/useAppSelector';
import { client } from '../sync/appClient';
import { type ViewedRound, type Viewer, viewerOf } from './viewer';

type Absence = 'loading' | 'unreachable' | 'gone' | 'notMember';

export type RoundState = { status: Absence } | ({ status: 'ready' } & ViewedRound);

function absenceIn(state: AppState, roundId: string): Absence {
  if (actorIn(state.session, roundId) === undefined) return 'notMember';
  return replicaIn(state, roundId)?.absence ?? 'loading';
}

function viewerIn(state: AppState, roundId: string): Viewer | null {
  const replica = replicaIn(state, roundId);
  return replica?.shown ? viewerOf(replica.shown, replica.actorId, state.session.user?.id) : null;
}

export function useRound(roundId: string): RoundState {
  useEffect(() => client.watch(roundId), [roundId]);
  const round = useAppSelector((state) => replicaIn(state, roundId)?.shown);
  const viewer = useAppSelector((state) => viewerIn(state, roundId), shallowEqual);
  const absence = useAppSelector((state) => absenceIn(state, roundId));
  return useMemo(
    () => (round && viewer ? { status: 'ready', round, viewer } : { status: absence }),
    [round, viewer, absence],
  );
}
