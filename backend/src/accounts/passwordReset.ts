// A forgotten password: the emailed link, and the new password that it allows.
import type { SessionReply } from '@carryover/core/protocol/accounts';
import { and, eq } from 'drizzle-orm';
import { emailLinks, sessions, users } from '../db/schema/accounts';
import { resetLetter } from '../mail/letters';
import { sendMail } from '../mail/mailer';
import type { Services } from '../services';
import { issueLink, spendLink } from './emailLinks';
import { hashPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { findUser, profileOf } from './users';

export async function emailResetLink(services: Services, email: string): Promise<void> {
  const user = await findUser(services.db, eq(users.email, email));
  if (!user) return;
  const link = await issueLink(services, { purpose: 'reset', userId: user.id });
  await sendMail(services.config, email, resetLetter(link));
}

/** Ends every other session and every other reset link, and signs in. */
export async function resetPassword(
  { db, bus, now }: Services,
  token: string,
  password: string,
): Promise<SessionReply> {
  const passwordHash = await hashPassword(password);
  const { ended, reply } = await db.transaction(async (tx) => {
    const { userId } = await spendLink(tx, 'reset', token, now());
    const [user] = await tx.update(users).set({ passwordHash }).where(eq(users.id, userId)).returning();
    await tx.delete(emailLinks).where(and(eq(emailLinks.userId, userId), eq(emailLinks.purpose, 'reset')));
    return {
      ended: await endSessions(tx, eq(sessions.userId, userId)),
      reply: { token: await startSession(tx, { userId }, now()), user: profileOf(user) },
    };
  });
  bus.closeSessions(ended);
  return reply;
}
