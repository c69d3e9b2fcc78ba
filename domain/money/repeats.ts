// Which lines of a statement an earlier one has already brought.
import { tokyoDate } from '../time';
import type { Transfer } from './matching';

export interface SeenLine {
  key: string;
  /** The account's balance after it, where the bank gives one. */
  balanceYen: number | null;
}

export type Novelty = 'new' | 'repeat' | 'maybe_repeat';

/** Equal for one transfer in any download, whatever the order of its columns, and also for two equal transfers on one day. */
export const statementKeyOf = ({ paidAt, amountYen, payerText }: Transfer): string =>
  [tokyoDate(paidAt), amountYen, ...payerText.normalize('NFKC').replace(/\s/g, '').split('/').sort()].join(
    ' ',
  );

/**
 * Each stored line stands for one line of the statement, so two equal lines are two payments and an overlap is none.
 * A line that equals a stored one in all but the balance is probably a second transfer, but not certainly.
 */
export function noveltyOf(lines: readonly SeenLine[], stored: readonly SeenLine[]): Novelty[] {
  const unpaired = new Map<string, (number | null)[]>();
  for (const { key, balanceYen } of stored) unpaired.set(key, [...(unpaired.get(key) ?? []), balanceYen]);

  function pair({ key }: SeenLine, fits: (balanceYen: number | null) => boolean): boolean {
    const balances = unpaired.get(key) ?? [];
    const at = balances.findIndex(fits);
    return at >= 0 && balances.splice(at, 1).length > 0;
  }

  const isExact = lines.map((line) => pair(line, (balanceYen) => balanceYen === line.balanceYen));
  const isRepeat = lines.map(
    (line, at) => isExact[at] || pair(line, (balanceYen) => balanceYen === null || line.balanceYen === null),
  );
  return lines.map((line, at) => (isRepeat[at] ? 'repeat' : pair(line, () => true) ? 'maybe_repeat' : 'new'));
}
