import { dueYen, refundDueYen, type Sums } from '../entries/balance';
import { sumOf } from '../lists';

/** Where the money of some entries stands. What was received is what is kept, owed back and repaid. */
export interface Takings {
  keptYen: number;
  owedYen: number;
  repaidYen: number;
  /** Asked for and not yet received. */
  dueYen: number;
}

export const keptYen = (entry: Sums): number => entry.paidYen - entry.repaidYen - refundDueYen(entry);

export const takingsOf = (entries: readonly Sums[]): Takings => ({
  keptYen: sumOf(entries, keptYen),
  owedYen: sumOf(entries, refundDueYen),
  repaidYen: sumOf(entries, ({ repaidYen }) => repaidYen),
  dueYen: sumOf(entries, dueYen),
});

export const accountedYen = ({ keptYen, owedYen, repaidYen }: Takings): number =>
  keptYen + owedYen + repaidYen;
