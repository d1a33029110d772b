// A round's line on Home.
import type { RoundSummary } from '@carryover/core/protocol/rounds';
import { isOrganizer, seatOf } from '@carryover/core/round/access';
import type { Round } from '@carryover/core/round/round';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';

/** An organizer who is not playing has no seat to carry a name. */
export async function organizerNameOf(db: Db, round: Round): Promise<string> {
  const seat = seatOf(round, round.organizerId);
  if (seat) return seat.name;
  const [user] = await db.select({ name: users.name }).from(users).where(eq(users.id, round.organizerId));
  return user?.name ?? 'The organizer';
}

export const isInvited = (round: Round, userId: string): boolean =>
  round.status !== 'finished' && !isOrganizer(round, userId) && seatOf(round, userId)?.holderId === null;

export async function summaryOf(db: Db, round: Round, userId: string): Promise<RoundSummary> {
  const { id, courseName, holes, status, createdAt, finishedAt, players, settlement } = round;
  // A claim can leave a user with two seats in a finished round.
  const seats = players.filter((seat) => seat.userId === userId);
  return {
    id,
    courseName,
    holes,
    status,
    createdAt,
    finishedAt,
    organizerName: await organizerNameOf(db, round),
    isOrganizer: isOrganizer(round, userId),
    invited: isInvited(round, userId),
    playerNames: players.map(({ name }) => name),
    playerId: seatOf(round, userId)?.playerId ?? null,
    netCents:
      settlement && seats.length > 0
        ? seats.reduce((sum, seat) => sum + settlement.nets[seat.playerId], 0)
        : null,
  };
}
