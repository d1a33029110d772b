// Turns whatever was thrown into a status and `{error: {key, message}}`.
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isOutage } from '../db/database';
import { HttpError } from '../errors';
import type { Log } from '../log';
import { invalidInput } from './input';

export const UNAVAILABLE = new HttpError(
  503,
  { key: 'server.unavailable', message: 'The server is busy. Try again in a moment.' },
  1,
);

/** Express and its body parser mark the caller's mistakes with a 4xx `status`. */
function callersMistake(error: unknown): HttpError | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413)
    return new HttpError(413, { key: 'input.tooLarge', message: 'That is too large to send' });
  if (status >= 400 && status < 500)
    return new HttpError(status, invalidInput('The request could not be read'));
  return undefined;
}

export function asHttpError(error: unknown, log: Log, route?: string): HttpError {
  const expected = error instanceof HttpError ? error : callersMistake(error);
  if (expected) return expected;
  if (isOutage(error)) {
    log.warn({ err: error, route }, 'The database is unavailable');
    return UNAVAILABLE;
  }
  log.error({ err: error, route }, 'A request failed');
  return new HttpError(500, { key: 'server.error', message: 'Something went wrong on the server' });
}

export const NO_SUCH_ROUTE = new HttpError(404, {
  key: 'route.notFound',
  message: 'There is nothing at this address',
});

export const notFound: RequestHandler = () => {
  throw NO_SUCH_ROUTE;
};

export const answerFailures =
  (log: Log): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { status, problem, retryAfterSeconds } = asHttpError(error, log, request.route?.path);
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ error: problem });
  };
