// Steps that the account and stats tests share.
import { sql } from 'drizzle-orm';
import { bodyOf, type Golfer } from './client';
import { mailAfter } from './mail';
import { liveRound, score, submit } from './rounds';
import type { TestServer } from './server';

let numbers = 0;

export const unusedPhone = () => `+1628${3_010_000 + numbers++}`;

/** Plays each row of strokes from hole 1, and ends the round. By default the game is $5 Skins. */
export async function playRound(
  organizer: Golfer,
  entrants: Parameters<typeof liveRound>[1],
  rows: Record<string, number[]>,
  fields = {},
) {
  const { id } = await liveRound(organizer, entrants, fields);
  const scores = Object.entries(rows).flatMap(([playerId, row]) =>
    row.map((strokes, slot) => score(playerId, slot + 1, strokes)),
  );
  await submit(organizer, id, ...scores);
  return bodyOf(await organizer.post(`/rounds/${id}/finish`)).round;
}

export const statsOf = async (golfer: Golfer) => bodyOf(await golfer.get('/stats'));

/** Returns the emailed token. */
export async function askToClaim(server: TestServer, claimant: Golfer, proof: object) {
  const ask = async () => bodyOf(await claimant.post('/auth/claim', proof));
  return (await mailAfter(server.dataDir, claimant.email, ask)).token;
}

export async function claim(server: TestServer, claimant: Golfer, proof: object) {
  const token = await askToClaim(server, claimant, proof);
  return bodyOf(await server.as().post('/auth/claim/confirm', { token }));
}

/** Every row of every table, as text. */
export async function everythingStored({ services: { db } }: TestServer) {
  const tables = await db.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const contents = [];
  for (const { tablename } of tables.rows) {
    contents.push((await db.execute(sql`select t::text from ${sql.identifier(tablename)} t`)).rows);
  }
  return JSON.stringify(contents);
}
