import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { roundsOf, roundStatus } from '@domain/rounds';
import type { Entry } from '@domain/schemas/entry';
import { apiQuery } from '@/services/apiQueries';
import { serverNow } from '@/services/serverClock';
import { draftOf, storeDraft, useEntryDraft } from '@/stores/entryDrafts';
import { usePreferences } from '@/stores/preferences';
import type { EntryOffer } from '@/utils/entryOffer';
import { stageOf } from '@/utils/entryStage';
import { isFor } from '@/utils/entryTarget';
import type { Edit } from '@/utils/form/edits';
import { draftFrom } from '@/utils/form/prefill';
import { formProblems } from '@/utils/form/problems';
import { settledDraft, showForm, type FormSetting } from '@/utils/form/shownForm';
import { useApiQuery } from './useApiQuery';
import { useClock } from './useClock';
import { useCompanions } from './useCompanions';
import { useKnownEntries } from './useEntries';

/** The member's saved details and companions. Race detail asks too, so that the form opens filled in. */
export const useSavedRunners = () => ({
  profile: useApiQuery(apiQuery('/me/runner', { keep: 'always', quiet: true })).data,
  companions: useCompanions(true).data ?? [],
});

interface FormPurpose {
  /** The round that the form was opened for. It holds until the runner chooses another. */
  roundId?: string;
  /** The entry to change, in place of making a new one. */
  changed?: Entry;
}

/** The form's stored draft, laid over what can be filled in for the runner. */
export function useEntryForm(offer: EntryOffer, { changed, ...purpose }: FormPurpose = {}) {
  const { race, terms } = offer;
  const target = changed ? { entryId: changed.id } : offer.target;
  const entries = useKnownEntries();
  const paceSecPerKm = usePreferences((preferences) => preferences.paceSecPerKm);
  const known = { ...useSavedRunners(), entries, paceSecPerKm };
  const [roundId, setRoundId] = useState(purpose.roundId);
  const [firstKey] = useState(randomUUID);

  const own = entries.filter((entry) => isFor(entry, offer.target));
  const lapsed = useClock((now) => own.find((entry) => stageOf(entry, now) === 'expired'));
  const rounds = race ? roundsOf(race) : [];
  // The form is drawn again as a round opens or closes.
  useClock(
    (now) => rounds.map((round) => roundStatus(round, now)),
    rounds.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]),
  );

  // Entering again, or in a later round after losing a draw, starts from what was sent before.
  const source =
    changed ?? lapsed ?? (own.every(({ status }) => status === 'not_selected') ? own[0] : undefined);
  const blank = source ? draftFrom(source, firstKey) : { entries: [{ idempotencyKey: firstKey }] };
  const setting: FormSetting = { race, terms, known, own, changed, roundId, now: serverNow() };
  const stored = useEntryDraft(target);
  const shown = showForm(stored ?? blank, setting);

  function edit(change: Edit): void {
    // Read anew: two keystrokes can come before one render.
    const before = showForm(draftOf(target) ?? blank, setting);
    const after = change(before);
    const isInDoubt = (key: string) =>
      before.unmade.some(({ drafted }) => drafted.idempotencyKey === key && drafted.sent);
    storeDraft(target, {
      ...after,
      entries: after.entries.map((each) =>
        isInDoubt(each.idempotencyKey) ? { ...each, sent: 'since_edited' } : each,
      ),
    });
  }

  return {
    ...shown,
    offer,
    setting,
    target,
    lapsed,
    isEdited: stored !== undefined,
    edit,
    /** Stores the form just as it is shown. */
    settle: () => storeDraft(target, settledDraft(showForm(draftOf(target) ?? blank, setting))),
    forgetOpeningRound: () => setRoundId(undefined),
    problemsAt: (now: number) => formProblems(shown, { ...setting, now }),
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;

export interface FormSectionProps {
  form: EntryForm;
  errors: Record<string, string>;
}
