// At LOG_LEVEL=debug, a line for each request. It names the route's pattern, since a path may hold a token.
import type { RequestHandler } from 'express';
import type { Log } from '../log';

export const logRequests =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      log.debug({ method: request.method, route: request.route?.path, status: response.statusCode, ms });
    });
    next();
  };
