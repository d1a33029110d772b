// Sessions: random tokens, stored hashed, each a user's or one guest's in one round.
import { type SQL, sql } from 'drizzle-orm';
import { batched } from '../db/batched';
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

type Finder = (id: string) => Promise<Session | null>;

/** Nearly every request asks, so those that arrive together share one prepared query. Nothing is cached. */
function newFinder(db: Db): Finder {
  const query = db
    .select()
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('ids')})`)
    .prepare('find_sessions');
  return batched(async (ids) => {
    const rows = new Map((await query.execute({ ids })).map((row) => [row.id, row]));
    return ids.map((id) => {
      const row = rows.get(id);
      const actorId = row?.userId ?? row?.guestId;
      return row && actorId ? { id, actorId, userId: row.userId, roundId: row.roundId } : null;
    });
  });
}

const finders = new WeakMap<Db, Finder>();

export function findSession(db: Db, token: string): Promise<Session | null> {
  const find = finders.get(db) ?? newFinder(db);
  finders.set(db, find);
  return find(hashOf(token));
}

/** Returns their ids, for `bus.closeSessions` once the transaction has committed. */
export async function endSessions(db: Db, which: SQL): Promise<string[]> {
  const ended = await db.delete(sessions).where(which).returning({ id: sessions.id });
  return ended.map(({ id }) => id);
}
