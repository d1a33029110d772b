// Drawing join codes, and finding the round behind one without letting anyone guess their way in.
import { randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { PROBLEMS } from '@carryover/core/protocol/problem';
import { isMember } from '@carryover/core/round/access';
import { JOIN_CODE_LENGTH, joinCodeFrom, parseJoinCode } from '@carryover/core/round/joinCode';
import type { Round } from '@carryover/core/round/round';
import { eq } from 'drizzle-orm';
import type { Session } from '../accounts/sessions';
import type { Db } from '../db/database';
import { rounds } from '../db/schema/rounds';
import { clientAddress } from '../middleware/caller';
import type { Limit } from '../middleware/limiter';
import type { Services } from '../services';
import { refusal } from './refusal';

/** A club shares one address, so its allowance is wide, and each signed-in golfer has their own. */
export const WRONG_CODES = {
  byAddress: { name: 'wrong-codes-address', points: 60, seconds: 300 },
  byUser: { name: 'wrong-codes-user', points: 20, seconds: 300 },
} satisfies Record<string, Limit>;

async function roundIdOf(db: Db, joinCode: string): Promise<string | undefined> {
  const [row] = await db.select({ id: rounds.id }).from(rounds).where(eq(rounds.joinCode, joinCode));
  return row?.id;
}

/** Finished rounds keep their codes too, so an old link never opens a stranger's round. */
export async function drawJoinCode(db: Db): Promise<string> {
  for (;;) {
    const code = joinCodeFrom(randomBytes(JOIN_CODE_LENGTH));
    if ((await roundIdOf(db, code)) === undefined) return code;
  }
}

/** Answers "Code not found", or "Round already finished" to all but that round's members. */
export async function roundByCode(
  services: Services,
  request: IncomingMessage,
  session: Session | null,
  typed: string,
): Promise<Round> {
  const code = parseJoinCode(typed);
  const roundId = code && (await roundIdOf(services.db, code));
  const round = roundId ? await services.rounds.read(roundId) : null;
  if (round && session && isMember(round, session.actorId)) return round;

  const [limit, caller] = session?.userId
    ? [WRONG_CODES.byUser, session.userId]
    : [WRONG_CODES.byAddress, clientAddress(services, request)];
  if (!round) {
    await services.limiter.spend(limit, caller);
    throw refusal(PROBLEMS.codeNotFound);
  }
  // Past the limit a right guess must look like a wrong one.
  await services.limiter.check(limit, caller);
  if (round.status === 'finished') throw refusal(PROBLEMS.roundFinished);
  return round;
}
