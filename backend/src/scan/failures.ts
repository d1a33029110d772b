// A photo that cannot be read, with the reason to give the golfer.
import type { Problem } from '@carryover/core/protocol/problem';
import { SCAN_PROBLEMS } from '@carryover/core/protocol/scans';

export class ScanFailure extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
  }
}

export function notAnImage(): never {
  throw new ScanFailure(SCAN_PROBLEMS.notAnImage);
}
