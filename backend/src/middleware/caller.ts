// Who is calling: the session behind a request's token, and the address that it came from.
import type { IncomingMessage } from 'node:http';
import { PROBLEMS } from '@carryover/core/protocol/problem';
import proxyAddr from 'proxy-addr';
import { findSession, type Session } from '../accounts/sessions';
import { HttpError } from '../errors';
import type { Services } from '../services';

export type UserSession = Session & { userId: string };

export const bearerToken = (request: IncomingMessage): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Null when there is no token, or one that is no longer good. */
export async function optionalSession(services: Services, request: IncomingMessage): Promise<Session | null> {
  const token = bearerToken(request);
  return token === undefined ? null : findSession(services.db, token);
}

/** A user's session or a guest's. */
export async function requireSession(services: Services, request: IncomingMessage): Promise<Session> {
  const session = await optionalSession(services, request);
  if (!session) throw new HttpError(401, PROBLEMS.sessionRejected);
  return session;
}

export function asUser(session: Session): UserSession {
  const { userId } = session;
  if (userId === null) throw new HttpError(403, { key: 'session.guest', message: 'Sign in to do that' });
  return { ...session, userId };
}

export const requireUser = async (services: Services, request: IncomingMessage): Promise<UserSession> =>
  asUser(await requireSession(services, request));

/** The key under which a caller's address is rate-limited. One IPv6 subscriber owns a whole /64. */
export function clientAddress({ config }: Services, request: IncomingMessage): string {
  const address = (proxyAddr(request, config.trustProxy) ?? '').replace(/^::ffff:(?=\d+\.)/i, '');
  if (!address.includes(':')) return address;
  const [head, tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
