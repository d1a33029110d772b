// Simulated time. Things happen one at a time and in order, so a seed always plays out the same way.
import { setImmediate as settle } from 'node:timers/promises';

interface Task {
  at: number;
  run: () => unknown;
}

export class Timeline {
  now = Date.now();
  private tasks: Task[] = [];

  after(ms: number, run: Task['run']) {
    const task = { at: this.now + Math.round(ms), run };
    this.tasks.splice(this.tasks.findLastIndex(({ at }) => at <= task.at) + 1, 0, task);
    return () => void (this.tasks = this.tasks.filter((other) => other !== task));
  }

  /** Time stands still while a task, such as a request to the real server, is under way. */
  async pass(ms: number, isDone = () => false) {
    const end = this.now + ms;
    await settle();
    while (!isDone() && this.tasks[0]?.at <= end) {
      const task = this.tasks.shift()!;
      this.now = task.at;
      await task.run();
      await settle();
    }
    if (!isDone()) this.now = end;
  }

  /** Lets time pass until the promise settles. */
  async wait<Value>(promise: Promise<Value>) {
    let settled = false;
    promise.catch(() => {}).finally(() => (settled = true));
    await this.pass(120_000, () => settled);
    if (!settled) throw new Error('Still waiting after two simulated minutes');
    return promise;
  }

  clear() {
    this.tasks = [];
  }
}
