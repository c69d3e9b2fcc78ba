import { overloaded } from './refusal';

interface Waiter<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(reason: unknown): void;
}

interface Batching {
  maxBatch?: number;
  maxWaiting?: number;
  /** Lets the next batch leave before a batch is answered, so that the database works while replies are written. */
  answersLater?: boolean;
}

function answer<Output>(batch: Waiter<unknown, Output>[], outputs: (Output | Error)[]): void {
  outputs.forEach((output, index) =>
    output instanceof Error ? batch[index]?.reject(output) : batch[index]?.resolve(output),
  );
}

/**
 * Turns work on many inputs into a call for one, with a queue for each key, so that work that is held up stalls no
 * other key's. A lone call starts without delay; calls that arrive while a batch runs make up the next. `work` answers
 * in the order of its inputs, and an Error fails only its own call.
 */
export function batchedByKey<Input, Output>(
  work: (key: string, inputs: Input[]) => Promise<(Output | Error)[]>,
  { maxBatch = 500, maxWaiting = 5000, answersLater = false }: Batching = {},
): (key: string, input: Input) => Promise<Output> {
  const queues = new Map<string, Waiter<Input, Output>[]>();

  async function drain(key: string, waiting: Waiter<Input, Output>[]) {
    // Waiting a turn lets the requests that have already arrived join the batch, and timers run between batches.
    let turn = new Promise(setImmediate);
    while (waiting.length > 0) {
      await turn;
      const batch = waiting.splice(0, maxBatch);
      const inputs = batch.map(({ input }) => input);
      const outputs = await work(key, inputs).catch((error: Error) => batch.map(() => error));
      turn = new Promise(setImmediate);
      if (answersLater) setImmediate(() => answer(batch, outputs));
      else answer(batch, outputs);
    }
    queues.delete(key);
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const waiting = queues.get(key) ?? [];
      if (waiting.length >= maxWaiting) return reject(overloaded());
      waiting.push({ input, resolve, reject });
      if (queues.has(key)) return;
      queues.set(key, waiting);
      void drain(key, waiting);
    });
}

/** As `batchedByKey`, with one queue for all. */
export function batched<Input, Output>(
  work: (inputs: Input[]) => Promise<(Output | Error)[]>,
  options?: Batching,
): (input: Input) => Promise<Output> {
  const enqueue = batchedByKey((_, inputs: Input[]) => work(inputs), options);
  return (input) => enqueue('', input);
}

/** Calls that ask the same while a read runs share the next, so no answer is older than its call. */
export function sharedReads<Asked extends string[], Output>(
  read: (...asked: Asked) => Promise<Output>,
): (...asked: Asked) => Promise<Output> {
  const enqueue = batchedByKey(async (key, callers: null[]) =>
    Array<Output>(callers.length).fill(await read(...(JSON.parse(key) as Asked))),
  );
  return (...asked) => enqueue(JSON.stringify(asked), null);
}
