// The thread in which photos are read, so that live scoring never waits for one.
import { parentPort } from 'node:worker_threads';
import type { Problem } from '@carryover/core/protocol/problem';
import type { ScanRow } from '@carryover/core/protocol/scans';
import { ScanFailure } from './failures';
import { type Expected, loadReader } from './reader';

export interface Task {
  photo: Uint8Array;
  expected: Expected;
}

export type Answer = { rows: ScanRow[] } | { problem: Problem };

const read = await loadReader();

parentPort?.on('message', async ({ photo, expected }: Task) => {
  const answer = await read(photo, expected).then(
    (rows): Answer => ({ rows }),
    (error): Answer => {
      // Anything else ends the thread. The server logs it, and starts another for the next photo.
      if (!(error instanceof ScanFailure)) throw error;
      return { problem: error.problem };
    },
  );
  parentPort?.postMessage(answer);
});
