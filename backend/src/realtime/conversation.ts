// What is said on one socket, apart from how it is carried.
import { PROBLEMS } from '@carryover/core/protocol/problem';
import type { ServerMessage } from '@carryover/core/protocol/socket';
import { z } from 'zod';
import type { Session } from '../accounts/sessions';
import { HttpError } from '../errors';
import { asUser } from '../middleware/caller';
import { asHttpError } from '../middleware/failures';
import { invalidInput } from '../middleware/input';
import { readBatch, sentIdOf } from '../rounds/batch';
import { openRound } from '../rounds/membership';
import { refusal } from '../rounds/refusal';
import { submitChanges } from '../rounds/submit';
import type { Services } from '../services';
import type { Peer } from './hub';

const MAX_SOCKETS_EACH = 32;
const POLICY_VIOLATION = 1008;

const TOO_MANY_SOCKETS = new HttpError(429, {
  key: 'rate.limited',
  message: 'This round is open in too many places',
});

export const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping'), sentAt: z.number().default(0) }),
  z.looseObject({ type: z.literal('score.set') }),
  z.looseObject({ type: z.literal('changes') }),
]);

type Message = z.output<typeof messageSchema>;

export interface Conversation {
  /** Settles, never rejecting, once the message has been answered. Changes are judged in order. */
  receive(text: string): Promise<void>;
  end(): void;
}

function readMessage(text: string): Message | undefined {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Throws an `HttpError` if the caller may not listen. Otherwise returns the way to start, given a socket. */
export async function admit(
  services: Services,
  session: Session,
  roundId: string | null,
): Promise<(peer: Peer) => Conversation> {
  const { hub, log } = services;
  if (roundId === null) asUser(session);
  const round = roundId === null ? null : await openRound(services, session, roundId);
  if (hub.socketsOf(session.actorId).filter((other) => other.roundId === roundId).length >= MAX_SOCKETS_EACH)
    throw TOO_MANY_SOCKETS;

  return (peer) => {
    const listener = { peer, session, roundId };
    const say = (message: ServerMessage): void => peer.send(JSON.stringify(message));
    let lastAnswer = Promise.resolve();

    async function answer(message: Exclude<Message, { type: 'ping' }>, arrivedAt: number): Promise<void> {
      try {
        if (roundId === null) throw refusal(PROBLEMS.roundNotFound);
        const batch = message.type === 'changes' ? message : { sentAt: message.sentAt, changes: [message] };
        say({
          type: 'ack',
          results: await submitChanges(services, session, roundId, readBatch(batch, arrivedAt)),
        });
      } catch (error) {
        say({
          type: 'error',
          error: asHttpError(error, log, '/ws').problem,
          changeId: sentIdOf(message) || undefined,
        });
      }
    }

    hub.add(listener, round);
    return {
      end: () => hub.remove(listener),
      async receive(text) {
        if (!hub.has(listener)) return;
        const [message, now] = [readMessage(text), services.now()];
        if (!message) {
          say({ type: 'error', error: invalidInput('The message could not be read') });
          hub.drop([listener], POLICY_VIOLATION);
        } else if (message.type === 'ping') {
          say({ type: 'pong', sentAt: message.sentAt, now, revision: hub.revisionOf(roundId) });
        } else {
          lastAnswer = lastAnswer.then(() => answer(message, now));
          await lastAnswer;
        }
      },
    };
  };
}
