// Who is looking at a round.
import { isOrganizer, seatOf } from '@carryover/core/round/access';
import type { Round, Seat } from '@carryover/core/round/round';

export interface Viewer {
  actorId: string;
  /** Missing for an organizer who is not playing. */
  seat: Seat | undefined;
  isOrganizer: boolean;
  isGuest: boolean;
}

export interface ViewedRound {
  round: Round;
  viewer: Viewer;
}

export const viewerOf = (round: Round, actorId: string, userId: string | undefined): Viewer => ({
  actorId,
  seat: seatOf(round, actorId),
  isOrganizer: isOrganizer(round, actorId),
  isGuest: actorId !== userId,
});
