import { MEMBER } from '@/types/draft';
import { every, type Stored } from './steps';

/** Format 1 kept what it sent, as `[distanceId, answers, runner]`, or `earlier`. */
function sentState({ sentAnswers, distanceId, tshirtSize, estimatedFinishMin }: Stored) {
  if (sentAnswers === undefined) return undefined;
  const typed = [distanceId, tshirtSize, estimatedFinishMin].filter((value) => value !== undefined);
  const isAsSent =
    sentAnswers !== 'earlier' && typed.every((value) => sentAnswers.includes(JSON.stringify(value)));
  return isAsSent ? 'as_shown' : 'since_edited';
}

/** A draft of format 1 was one entry, for the member alone. */
export const DRAFT_STEPS = [
  every('draft', (draft) => {
    const { idempotencyKey, distanceId, tshirtSize, estimatedFinishMin, runner, agreedTerms, isPrepared } =
      draft;
    const answers = { [MEMBER]: { tshirtSize, estimatedFinishMin } };
    return {
      entries: [{ idempotencyKey, distanceId, answers, sent: sentState(draft) }],
      details: { [MEMBER]: runner ?? {} },
      agreedTerms,
      isPrepared,
    };
  }),
];
