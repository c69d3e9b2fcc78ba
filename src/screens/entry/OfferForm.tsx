import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { holdsPlace } from '@domain/entryRules';
import {
  Column,
  EmptyNote,
  Inline,
  NoticeBanner,
  PillButton,
  ScreenFrame,
  Spinner,
  useToasts,
} from '@/components/common';
import { ClashWarning } from '@/components/entry/ClashWarning';
import { DiscardDraft } from '@/components/entry/DiscardDraft';
import { DisruptionNotice } from '@/components/entry/DisruptionNotice';
import { FeeAndTerms } from '@/components/entry/FeeAndTerms';
import { FieldViews, useFieldScrolling } from '@/components/entry/FieldAnchor';
import { ListingHead } from '@/components/entry/ListingHead';
import { RaceQuestionFields } from '@/components/entry/RaceQuestionFields';
import { RunnerFields } from '@/components/entry/RunnerFields';
import { SendingNotice } from '@/components/entry/SendingNotice';
import { WindowLine } from '@/components/entry/WindowLine';
import { useStandingEntry } from '@/hooks/useEntries';
import { useEntryBarrier, useEntryForm } from '@/hooks/useEntryForm';
import { useEntrySending } from '@/hooks/useEntrySending';
import { useTexts } from '@/i18n';
import { haptics } from '@/services/haptics';
import { openScreen } from '@/services/navigation';
import { serverNow } from '@/services/serverClock';
import { closeDraft, isEditedSinceSent, prepareDraft } from '@/stores/entrySubmission';
import type { EntryOffer } from '@/utils/entryOffer';

/** The one form for entering a race and for applying to an event. */
export function OfferForm({ offer }: { offer: EntryOffer }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const navigation = useNavigation();
  const { target, listing, race } = offer;
  const form = useEntryForm(offer);
  const barrier = useEntryBarrier(offer);
  const standing = useStandingEntry(target);
  const { scroll, origin, fields, scrollToField } = useFieldScrolling();
  const { sending, send, stop } = useEntrySending(target, () => {
    closeDraft(offer);
    toasts.confirm(t(`entry.${listing.kind}.received`));
  });

  const [isChecked, setChecked] = useState(Boolean(form.draft?.isPrepared));
  const errors = isChecked ? form.problemsAt(serverNow()) : {};
  function check(): boolean {
    const [firstProblem] = Object.keys(form.problemsAt(serverNow()));
    Keyboard.dismiss();
    setChecked(true);
    if (firstProblem) scrollToField(firstProblem);
    return !firstProblem;
  }

  async function save() {
    const isComplete = check();
    if (!(await prepareDraft(offer, form.request))) toasts.fail(t('common.notSaved'));
    else if (isComplete) toasts.confirm(t('entry.draft.ready'));
    else toasts.fail(t('entry.draft.savedWithProblems'));
  }

  // The entry may come by the reply, or, where that was lost, by the member's list: also after a restart.
  const isInDoubt = form.draft?.sentAnswers !== undefined;
  const heldId = standing && holdsPlace(standing.status) ? standing.id : undefined;
  const showSuccess = useEffectEvent((id: string) => {
    if (isEditedSinceSent(target, form.request)) toasts.fail(t('entry.earlierAnswers'));
    haptics.success();
    navigation.dispatch(StackActions.replace('Entry', { id, justEntered: true }));
    closeDraft(offer);
  });
  useEffect(() => {
    if (heldId && isInDoubt) showSuccess(heldId);
  }, [heldId, isInDoubt]);

  if (heldId) {
    const view = {
      label: t(`entry.${listing.kind}.view`),
      onPress: () => openScreen('Entry', { id: heldId }),
    };
    return (
      <ScreenFrame>
        {isInDoubt ? (
          <Spinner />
        ) : (
          <EmptyNote
            icon="checkmark-circle"
            tone="success"
            title={t(`entry.${listing.kind}.entered`)}
            action={view}
          />
        )}
      </ScreenFrame>
    );
  }

  const isEarly = barrier === 'opening_soon';
  const actionBar = (
    <>
      <SendingNotice sending={sending} isInDoubt={isInDoubt} onStop={stop} />
      {barrier && (
        <Inline>
          <WindowLine offer={offer} barrier={barrier} />
          {isEarly && <PillButton size="small" label={t('entry.draft.save')} onPress={save} />}
        </Inline>
      )}
      <PillButton
        size="large"
        label={t(`entry.${listing.kind}.${standing ? 'again' : 'submit'}`)}
        // A repeat is answered even after closing.
        disabled={barrier !== null && !isInDoubt}
        busy={sending.step === 'sending' || sending.step === 'waiting'}
        onPress={() => check() && send({ ...form.request, enterAgain: standing && true })}
      />
    </>
  );

  return (
    <ScreenFrame scrollRef={scroll} actionBar={actionBar}>
      <FieldViews value={fields}>
        <View ref={origin} collapsable={false}>
          <Column gap="xxl">
            <ListingHead listing={listing} />
            <DisruptionNotice listing={listing} />
            {isEarly && <NoticeBanner title={t('entry.draft.title')} message={t('entry.draft.lead')} />}
            {standing && <NoticeBanner tone="warning" message={t('entry.lapsed')} />}
            <ClashWarning listing={listing} />
            {race && <RaceQuestionFields race={race} form={form} errors={errors} />}
            {race?.asksRunnerDetails && <RunnerFields form={form} errors={errors} />}
            <FeeAndTerms offer={offer} form={form} errors={errors} />
            {form.draft?.isPrepared && !isInDoubt && <DiscardDraft offer={offer} />}
          </Column>
        </View>
      </FieldViews>
    </ScreenFrame>
  );
}
