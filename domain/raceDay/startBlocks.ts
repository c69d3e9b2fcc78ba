/** A distance lists its blocks fastest first. The last may have no limit. */
export interface StartBlock {
  label: string;
  upToMin: number | null;
}

interface Starter {
  /** An editor's or the timing company's own choice. */
  startBlock: string | null;
  answers: { estimatedFinishMin?: number };
}

/** The first block whose limit the estimate meets. Anybody slower, or without an estimate, starts in the last. */
export function startBlockOf({ startBlock, answers }: Starter, blocks: readonly StartBlock[]): string | null {
  const estimate = answers.estimatedFinishMin ?? Infinity;
  const block = blocks.find(({ upToMin }) => estimate <= (upToMin ?? Infinity)) ?? blocks.at(-1);
  return startBlock ?? block?.label ?? null;
}
