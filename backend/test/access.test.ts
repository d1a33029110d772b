import { changeSchema } from '@carryover/core/schemas/changes';
import { expect, test } from 'vitest';
import { messageSchema } from '../src/realtime/conversation';
import { refusal } from '../src/rounds/refusal';
import { CHANGES, ROUTES, SOCKET_MESSAGES } from './accessTable';
import type { Client, Reply } from './client';
import { startFullServer } from './fullServer';
import { CALLERS, pathIn, type Scene, setScene } from './scene';
import { connect } from './socket';

const server = await startFullServer();

const routesOf = (stack): string[] =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesOf(handle.stack ?? []),
  );

const typesOf = (union) => new Set(union.options.map(({ shape }) => shape.type.value));

test('the table has every route, every change and every socket message', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(routesOf(server.app.router.stack).sort());
  expect(new Set(CHANGES.map(({ type }) => type))).toEqual(typesOf(changeSchema));
  expect(new Set(SOCKET_MESSAGES.map(({ type }) => type))).toEqual(typesOf(messageSchema));
});

/** `refused` stands only for want of permission. Any other refusal shows as its key, and fails the test. */
function answerOf({ status, body }) {
  const error = body.results?.[0]?.error;
  if (!error) return status;
  return refusal(error).status === 403 ? 'refused' : error.key;
}

async function overSocket(client: Client, roundId: string | undefined, message: unknown) {
  const socket = await connect(client, roundId).catch(({ status }) => status);
  if (typeof socket === 'number') return { status: socket, body: {} };
  const body = await socket.ask(message);
  socket.socket.close();
  return { status: body.error ? refusal(body.error).status : 200, body };
}

/** Those who must be turned away go first, while there is still something to take. */
async function expectAnswers(
  answers: unknown[],
  call: (client: Client, scene: Scene) => Promise<Pick<Reply, 'status' | 'body'>>,
) {
  const scene = await setScene(server);
  const expected = Object.fromEntries(CALLERS.map((caller, index) => [caller, answers[index]]));
  const got = {};
  const allowed = (caller: string) => Number(expected[caller] === 200);
  const start = await server.services.rounds.read(scene.id);
  for (const caller of CALLERS.toSorted((a, b) => allowed(a) - allowed(b))) {
    const client = scene.callers[caller];
    const reply = await call(client, scene);
    got[caller] = answerOf(reply);
    if (!allowed(caller)) expect(await server.services.rounds.read(scene.id), caller).toEqual(start);
    for (const { phone, email } of scene.people.filter((person) => person !== client))
      for (const secret of [phone.slice(2), email])
        expect(JSON.stringify(reply.body), caller).not.toContain(secret);
  }
  expect(got).toEqual(expected);
}

test.each(Object.entries(ROUTES))('%s', (route, [answers, body]) => {
  const [method, pattern] = route.split(' ');
  return expectAnswers(answers, (client, scene) =>
    client.send(method, pathIn(scene, pattern), body?.(scene)),
  );
});

test.each(CHANGES)('$type by REST', ({ answers, make }) =>
  expectAnswers(answers, (client, scene) =>
    client.post(`/rounds/${scene.id}/changes`, { changes: [make(scene)] }),
  ),
);

test.each(CHANGES)('$type by socket', ({ answers, make }) =>
  expectAnswers(answers, (client, scene) =>
    overSocket(client, scene.id, { type: 'changes', changes: [make(scene)] }),
  ),
);

test.each(SOCKET_MESSAGES)('the message $type, on a round: $round', ({ type, round, answers, fields }) =>
  expectAnswers(answers, (client, scene) =>
    overSocket(client, round ? scene.id : undefined, { type, ...fields() }),
  ),
);
