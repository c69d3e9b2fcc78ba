import { entryFormProblems } from '@domain/entryForm';
import { cleanRunnerDetails } from '@domain/runnerDetails';
import type { EntryRequest } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { apiQuery } from '@/services/apiQueries';
import { changeDraft, draftOf, useEntryDraft, type EntryDraft } from '@/stores/entryDrafts';
import type { EntryOffer } from '@/utils/entryOffer';
import { useApiQuery } from './useApiQuery';
import { useClock } from './useClock';

/** The shirt size and runner details of the member's last entry. */
export const useRunnerProfile = () =>
  useApiQuery(apiQuery('/me/runner', { keep: 'always', quiet: true })).data;

export const useEntryBarrier = (offer: EntryOffer) =>
  useClock(offer.barrierAt, [offer.opensAt, offer.closesAt]);

/** The form's values: the stored draft, laid over what can be filled in for the runner. */
export function useEntryForm(offer: EntryOffer) {
  const { t, language } = useTexts();
  const { target, race } = offer;
  const draft = useEntryDraft(target);
  const profile = useRunnerProfile();

  const priced = race?.distances.filter(({ feeYen }) => feeYen !== null) ?? [];
  const distance = priced.length === 1 ? priced[0] : priced.find(({ id }) => id === draft?.distanceId);
  const feeYen = distance?.feeYen ?? offer.feeYen;
  const runner = { ...profile?.runner, ...draft?.runner };

  const request: EntryRequest = {
    ...target,
    ...(race && {
      distanceId: distance?.id,
      answers: {
        tshirtSize: draft?.tshirtSize ?? profile?.tshirtSize ?? undefined,
        estimatedFinishMin: draft?.estimatedFinishMin,
      },
    }),
    ...(race?.asksRunnerDetails && { runner: cleanRunnerDetails(runner) }),
    agreedToTerms: draft?.agreedTerms === offer.terms,
    shownFeeYen: feeYen ?? undefined,
  };

  /** By each field's path in the request, in the form's order. */
  function problemsAt(now: number): Record<string, string> {
    const asked = race && {
      asksRunnerDetails: race.asksRunnerDetails,
      timeLimitMin: distance?.timeLimitMin ?? null,
    };
    const problems = entryFormProblems(request, asked, now);
    return {
      ...(race && !distance && { distanceId: t('entry.form.chooseDistance') }),
      ...Object.fromEntries(problems.map(({ field, message }) => [field, message[language]])),
    };
  }

  const change = (changes: Partial<EntryDraft>) => void changeDraft(target, changes);
  const changeRunner = (typed: EntryDraft['runner']) =>
    change({ runner: { ...draftOf(target)?.runner, ...typed } });
  return { draft, profile, distance, feeYen, runner, request, problemsAt, change, changeRunner };
}

export interface FormSectionProps {
  form: ReturnType<typeof useEntryForm>;
  errors: Record<string, string>;
}
