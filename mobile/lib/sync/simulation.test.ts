// SIM_SEEDS sets how many seeds run, and SIM_FIRST_SEED where they start.
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Golfer } from '../../../backend/test/client';
import { simulate } from '../../test/sync/simulation';
import { setUpWorld } from '../../test/sync/world';

const SEEDS = Number(process.env.SIM_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.SIM_FIRST_SEED ?? 1);
const SEEDS_A_TEST = 20;

const world = setUpWorld();
const golfers: Golfer[] = [];

beforeAll(async () => {
  for (let count = 0; count < 12; count++) golfers.push(await world.server.signUp(`Golfer ${count}`));
});

const seedsFrom = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => first + index);

describe(
  'phones with dropped, repeated and delayed messages, wrong clocks and kills',
  { timeout: 300_000 },
  () => {
    for (let done = 0; done < SEEDS; done += SEEDS_A_TEST) {
      const seeds = seedsFrom(FIRST_SEED + done, Math.min(SEEDS_A_TEST, SEEDS - done));
      test(`agree with the server and lose nothing, seeds ${seeds[0]}–${seeds.at(-1)}`, async () => {
        let applied = 0;
        for (const seed of seeds) applied += await simulate(world, golfers, seed);
        expect(applied / seeds.length).toBeGreaterThan(10);
      });
    }

    test('are caught applying a change twice once the server forgets change ids', async () => {
      const { db } = world.server.services;
      await db.execute(sql`
      create function forget_id() returns trigger language plpgsql
      as 'begin new.change_id := gen_random_uuid(); return new; end'`);
      await db.execute(
        sql`create trigger forget_id before insert on round_changes for each row execute function forget_id()`,
      );
      // Most repeats are harmless even so, and about one seed in eight has one that is not.
      const TWICE = 'no change is applied twice';
      let failure = '';
      for (let seed = 1_000_000; seed < 1_000_100 && !failure.includes(TWICE); seed++)
        await simulate(world, golfers, seed).catch((error) => (failure = error.message));
      await db.execute(sql`drop function forget_id cascade`);
      expect(failure).toContain(TWICE);
    });
  },
);
