// Signing up and signing in.
import { randomUUID } from 'node:crypto';
import type {
  SessionReply,
  SignInRequest,
  SignUpReply,
  SignUpRequest,
} from '@carryover/core/protocol/accounts';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema/accounts';
import { HttpError } from '../errors';
import type { Limit } from '../middleware/limiter';
import type { Services } from '../services';
import { RATES } from './limits';
import { hashPassword, passwordMatches } from './passwords';
import { requirePhone } from './people';
import { startSession } from './sessions';
import { findUser, ownerOfPhone, phoneColumns, profileOf, unclaimedPlaceholders } from './users';

const EMAIL_TAKEN = {
  key: 'email.taken',
  field: 'email',
  message: 'That email has an account. Sign in instead.',
};

const PHONE_TAKEN = {
  key: 'phone.taken',
  field: 'phone',
  message:
    'That number belongs to an account. If the account is not yours, ask whoever runs this server to release it.',
};

const WRONG_SIGN_IN = { key: 'signIn.wrong', message: 'Wrong email or password' };

export async function signUp({ db, config, now }: Services, form: SignUpRequest): Promise<SignUpReply> {
  const { name, email, homeClub } = form;
  const phone = requirePhone(form.phone, form.region ?? config.defaultRegion);
  const passwordHash = await hashPassword(form.password);
  return db.transaction(async (tx) => {
    const phoneIsFree = !(await ownerOfPhone(tx, phone));
    const claimOffered = (await unclaimedPlaceholders(tx, phone)).length > 0;
    const account = { id: randomUUID(), name, email, homeClub, passwordHash, ...phoneColumns(phone) };
    // The unique indexes settle a race for the email or the number.
    const [user] = phoneIsFree
      ? await tx
          .insert(users)
          .values({ ...account, status: 'claimed', ownsPhone: !claimOffered, createdAt: now() })
          .onConflictDoNothing()
          .returning()
      : [];
    if (!user)
      throw new HttpError(409, (await findUser(tx, eq(users.email, email))) ? EMAIL_TAKEN : PHONE_TAKEN);
    return { token: await startSession(tx, { userId: user.id }, now()), user: profileOf(user), claimOffered };
  });
}

/** An unknown email gets the same answer, after the same time and under the same limits, as a wrong password. */
export async function signIn(
  services: Services,
  form: SignInRequest,
  address: string,
): Promise<SessionReply> {
  const { db, limiter, now } = services;
  const counters: [Limit, string][] = [
    [RATES.wrongPasswordsByEmailAndAddress, `${form.email} ${address}`],
    [RATES.wrongPasswordsByAddress, address],
    [RATES.wrongPasswordsByEmail, form.email],
  ];
  for (const [limit, key] of counters) await limiter.spend(limit, key);
  const user = await findUser(db, eq(users.email, form.email));
  const matches = await passwordMatches(user?.passwordHash ?? null, form.password);
  if (!user || !matches) throw new HttpError(401, WRONG_SIGN_IN);
  for (const [limit, key] of counters) await limiter.refund(limit, key);
  return { token: await startSession(db, { userId: user.id }, now()), user: profileOf(user) };
}
