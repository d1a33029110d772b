// A phone that enters one player's scores without pause, resends what is unanswered, and follows the round.
import { setTimeout as sleep } from 'node:timers/promises';
import { applyEvent } from '@carryover/core/round/events';
import { expect } from 'vitest';
import { type Client, clientFor } from './client';
import { readRound, score } from './rounds';
import { connect, type TestSocket } from './socket';

/** After a failure it tries the next of `urls`, as a load balancer would. */
export function startScorer(urls: string[], token: string, roundId: string, playerId: string) {
  const acknowledged = [];
  let round;
  let link: { client: Client; socket: TestSocket; read: number } | undefined;
  let attempts = 0;
  let unanswered;
  let [typing, running] = [true, true];

  async function dial() {
    const client = clientFor(urls[attempts++ % urls.length], token);
    return { client, socket: await connect(client, roundId), read: 0 };
  }

  async function step() {
    link ??= await dial();
    const { client, socket } = link;
    const count = acknowledged.length;
    if (typing) unanswered ??= score(playerId, 1 + (count % 18), 1 + (count % 11));
    if (unanswered) {
      const viaRest = async () =>
        (await client.put(`/rounds/${roundId}/scores`, { scores: [unanswered] })).body;
      const { results } = await (count % 2 ? viaRest() : socket.ask(unanswered));
      if (results) acknowledged.push({ sent: unanswered, result: results[0] });
      if (results) unanswered = undefined;
    }
    if (!typing || unanswered) await sleep(20);
    await socket.ask({ type: 'ping', sentAt: 0 });
    for (const message of socket.messages.slice(link.read)) {
      if (message.roundId && message.revision === round?.revision + 1) round = applyEvent(round, message);
      else if (message.revision > (round?.revision ?? 0)) round = await readRound(client, roundId);
      link.read += 1;
    }
  }

  const finished = (async () => {
    while (running) {
      await step().catch(() => {
        link?.socket.socket.terminate();
        link = undefined;
        return sleep(50);
      });
    }
    link?.socket.socket.terminate();
  })();

  return {
    playerId,
    acknowledged,
    round: () => round,
    async stopTyping() {
      typing = false;
      while (unanswered) await sleep(20);
    },
    stop: () => ((running = false), finished),
  };
}

type Scorer = ReturnType<typeof startScorer>;

/** Waits until every scorer has had this many more scores acknowledged. */
export async function scoresFrom(scorers: Scorer[], count: number) {
  const goals = scorers.map(({ acknowledged }) => acknowledged.length + count);
  while (scorers.some(({ acknowledged }, index) => acknowledged.length < goals[index])) await sleep(1);
}

/** Each acknowledged score was applied exactly once and is still there, and every phone shows the server's round. */
export async function expectNothingLost(scorers: Scorer[], reader: Client, start) {
  await Promise.all(scorers.map((scorer) => scorer.stopTyping()));
  const stored = await readRound(reader, start.id);
  const results = scorers.flatMap(({ acknowledged }) => acknowledged.map(({ result }) => result));
  expect(results.filter(({ status }) => status !== 'applied')).toEqual([]);
  expect(new Set(results.map(({ revision }) => revision)).size).toBe(results.length);
  expect(stored.revision).toBe(start.revision + results.length);
  for (const { playerId, acknowledged, round } of scorers) {
    for (const { sent } of acknowledged.slice(-18))
      expect(stored.scores[playerId][sent.hole - 1]).toBe(sent.strokes);
    await expect.poll(round, { timeout: 30_000 }).toEqual(stored);
  }
}
