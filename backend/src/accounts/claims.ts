// Claiming a placeholder: the emailed link, the merge that it confirms, and undoing that.
import type { ClaimRequest, ClaimsReply } from '@carryover/core/protocol/accounts';
import type { Round } from '@carryover/core/round/round';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isUniqueViolation } from '../db/database';
import { emailLinks, type SeatAddress, type User, users } from '../db/schema/accounts';
import { invites } from '../db/schema/invites';
import { HttpError } from '../errors';
import { claimedLetter, claimLetter } from '../mail/letters';
import { sendMail } from '../mail/mailer';
import type { RoundsTransaction } from '../rounds/store';
import type { Services } from '../services';
import { checkProof, NOTHING_TO_CLAIM, placeholdersOnOffer } from './claimProof';
import { issueLink, spendLink } from './emailLinks';
import { RATES } from './limits';
import { accountOf, findUser, personOf, seatLinkOf, userById } from './users';

const MAIL_FAILED = { key: 'mail.failed', message: 'The email could not be sent. Try again later.' };
const NO_SUCH_CLAIM = { key: 'claim.notFound', message: 'That claim was not found, or is already undone' };

export async function emailClaimLink(
  services: Services,
  userId: string,
  request: ClaimRequest,
): Promise<void> {
  const claimant = await accountOf(services.db, userId);
  const proof = await checkProof(services, claimant, request);
  await services.limiter.spend(RATES.claimMailsByUser, userId);
  const link = await issueLink(services, { purpose: 'claim', userId, ...proof });
  await sendMail(services.config, claimant.email ?? '', claimLetter(link)).catch((err) => {
    services.log.error({ err }, 'A claim link was not sent');
    throw new HttpError(502, MAIL_FAILED);
  });
}

const seatsOf = (round: Round, userId: string): string[] =>
  [...round.players, ...round.formerPlayers]
    .filter((seat) => seat.userId === userId)
    .map((seat) => seat.playerId);

/** Returns the seats that moved. One does not if the claimant is already seated in that round, and it is open. */
async function moveSeats(
  { roundsOf, edit }: RoundsTransaction,
  fromUserId: string,
  claimant: User,
): Promise<SeatAddress[]> {
  const moved: SeatAddress[] = [];
  for (const before of await roundsOf(fromUserId)) {
    const after = await edit(before.id, claimant.id, {
      type: 'seat.relink',
      fromUserId,
      to: seatLinkOf(claimant),
    });
    const left = seatsOf(after, fromUserId);
    const playerIds = seatsOf(before, fromUserId).filter((playerId) => !left.includes(playerId));
    moved.push(...playerIds.map((playerId) => ({ roundId: before.id, playerId })));
  }
  return moved;
}

async function merge(scope: RoundsTransaction, token: string, now: number): Promise<User> {
  const { tx } = scope;
  const { userId, placeholderId, witnessId } = await spendLink(tx, 'claim', token, now);
  const claimant = await accountOf(tx, userId);
  const offered = (await placeholdersOnOffer(tx, claimant)).find(({ id }) => id === placeholderId);
  if (!offered) throw new HttpError(409, NOTHING_TO_CLAIM);
  await tx.update(users).set({ ownsPhone: true }).where(eq(users.id, userId));
  const claimedSeats = await moveSeats(scope, offered.id, claimant);
  const [placeholder] = await tx
    .update(users)
    .set({ claimedBy: userId, claimedAt: now, claimedSeats, witnessId })
    .where(and(eq(users.id, offered.id), isNull(users.claimedBy)))
    .returning();
  if (!placeholder) throw new HttpError(409, NOTHING_TO_CLAIM);
  await tx.update(invites).set({ claimedAt: now }).where(eq(invites.placeholderId, offered.id));
  return placeholder;
}

async function tellWitness({ db, bus, config }: Services, { witnessId, claimedBy }: User): Promise<void> {
  const witness = await userById(db, witnessId ?? '');
  const claimant = await userById(db, claimedBy ?? '');
  if (!witness?.email || !claimant) return;
  bus.notify(witness.id, { kind: 'claimed', name: claimant.name });
  await sendMail(config, witness.email, claimedLetter(`${config.publicUrl}/profile`));
}

/** The link is the permission, as it may open in a browser that is not signed in. Returns how many rounds moved. */
export async function confirmClaim(services: Services, token: string): Promise<number> {
  const placeholder = await services.rounds
    .transaction((scope) => merge(scope, token, services.now()))
    .catch((error) => {
      // Another account with this number confirmed at the same moment.
      throw isUniqueViolation(error) ? new HttpError(409, NOTHING_TO_CLAIM) : error;
    });
  tellWitness(services, placeholder).catch((err) =>
    services.log.error({ err }, 'News of a claim was not sent'),
  );
  return new Set(placeholder.claimedSeats?.map(({ roundId }) => roundId)).size;
}

/** Gives the seats back, and voids every proof that the wrong person may hold. */
export async function reverseClaim({ tx, draft, edit }: RoundsTransaction, placeholder: User): Promise<void> {
  const { id, claimedBy, claimedSeats } = placeholder;
  if (claimedBy === null) return;
  for (const { roundId, playerId } of claimedSeats ?? []) {
    if ((await draft(roundId)).round === null) continue;
    await edit(roundId, claimedBy, {
      type: 'seat.relink',
      fromUserId: claimedBy,
      to: seatLinkOf(placeholder),
      playerId,
    });
  }
  await tx
    .update(users)
    .set({ claimedBy: null, claimedAt: null, claimedSeats: null, witnessId: null, needsInvite: true })
    .where(eq(users.id, id));
  await tx.delete(invites).where(eq(invites.placeholderId, id));
  await tx.delete(emailLinks).where(eq(emailLinks.placeholderId, id));
  // The number came with a claim, so it goes with the last one.
  if (!(await findUser(tx, eq(users.claimedBy, claimedBy)))) {
    await tx.update(users).set({ ownsPhone: false }).where(eq(users.id, claimedBy));
  }
}

export const undoClaim = ({ rounds }: Services, userId: string, placeholderId: string): Promise<void> =>
  rounds.transaction(async (scope) => {
    const placeholder = await findUser(
      scope.tx,
      and(eq(users.id, placeholderId), eq(users.witnessId, userId)),
    );
    if (!placeholder) throw new HttpError(404, NO_SUCH_CLAIM);
    await reverseClaim(scope, placeholder);
  });

export async function claimsOf({ db }: Services, userId: string): Promise<ClaimsReply> {
  const claimants = alias(users, 'claimants');
  const witnessed = await db
    .select({ placeholder: users, claimant: claimants })
    .from(users)
    .innerJoin(claimants, eq(claimants.id, users.claimedBy))
    .where(eq(users.witnessId, userId))
    .orderBy(desc(users.claimedAt));
  return {
    claimOffered: (await placeholdersOnOffer(db, await accountOf(db, userId))).length > 0,
    addedPlayers: witnessed.map(({ placeholder, claimant }) => ({
      id: placeholder.id,
      addedAs: placeholder.name,
      claimedBy: personOf(claimant),
      claimedAt: placeholder.claimedAt ?? 0,
    })),
  };
}
