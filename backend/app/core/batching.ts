import { overloaded } from './refusal';

interface Waiter<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(reason: unknown): void;
}

/**
 * Turns work on many inputs into a call for one. A lone call starts without delay; calls that arrive while a
 * batch runs make up the next. `work` answers in the order of its inputs, and an Error fails only its own call.
 */
export function batched<Input, Output>(
  work: (inputs: Input[]) => Promise<(Output | Error)[]>,
  { maxBatch = 500, maxWaiting = 5000 } = {},
): (input: Input) => Promise<Output> {
  const waiting: Waiter<Input, Output>[] = [];
  let isDraining = false;

  async function drain() {
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join the batch, and timers run between batches.
      await new Promise(setImmediate);
      const batch = waiting.splice(0, maxBatch);
      const outputs = await work(batch.map(({ input }) => input)).catch((error: Error) =>
        batch.map(() => error),
      );
      outputs.forEach((output, index) =>
        output instanceof Error ? batch[index]?.reject(output) : batch[index]?.resolve(output),
      );
    }
    isDraining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= maxWaiting) return reject(overloaded());
      waiting.push({ input, resolve, reject });
      if (isDraining) return;
      isDraining = true;
      void drain();
    });
}
