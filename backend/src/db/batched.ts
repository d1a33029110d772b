// Gathers calls that arrive together into one query. The busier the server, the more each query carries.
import { setImmediate } from 'node:timers/promises';

const MAX_BATCH = 200;
/** The next query waits this long for the last, so one dead connection holds up nobody else. */
const PATIENCE_MS = 250;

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

  async function answer(batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await run(batch.map(({ input }) => input));
      batch.forEach(({ resolve }, index) => resolve(outputs[index]));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  async function runAll(): Promise<void> {
    running = true;
    while (waiting.length > 0) {
      await setImmediate();
      await new Promise<void>((goOn) => {
        const impatience = setTimeout(goOn, PATIENCE_MS);
        void answer(waiting.splice(0, MAX_BATCH)).then(() => {
          clearTimeout(impatience);
          goOn();
        });
      });
    }
    running = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!running) void runAll();
    });
}
