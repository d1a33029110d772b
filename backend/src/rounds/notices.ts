// Who must be told, outside the round's own screens, that a round has changed.
import type { Notice } from '@carryover/core/protocol/socket';
import { isMember } from '@carryover/core/round/access';
import type { Round } from '@carryover/core/round/round';
import type { Db } from '../db/database';
import { isInvited, organizerNameOf } from './summary';

export interface AddressedNotice {
  userId: string;
  notice: Notice;
}

const accountsIn = (round: Round | null): string[] =>
  round
    ? [round.organizerId, ...round.players.flatMap((seat) => (seat.kind === 'account' && seat.userId) || [])]
    : [];

/** What a user's Home shows of the round, but for the names. */
const standing = (round: Round | null, userId: string): string =>
  round && isMember(round, userId)
    ? [round.status, round.courseName, round.organizerId, isInvited(round, userId)].join()
    : '';

function noticeFor(before: Round | null, after: Round | null, userId: string, organizerName: string): Notice {
  if (!after) return { kind: 'rounds' };
  const { id: roundId, courseName } = after;
  if (isInvited(after, userId) && !standing(before, userId))
    return { kind: 'invited', roundId, courseName, organizerName };
  if (after.status === 'finished' && before?.status !== 'finished')
    return { kind: 'finished', roundId, courseName };
  return { kind: 'rounds' };
}

export async function noticesFor(
  db: Db,
  before: Round | null,
  after: Round | null,
): Promise<AddressedNotice[]> {
  const told = [...new Set([...accountsIn(before), ...accountsIn(after)])].filter(
    (userId) => standing(before, userId) !== standing(after, userId),
  );
  const organizerName = after && told.length > 0 ? await organizerNameOf(db, after) : '';
  return told.map((userId) => ({ userId, notice: noticeFor(before, after, userId, organizerName) }));
}
