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

/** As `batched`, with a queue for each key, so that work that is held up stalls no other key's. */
export function batchedByKey<Input, Output>(
  work: (key: string, inputs: Input[]) => Promise<(Output | Error)[]>,
  { maxBatch = 500, maxWaiting = 5000 } = {},
): (key: string, input: Input) => Promise<Output> {
  const queues = new Map<string, { enqueue(input: Input): Promise<Output>; calls: number }>();
  return (key, input) => {
    const queue = queues.get(key) ?? {
      enqueue: batched((inputs: Input[]) => work(key, inputs), { maxBatch, maxWaiting }),
      calls: 0,
    };
    queues.set(key, queue);
    queue.calls += 1;
    return queue.enqueue(input).finally(() => {
      queue.calls -= 1;
      if (queue.calls === 0) queues.delete(key);
    });
  };
}
