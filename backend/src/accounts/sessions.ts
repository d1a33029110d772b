// Sessions: random tokens, stored hashed, each a user's or one guest's in one round.
import { eq, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { sessions } from '../db/schema/accounts';
import { hashOf, newToken } from '../secrets';

export interface Session {
  id: string;
  /** The user's id, or the guest's. */
  actorId: string;
  /** Null for a guest. */
  userId: string | null;
  /** The one round that a guest's session opens. */
  roundId: string | null;
}

type Owner = { userId: string } | { guestId: string; roundId: string };

/** Returns the token. */
export async function startSession(db: Db, owner: Owner, now: number): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ id: hashOf(token), ...owner, createdAt: now });
  return token;
}

export async function findSession(db: Db, token: string): Promise<Session | null> {
  const [row] = await db
    .select()
    .from(sessions)
    .where(eq(sessions.id, hashOf(token)));
  const actorId = row?.userId ?? row?.guestId;
  return actorId ? { id: row.id, actorId, userId: row.userId, roundId: row.roundId } : null;
}

/** Returns their ids, for `bus.closeSessions` once the transaction has committed. */
export async function endSessions(db: Db, which: SQL): Promise<string[]> {
  const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
  return ended.map(({ id }) => id);
}
