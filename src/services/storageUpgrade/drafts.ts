import { MEMBER } from '@/types/draft';
import { rowAt, type Stored } from './steps';

const ROW = 'member/entryDrafts';

/** Format 1 kept what it sent, as `[distanceId, answers, runner]`, or `earlier`. */
function sentState({ sentAnswers, distanceId, tshirtSize, estimatedFinishMin }: Stored) {
  if (sentAnswers === undefined) return undefined;
  const typed = [distanceId, tshirtSize, estimatedFinishMin].filter((value) => value !== undefined);
  const isAsSent =
    sentAnswers !== 'earlier' && typed.every((value) => sentAnswers.includes(JSON.stringify(value)));
  return isAsSent ? 'as_shown' : 'since_edited';
}

/** A draft of format 1 was one entry, for the member alone. */
function upgraded(draft: Stored) {
  const { idempotencyKey, distanceId, tshirtSize, estimatedFinishMin, runner, agreedTerms, isPrepared } =
    draft;
  const answers = { [MEMBER]: { tshirtSize, estimatedFinishMin } };
  return {
    entries: [{ idempotencyKey, distanceId, answers, sent: sentState(draft) }],
    details: { [MEMBER]: runner ?? {} },
    agreedTerms,
    isPrepared,
  };
}

export const DRAFT_STEPS = [
  rowAt(ROW, ({ drafts }) => ({
    [ROW]: {
      drafts: Object.fromEntries(
        Object.entries(drafts).map(([slot, draft]) => [slot, upgraded(Object(draft))]),
      ),
    },
  })),
];
