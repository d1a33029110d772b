// What a load balancer, and the app, ask of the server itself.
import type { ServerConfig } from '@carryover/core/protocol/accounts';
import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Services } from '../services';

export function healthRoutes({ db, config }: Services): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  router.get('/config', (_request, response) => {
    const reply: ServerConfig = { publicUrl: config.publicUrl, mailConfigured: config.smtpUrl !== undefined };
    response.json(reply);
  });

  return router;
}
