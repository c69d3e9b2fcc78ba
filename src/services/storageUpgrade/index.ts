import { CLIP_STEPS } from './clips';
import { DRAFT_STEPS } from './drafts';
import { ENTRY_STEPS } from './entries';
import { LISTING_STEPS } from './listings';
import { PERSONAL_ROW_STEPS } from './personalRows';
import { RECORD_STEPS } from './records';
import type { StoredRow, UpgradeStep } from './steps';

/** From format 1 to format 2, in order. */
const STEPS: UpgradeStep[] = [
  ...PERSONAL_ROW_STEPS,
  ...CLIP_STEPS,
  ...LISTING_STEPS,
  ...ENTRY_STEPS,
  ...RECORD_STEPS,
  ...DRAFT_STEPS,
];

/** A row too damaged for a step passes it unchanged: whoever reads the row checks its shape. */
function afterStep(row: StoredRow, step: UpgradeStep): StoredRow | StoredRow[] {
  try {
    return step(row);
  } catch {
    return row;
  }
}

/** What a row of format 1 is in format 2. */
export const upgradeRow = (row: StoredRow): StoredRow[] =>
  STEPS.reduce((rows, step) => rows.flatMap((each) => afterStep(each, step)), [row]);
