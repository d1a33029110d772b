// The order in which a request meets the middleware and the routes.
import compression from 'compression';
import express, { type Express } from 'express';
import { answerFailures, notFound } from './middleware/failures';
import { crossOrigin, noStore, securityHeaders } from './middleware/headers';
import { MAX_MESSAGE_BYTES, refuseNulInUrl } from './middleware/input';
import { logRequests } from './middleware/requestLog';
import { API_ROUTERS } from './routes';
import type { Services } from './services';
import { webApp } from './web';

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.config.trustProxy);
  app.set('etag', false);
  if (services.log.isLevelEnabled('debug')) app.use(logRequests(services.log));
  app.use(securityHeaders(services.config), crossOrigin, noStore, refuseNulInUrl, compression());
  app.use(express.json({ limit: MAX_MESSAGE_BYTES }));
  app.use(API_ROUTERS.map((routes) => routes(services)));
  app.use(webApp(services));
  app.use(notFound, answerFailures(services.log));
  return app;
}
