// Runs tasks that share a key one at a time, in the order in which they were given.
import { UNAVAILABLE } from '../middleware/failures';

/** Far above the 64 phones of a full round. */
const MAX_WAITING = 2000;

export class Turns {
  private readonly lines = new Map<string, { last: Promise<unknown>; length: number }>();

  async take<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(key) ?? { last: Promise.resolve(), length: 0 };
    if (line.length >= MAX_WAITING) throw UNAVAILABLE;
    const turn = line.last.then(task, task);
    line.last = turn;
    line.length += 1;
    this.lines.set(key, line);
    try {
      return await turn;
    } finally {
      line.length -= 1;
      if (line.length === 0) this.lines.delete(key);
    }
  }

  /** Settles once every task given so far has. */
  idle(): Promise<unknown> {
    return Promise.allSettled([...this.lines.values()].map(({ last }) => last));
  }
}
