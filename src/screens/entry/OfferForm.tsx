import { isEntered } from '@domain/entryRules';
import {
  EmptyNote,
  Inline,
  NoticeBanner,
  PillButton,
  ScreenFrame,
  Spinner,
  useToasts,
} from '@/components/common';
import { DisruptionNotice } from '@/components/entry/DisruptionNotice';
import { EntryWarnings } from '@/components/entry/EntryWarnings';
import { ListingHead } from '@/components/entry/ListingHead';
import { WindowLine } from '@/components/entry/WindowLine';
import { TermsSection } from '@/components/form/ConsentFields';
import { DiscardDraft } from '@/components/form/DiscardDraft';
import { FeeSection } from '@/components/form/FeeSection';
import { FormFrame, useFormCheck } from '@/components/form/FormFrame';
import { RaceFields } from '@/components/form/RaceFields';
import { SendingNotice } from '@/components/form/SendingNotice';
import { useEntryForm, type EntryForm } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import type { EntryOffer } from '@/utils/entryOffer';
import { planOfEntering } from '@/utils/entryWarnings';
import { isLottery } from '@/utils/form/requests';
import { useFormSubmission } from './useFormSubmission';

/** The one form for entering a race and for applying to an event. */
export function OfferForm({ offer, roundId }: { offer: EntryOffer; roundId?: string }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const { listing, race } = offer;
  const drafted = useEntryForm(offer, { roundId });
  const { sending, sendable, barred, submit, prepare, stop, putAway } = useFormSubmission(drafted);
  const form: EntryForm = {
    ...drafted,
    edit(change) {
      putAway();
      drafted.edit(change);
    },
  };
  const checking = useFormCheck(form.problemsAt, form.draft.isPrepared);

  const [next] = form.unmade;
  const [earlier] = form.others;
  // An application or a wait is no place yet, and must not read as one.
  const hasPlace = !!earlier && isEntered(earlier.status);
  const entered = earlier && {
    tone: hasPlace ? ('success' as const) : ('info' as const),
    title: t(hasPlace ? `entry.${listing.kind}.entered` : `common.entryStatus.${earlier.status}`),
    action: {
      label: t(`entry.${listing.kind}.view`),
      onPress: () => openScreen('Entry', { id: earlier.id }),
    },
  };
  if (!next || (entered && !race)) {
    return (
      <ScreenFrame>
        {next && entered ? <EmptyNote icon="checkmark-circle" {...entered} /> : <Spinner />}
      </ScreenFrame>
    );
  }

  async function save() {
    const isComplete = checking.check();
    if (!(await prepare())) toasts.fail(t('common.notSaved'));
    else if (isComplete) toasts.confirm(t('entry.draft.ready'));
    else toasts.fail(t('entry.draft.savedWithProblems'));
  }

  const isEarly = barred?.barrier === 'opening_soon';
  const isInDoubt = form.unmade.some(({ drafted: { sent } }) => sent);
  const isForDraw = form.unmade.every(isLottery);
  const actionBar = (
    <>
      <SendingNotice
        sending={sending}
        isInDoubt={isInDoubt}
        subject={form.entries.length > 1 ? sendable[0]?.distance?.label : undefined}
        onStop={stop}
        onWait={
          offer.hasWaitingList && !isForDraw
            ? () => checking.check() && submit({ waitsIfFull: true })
            : undefined
        }
      />
      {barred && (
        <Inline>
          <WindowLine {...barred} />
          {isEarly && <PillButton size="small" label={t('entry.draft.save')} onPress={save} />}
        </Inline>
      )}
      <PillButton
        size="large"
        label={t(
          isForDraw ? 'form.lottery.submit' : `entry.${listing.kind}.${form.lapsed ? 'again' : 'submit'}`,
        )}
        disabled={sendable.length === 0}
        busy={sending.step === 'sending' || sending.step === 'waiting'}
        onPress={() => checking.check() && submit()}
      />
    </>
  );

  const section = { form, errors: checking.errors };
  return (
    <FormFrame checking={checking} actionBar={actionBar}>
      <ListingHead listing={listing} />
      <DisruptionNotice listing={listing} />
      {isEarly && <NoticeBanner title={t('entry.draft.title')} message={t('entry.draft.lead')} />}
      {entered && <NoticeBanner message={t('form.alreadyIn')} {...entered} />}
      {form.lapsed && <NoticeBanner tone="warning" message={t('entry.lapsed')} />}
      <EntryWarnings planAt={(now) => planOfEntering(offer, next.round, now)} />
      {race && <RaceFields {...section} />}
      <FeeSection form={form} />
      <TermsSection {...section} />
      {form.draft.isPrepared && !isInDoubt && <DiscardDraft offer={offer} />}
    </FormFrame>
  );
}
