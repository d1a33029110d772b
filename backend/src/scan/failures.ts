// A photo that cannot be read, with the reason to give the golfer.
import type { Problem } from '@carryover/core/protocol/problem';

export class ScanFailure extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
  }
}
