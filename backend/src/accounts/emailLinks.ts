// Emailed links: stored hashed, good once, and only for a while.
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Db } from '../db/database';
import { emailLinks } from '../db/schema/accounts';
import { HttpError } from '../errors';
import { hashOf, newToken } from '../secrets';
import type { Services } from '../services';

type EmailLink = typeof emailLinks.$inferSelect;

const HOUR_MS = 3_600_000;

const PURPOSES = {
  claim: { page: '/claim', lifeMs: 24 * HOUR_MS },
  reset: { page: '/reset-password', lifeMs: HOUR_MS },
};

// 132 bits, and short enough that the link's line needs no wrapping in a mail.
const TOKEN_LENGTH = 22;

const LINK_SPENT = { key: 'link.spent', message: 'This link has expired or was already used' };

/** Returns the address to email. */
export async function issueLink(
  { db, config, now }: Services,
  link: Omit<typeof emailLinks.$inferInsert, 'id' | 'expiresAt'>,
): Promise<string> {
  const { page, lifeMs } = PURPOSES[link.purpose];
  const token = newToken().slice(0, TOKEN_LENGTH);
  await db.delete(emailLinks).where(and(eq(emailLinks.userId, link.userId), lt(emailLinks.expiresAt, now())));
  await db.insert(emailLinks).values({ ...link, id: hashOf(token), expiresAt: now() + lifeMs });
  return `${config.publicUrl}${page}?token=${token}`;
}

/** If the transaction fails later, the link is still good. */
export async function spendLink(
  tx: Db,
  purpose: EmailLink['purpose'],
  token: string,
  now: number,
): Promise<EmailLink> {
  const [link] = await tx
    .delete(emailLinks)
    .where(
      and(eq(emailLinks.id, hashOf(token)), eq(emailLinks.purpose, purpose), gt(emailLinks.expiresAt, now)),
    )
    .returning();
  if (!link) throw new HttpError(410, LINK_SPENT);
  return link;
}
