// Frees a phone number that the wrong person registered, so that its owner can sign up with it.
import { eq } from 'drizzle-orm';
import { users } from '../db/schema/accounts';
import { OperatorError } from '../errors';
import type { Services } from '../services';
import { reverseClaim } from './claims';
import { ownerOfPhone } from './users';

/** The account keeps its sign-in and its own rounds. Returns how many of its claims were undone. */
export const releaseNumber = ({ rounds }: Services, e164: string): Promise<number> =>
  rounds.transaction(async (scope) => {
    const { tx } = scope;
    const owner = await ownerOfPhone(tx, e164);
    if (!owner) throw new OperatorError(`No account owns ${e164}.`);
    const claimed = await tx.select().from(users).where(eq(users.claimedBy, owner.id));
    for (const placeholder of claimed) await reverseClaim(scope, placeholder);
    await tx
      .update(users)
      .set({ phone: null, phoneHash: null, ownsPhone: false })
      .where(eq(users.id, owner.id));
    return claimed.length;
  });
