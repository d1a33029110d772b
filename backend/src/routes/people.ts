// Finding people by phone number. Numbers can be guessed, so these are capped, and keep nothing that is sent.
import type { ContactsReply, LookupReply } from '@carryover/core/protocol/accounts';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { Router } from 'express';
import { contactsInput, lookupInput } from '../accounts/inputs';
import { RATES } from '../accounts/limits';
import { requirePhone } from '../accounts/people';
import { ownerOfPhone, personOf } from '../accounts/users';
import { users } from '../db/schema/accounts';
import { clientAddress, requireUser } from '../middleware/caller';
import { parseInput } from '../middleware/input';
import type { Services } from '../services';

export function peopleRoutes(services: Services): Router {
  const { db, config, limiter } = services;
  const router = Router();

  router.post('/people/lookup', async (request, response) => {
    const { userId } = await requireUser(services, request);
    const { phone, region = config.defaultRegion } = parseInput(lookupInput, request.body);
    const e164 = requirePhone(phone, region);
    await limiter.spend(RATES.lookupsByUser, userId);
    const owner = await ownerOfPhone(db, e164);
    response.json({ person: owner ? personOf(owner) : null } satisfies LookupReply);
  });

  router.post('/contacts/match', async (request, response) => {
    const { userId } = await requireUser(services, request);
    const { hashes } = parseInput(contactsInput, request.body);
    await limiter.spend(RATES.contactsByUser, userId, hashes.length);
    await limiter.spend(RATES.contactsByAddress, clientAddress(services, request), hashes.length);
    const owners = await db
      .select()
      .from(users)
      .where(and(inArray(users.phoneHash, hashes), eq(users.ownsPhone, true), ne(users.id, userId)));
    const matches = owners.map((owner) => ({
      index: hashes.indexOf(owner.phoneHash ?? ''),
      person: personOf(owner),
    }));
    response.json({ matches } satisfies ContactsReply);
  });

  return router;
}
