import { useState } from 'react';
import { canChangeEntry } from '@domain/entryRules';
import type { RaceInDetail } from '@domain/schemas/details';
import type { Entry } from '@domain/schemas/entry';
import {
  AwaitedData,
  EmptyNote,
  NoticeBanner,
  PillButton,
  ScreenFrame,
  useToasts,
} from '@/components/common';
import { ListingHead } from '@/components/entry/ListingHead';
import { GuardianField } from '@/components/form/ConsentFields';
import { ChangedFeeSection } from '@/components/form/FeeSection';
import { FormFrame, useFormCheck } from '@/components/form/FormFrame';
import { RaceFields } from '@/components/form/RaceFields';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useClock } from '@/hooks/useClock';
import { useEntries } from '@/hooks/useEntries';
import { useAmendEntry } from '@/hooks/useAmendEntry';
import { useEntryForm, type EntryForm } from '@/hooks/useEntryForm';
import { detailQuery } from '@/hooks/useListingDetail';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { goBack } from '@/services/navigation';
import { keepCompanions, keepOwnDetails } from '@/services/savedRunners';
import { dropDraft } from '@/stores/entryDrafts';
import { isDefiniteRefusal } from '@/types/callError';
import type { ScreenProps } from '@/types/navigation';
import { raceOffer } from '@/utils/entryOffer';
import { patchFor } from '@/utils/form/requests';

function ChangeForm({ entry, race }: { entry: Entry; race: RaceInDetail }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const { mutate, reset, isPending, isSuccess, error } = useAmendEntry(entry);
  const drafted = useEntryForm(raceOffer(race, undefined), { changed: entry });
  const form: EntryForm = {
    ...drafted,
    edit(change) {
      if (error) reset();
      drafted.edit(change);
    },
  };
  const checking = useFormCheck(form.problemsAt);
  const [restarts, setRestarts] = useState(0);

  function leave() {
    keepCompanions(form, form.setting.known);
    keepOwnDetails(form, form.setting.known, entry);
    toasts.confirm(t('form.change.saved'));
    goBack();
    dropDraft(form.target);
  }
  function save() {
    const [shown] = form.entries;
    if (shown && checking.check()) mutate(patchFor(entry, shown), { onSuccess: leave });
  }
  function startAgain() {
    dropDraft(form.target);
    setRestarts(restarts + 1);
  }

  const actionBar = (
    <>
      {error && (
        <NoticeBanner
          tone="error"
          title={failureLine(error)}
          message={isDefiniteRefusal(error) ? t('form.change.unsaved') : null}
        />
      )}
      <PillButton
        size="large"
        label={t('form.change.save')}
        disabled={!form.isEdited}
        busy={isPending || isSuccess}
        onPress={save}
      />
    </>
  );
  const section = { form, errors: checking.errors };
  return (
    <FormFrame checking={checking} actionBar={actionBar}>
      <ListingHead listing={entry.listing} />
      <RaceFields key={restarts} {...section} />
      <GuardianField {...section} />
      <ChangedFeeSection form={form} />
      {form.isEdited && <PillButton kind="quiet" label={t('form.change.undo')} onPress={startAgain} />}
    </FormFrame>
  );
}

export function EntryChangeScreen({ route: { params } }: ScreenProps<'EntryChange'>) {
  const { t } = useTexts();
  const entries = useEntries();
  const entry = entries.data?.find(({ id }) => id === params.entryId);
  const raceId = entry?.raceId;
  const race = useApiQuery({ ...detailQuery('races', raceId ?? ''), enabled: !!raceId });
  const mayChange = useClock((now) => !!entry?.raceId && canChangeEntry(entry, now), [entry?.changeDeadline]);

  if (entry && mayChange && race.data) return <ChangeForm entry={entry} race={race.data} />;
  return (
    <ScreenFrame>
      {entries.data && !mayChange ? (
        <EmptyNote
          icon="lock-closed"
          tone="neutral"
          title={t(entry ? 'form.change.closed' : 'entry.missing')}
        />
      ) : (
        <AwaitedData query={entry ? race : entries} />
      )}
    </ScreenFrame>
  );
}
