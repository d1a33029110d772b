// Gathers calls that arrive together into one query. The busier the server, the more each query carries.
import { setImmediate } from 'node:timers/promises';

const MAX_BATCH = 200;

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/** `run` answers its inputs in order. It always starts after the calls that it answers, so none gets stale data. */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let running = false;

  async function runAll(): Promise<void> {
    running = true;
    while (waiting.length > 0) {
      await setImmediate();
      const batch = waiting.splice(0, MAX_BATCH);
      try {
        const outputs = await run(batch.map(({ input }) => input));
        batch.forEach(({ resolve }, index) => resolve(outputs[index]));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    running = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!running) void runAll();
    });
}
