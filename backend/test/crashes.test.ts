import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { clientFor, signUp } from './client';
import { clusterUrl, startCluster } from './postgres';
import { FROM_BUILD, runCommand, spawnServer } from './process';
import { joinAsGuest, liveRound, readRound, score } from './rounds';
import { expectNothingLost, scoresFrom, startScorer } from './scorer';
import { newDatabase } from './server';
import { connect } from './socket';

const LONG = { timeout: 400_000 };

// The bundle starts several times faster than the sources, and it is what operators run.
beforeAll(() => void execFileSync(process.execPath, ['scripts/build.js', 'server']), LONG.timeout);

async function serverWith(settings) {
  const server = await spawnServer(settings, FROM_BUILD);
  onTestFinished(server.stop);
  return server;
}

/** Four phones scoring one round, spread over the servers. */
async function foursomeOn(...urls: string[]) {
  const ana = await signUp(urls[0], 'Ana');
  const names = ['Ben', 'Cy', 'Dee', 'Eli'];
  const { id, joinCode: code } = await liveRound(ana, names);
  const guests = await Promise.all(names.map((playerId) => joinAsGuest(urls[0], { code, playerId })));
  const start = await readRound(ana, id);
  const scorers = guests.map(({ token, playerId }, index) =>
    startScorer(index % 2 ? urls.toReversed() : urls, token, id, playerId),
  );
  onTestFinished(async () => void (await Promise.all(scorers.map((scorer) => scorer.stop()))));
  return { ana, start, scorers };
}

test('nothing acknowledged is lost when the server is killed twenty times under writes', LONG, async () => {
  const server = await serverWith(await newDatabase());
  const { ana, start, scorers } = await foursomeOn(server.url);
  for (let kill = 0; kill < 20; kill++) {
    await scoresFrom(scorers, 3 + (kill % 5));
    await server.restart('SIGKILL');
  }
  await expectNothingLost(scorers, ana, start);
});

test('a shutdown finishes the request under way and tells sockets that it is going', LONG, async () => {
  const server = await serverWith(await newDatabase());
  const ana = await signUp(server.url, 'Ana');
  const { id } = await liveRound(ana, [ana, 'Cy']);
  const socket = await connect(ana, id);
  const headers = {
    authorization: `Bearer ${ana.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.url}/rounds/${id}/scores`, { method: 'PUT', headers });
  await once(slow, 'continue');

  const halted = server.halt('SIGTERM');
  expect(await socket.closed).toBe(1001);
  const [response] = await once(slow.end(JSON.stringify({ scores: [score('Cy', 1, 5)] })), 'response');
  expect(response.resume().statusCode).toBe(200);
  await halted;
  expect(server.process().exitCode).toBe(0);
  await server.restart();
  expect((await readRound(ana, id)).scores.Cy[0]).toBe(5);
});

test.skipIf(clusterUrl)(
  'a second server on the same DATA_DIR refuses to start, saying why',
  LONG,
  async () => {
    const { url, dataDir } = await serverWith({});
    const second = runCommand({ DATA_DIR: dataDir });
    expect([second.status, second.stderr]).toEqual([1, expect.stringContaining(`already using ${dataDir}`)]);
    expect((await clientFor(url).get('/health')).status).toBe(200);
  },
);

test.runIf(clusterUrl)(
  'a foursome split across two servers stays in sync when one is killed',
  LONG,
  async () => {
    const database = await newDatabase();
    const [steady, doomed] = await Promise.all([serverWith(database), serverWith(database)]);
    const { ana, start, scorers } = await foursomeOn(steady.url, doomed.url);
    await scoresFrom(scorers, 40);
    await doomed.halt('SIGKILL');
    await scoresFrom(scorers, 20);
    await expectNothingLost(scorers, ana, start);
  },
);

test.runIf(clusterUrl)(
  'while PostgreSQL restarts the server answers 503, then recovers by itself',
  LONG,
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const settings = { DATABASE_URL: cluster.url, DATABASE_POOL_SIZE: '2' };
    const servers = await Promise.all([serverWith(settings), serverWith(settings)]);
    const { ana, start, scorers } = await foursomeOn(...servers.map(({ url }) => url));

    for (const mode of ['fast', 'immediate', 'fast'] as const) {
      await scoresFrom(scorers, 10);
      await cluster.stop(mode);
      for (const reply of [await ana.get('/health'), await ana.get(`/rounds/${start.id}`)])
        expect(reply).toMatchObject({ status: 503, body: { error: { key: 'server.unavailable' } } });
      await expect(connect(ana, start.id)).rejects.toMatchObject({ status: 503 });
      await cluster.start();
    }
    await scoresFrom(scorers, 10);
    await expectNothingLost(scorers, ana, start);
    for (const server of servers) expect(server.output()).not.toContain('A request failed');
  },
);
