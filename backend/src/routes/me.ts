// The signed-in user's own account.
import { Router } from 'express';
import { accountOf, profileOf } from '../accounts/users';
import { requireUser } from '../middleware/caller';
import type { Services } from '../services';

export function meRoutes(services: Services): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    const { userId } = await requireUser(services, request);
    response.json({ user: profileOf(await accountOf(services.db, userId)) });
  });

  return router;
}
