// All that an open code or a personal link shows to someone who has not joined.
import type { JoinPreview } from '@carryover/core/protocol/joining';
import { isMember, isOpenSeat } from '@carryover/core/round/access';
import type { Round } from '@carryover/core/round/round';
import type { Db } from '../db/database';
import { organizerNameOf } from './summary';

export async function previewOf(db: Db, round: Round, actorId: string | null): Promise<JoinPreview> {
  const { id: roundId, courseName, holes, firstHole, status, joiningOpen } = round;
  return {
    roundId,
    courseName,
    holes,
    firstHole,
    status,
    joiningOpen,
    organizerName: await organizerNameOf(db, round),
    games: round.games.map(({ type, stake }) => ({ type, stake })),
    openSeats: round.players
      .filter(isOpenSeat)
      .map(({ playerId, name, foursome, handicap }) => ({ playerId, name, foursome, handicap })),
    isMember: actorId !== null && isMember(round, actorId),
  };
}
