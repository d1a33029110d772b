// Getting into a round: by code or personal link, as an account or a guest, and signing in from a guest's seat.
import { randomUUID } from 'node:crypto';
import type { JoinReply, JoinRequest } from '@carryover/core/protocol/joining';
import { PROBLEMS } from '@carryover/core/protocol/problem';
import { isMember, isOpenSeat, maySubmit, seatOf } from '@carryover/core/round/access';
import type { ServerEdit } from '@carryover/core/round/changes';
import type { Round } from '@carryover/core/round/round';
import { and, eq, inArray } from 'drizzle-orm';
import { findSession, type Session, startSession } from '../accounts/sessions';
import { accountOf } from '../accounts/users';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import type { UserSession } from '../middleware/caller';
import { hashOf } from '../secrets';
import type { Services } from '../services';
import { asMember } from './membership';
import { refusal } from './refusal';

/** `invited` says that a personal link named the seat. */
export type Entry = Pick<JoinRequest, 'playerId' | 'guestName' | 'joinKey'> & { invited?: boolean };

const replyFor = (round: Round, actorId: string): JoinReply => ({
  round: asMember(round, actorId),
  playerId: seatOf(round, actorId)?.playerId ?? null,
});

/** The same key always makes the same guest, which is what makes a retry safe. Only its phone knows it. */
function guestIdFor(session: Session | null, roundId: string, joinKey: string = randomUUID()): string {
  return session?.roundId === roundId
    ? session.actorId
    : `guest-${hashOf(`${roundId} ${joinKey}`).slice(0, 24)}`;
}

/** The open seat of a placeholder that has this user's phone number. */
async function seatMadeFor(tx: Db, round: Round, phone: string | null): Promise<string | undefined> {
  const seats = round.players.filter((seat) => seat.kind === 'placeholder' && isOpenSeat(seat));
  if (seats.length === 0 || phone === null) return undefined;
  const placeholderIds = seats.flatMap((seat) => seat.userId ?? []);

  const [match] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, placeholderIds), eq(users.phone, phone)));
  return seats.find((seat) => seat.userId === match?.id)?.playerId;
}

async function accountEdit(tx: Db, round: Round, userId: string, entry: Entry): Promise<ServerEdit> {
  const { name, handicap, phone } = await accountOf(tx, userId);
  const account = { name, handicap };
  const playerId = entry.playerId ?? (await seatMadeFor(tx, round, phone));
  return playerId === undefined
    ? { type: 'seat.join', playerId: randomUUID(), kind: 'account', ...account }
    : { type: 'seat.take', playerId, account, invited: entry.invited };
}

function guestEdit({ playerId, guestName, invited }: Entry): ServerEdit {
  if (playerId !== undefined) return { type: 'seat.take', playerId, invited };
  if (guestName === undefined) throw refusal(PROBLEMS.sessionRejected);
  return { type: 'seat.join', playerId: randomUUID(), kind: 'guest', name: guestName, handicap: null };
}

export function joinRound(
  services: Services,
  session: Session | null,
  roundId: string,
  entry: Entry,
): Promise<JoinReply> {
  const userId = session?.userId;
  const actorId = userId ?? guestIdFor(session, roundId, entry.joinKey);
  return services.rounds.change(roundId, async ({ tx, draft, edit }) => {
    const { round } = await draft(roundId);
    if (!round) throw refusal(PROBLEMS.codeNotFound);
    const ownSeat = seatOf(round, actorId);
    const onlyOpens =
      isMember(round, actorId) && (round.status === 'finished' || !(ownSeat || entry.playerId));
    const seating = async (): Promise<ServerEdit> => {
      if (ownSeat) return { type: 'seat.take', playerId: ownSeat.playerId };
      return userId ? accountEdit(tx, round, userId, entry) : guestEdit(entry);
    };
    const reply = replyFor(onlyOpens ? round : await edit(roundId, actorId, await seating()), actorId);
    if (userId) return reply;
    return {
      ...reply,
      guestId: actorId,
      token: await startSession(tx, { guestId: actorId, roundId }, services.now()),
    };
  });
}

/** The guest's token is left with no seat, so asking again is harmless. */
export async function adoptSeat(
  services: Services,
  { userId }: UserSession,
  roundId: string,
  guestToken: string,
): Promise<JoinReply> {
  const guest = await findSession(services.db, guestToken);
  if (guest?.roundId !== roundId) throw refusal(PROBLEMS.notMember);
  const round = await services.rounds.change(roundId, async ({ tx, draft, edit }) => {
    const { round } = await draft(roundId);
    if (round?.status === 'finished' && isMember(round, userId)) return round;
    if (round && !maySubmit(round, guest.actorId)) return round;
    return edit(roundId, userId, {
      type: 'seat.adopt',
      guestId: guest.actorId,
      account: await accountOf(tx, userId),
    });
  });
  return replyFor(round, userId);
}
