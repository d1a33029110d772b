// A signed-in user's lifetime stats.
import { GAME_TYPES } from '@carryover/core/games/index';
import { localId } from '@carryover/core/schemas/fields';
import { Router } from 'express';
import { z } from 'zod';
import { requireUser } from '../middleware/caller';
import { parseInput } from '../middleware/input';
import type { Services } from '../services';
import { lifetimeStats, roundsBehind } from '../stats/lifetime';

const resultsQuery = z.object({
  opponent: localId.optional(),
  game: z.enum(GAME_TYPES).optional(),
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
});

export function statsRoutes(services: Services): Router {
  const router = Router();

  router.get('/stats', async (request, response) => {
    const { userId } = await requireUser(services, request);
    response.json(await lifetimeStats(services.db, userId));
  });

  router.get('/stats/rounds', async (request, response) => {
    const { userId } = await requireUser(services, request);
    const { offset, ...filter } = parseInput(resultsQuery, request.query);
    response.json(await roundsBehind(services.db, userId, filter, offset));
  });

  return router;
}
