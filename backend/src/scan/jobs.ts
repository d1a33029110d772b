// Reads each scan once. A retry with the same id joins the reading under way, or gets the stored result.
import { SCAN_PROBLEMS, type ScanRow } from '@carryover/core/protocol/scans';
import { seatsIn } from '@carryover/core/round/access';
import type { Round } from '@carryover/core/round/round';
import { and, eq, lt } from 'drizzle-orm';
import { scanJobs } from '../db/schema/scans';
import type { Services } from '../services';
import { ScanFailure } from './failures';
import { checkPhoto } from './image/check';
import { ReadingQueue } from './readingQueue';

export interface Job {
  id: string;
  round: Round;
  foursome: number;
  /** A retry may leave it out, to save sending it again over a weak signal. */
  photo: Uint8Array | undefined;
}

const KEPT_FOR_MS = 7 * 24 * 60 * 60 * 1000;

export function createJobRunner({ db, now, onClose }: Services): (job: Job) => Promise<ScanRow[]> {
  const queue = new ReadingQueue();
  const running = new Map<string, Promise<ScanRow[]>>();
  onClose(() => queue.close());

  async function run({ id, round, foursome, photo }: Job): Promise<ScanRow[]> {
    const [stored] = await db
      .select({ rows: scanJobs.rows })
      .from(scanJobs)
      .where(and(eq(scanJobs.roundId, round.id), eq(scanJobs.foursome, foursome), eq(scanJobs.id, id)));
    if (stored) return stored.rows;
    if (photo === undefined) throw new ScanFailure(SCAN_PROBLEMS.noPhoto);
    await checkPhoto(photo);
    const { holes, firstHole, par } = round;
    const rows = await queue.read({
      photo,
      expected: { holes, firstHole, par, players: seatsIn(round, foursome) },
    });
    await db.delete(scanJobs).where(lt(scanJobs.readAt, now() - KEPT_FOR_MS));
    await db
      .insert(scanJobs)
      .values({ roundId: round.id, foursome, id, rows, readAt: now() })
      .onConflictDoNothing();
    return rows;
  }

  return (job) => {
    const key = JSON.stringify([job.round.id, job.foursome, job.id]);
    const underWay = running.get(key);
    if (underWay) return underWay;
    if (job.photo === undefined) return run(job);
    const reading = run(job).finally(() => running.delete(key));
    running.set(key, reading);
    return reading;
  };
}
