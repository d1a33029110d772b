// A socket client for tests that keeps every message, and waits for the ones it is asked about.
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Client, Json } from './client';

export const socketUrl = (url: string, roundId?: string) =>
  `${url.replace('http', 'ws')}/ws${roundId === undefined ? '' : `?roundId=${roundId}`}`;

/** Rejects with `{status}` if the handshake is refused. */
export async function connect({ url, token }: Pick<Client, 'url' | 'token'>, roundId?: string) {
  const socket = new WebSocket(socketUrl(url, roundId), {
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  const messages: Json[] = [];
  const taken = new Set<unknown>();
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await new Promise((resolve, reject) => {
    socket.on('open', resolve).on('error', reject);
    socket.on('unexpected-response', (_request, { statusCode: status }) => {
      reject(Object.assign(new Error(`The handshake got ${status}`), { status }));
      socket.terminate();
    });
  });

  /** The earliest message of these types that has not been returned before. */
  async function next(...types: string[]) {
    for (;;) {
      const message = messages.find((found) => types.includes(found.type) && !taken.has(found));
      if (message && taken.add(message)) return message;
      if (socket.readyState === WebSocket.CLOSED)
        throw new Error(`Closed with ${await closed} before ${types}`);
      await Promise.race([once(socket, 'message'), closed]);
    }
  }
  const send = (message: unknown) => socket.send(JSON.stringify(message));
  return {
    socket,
    messages,
    closed,
    next,
    send,
    hello: await next('hello'),
    /** Sends a message and returns its answer. */
    ask(message: unknown) {
      send(message);
      return next('ack', 'pong', 'error');
    },
  };
}

export type TestSocket = Awaited<ReturnType<typeof connect>>;
