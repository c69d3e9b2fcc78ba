import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToasts } from '@/components/common';
import { useTexts } from '@/i18n';
import { haptics } from '@/services/haptics';
import { keepCompanions, keepOwnDetails } from '@/services/savedRunners';
import { closeDraft, prepareDraft } from '@/stores/entrySubmission';
import { offerFor, requestFor } from '@/utils/form/requests';
import { useClock } from '@/hooks/useClock';
import type { EntryForm } from '@/hooks/useEntryForm';
import { useEntrySending } from '@/hooks/useEntrySending';

/** Sends a form, or keeps it for the opening, and leaves for the entry once all of it has gone through. */
export function useFormSubmission(form: EntryForm) {
  const { t } = useTexts();
  const toasts = useToasts();
  const navigation = useNavigation();
  const { offer, entries, unmade } = form;
  const { known } = form.setting;

  const offers = unmade.map((entry) => offerFor(offer, entry));
  const barriers = useClock(
    (now) => offers.map(({ barrierAt }) => barrierAt(now)),
    offers.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]),
  );
  // One that opens later waits in the draft. A repeat is answered even after closing.
  const sendable = unmade.filter(({ drafted }, index) => barriers[index] === null || drafted.sent);
  const barred = offers.flatMap((each, index) =>
    barriers[index] ? { offer: each, barrier: barriers[index] } : [],
  );

  function close() {
    keepCompanions(form, known);
    closeDraft(offer);
  }
  const shown = JSON.stringify(entries.map((entry) => requestFor(offer, entry)));
  const { send, ...sending } = useEntrySending(offer.target, shown, () => {
    if (sendable.length === unmade.length) close();
    toasts.confirm(t(`entry.${offer.listing.kind}.received`));
  });

  /** `waitsIfFull` is for the first entry alone, which is the one that was told "Full". */
  function submit({ waitsIfFull = false } = {}) {
    form.settle();
    send(
      sendable.map((entry, index) => ({
        position: entry.position,
        request: {
          ...requestFor(offer, entry),
          ...(form.lapsed && { enterAgain: true }),
          ...(waitsIfFull && index === 0 && { waitlist: true }),
        },
      })),
    );
  }

  /** Resolves to whether the device has kept it. */
  function prepare(): Promise<boolean> {
    form.settle();
    keepCompanions(form, known);
    keepOwnDetails(form, known);
    return prepareDraft(offer);
  }

  // An entry may come by the reply, or, where that was lost, by the member's list: also after a restart.
  const madeId = unmade.length === 0 ? entries[0]?.made?.id : undefined;
  const showSuccess = useEffectEvent((id: string) => {
    if (entries.some(({ drafted }) => drafted.sent === 'since_edited'))
      toasts.fail(t('entry.earlierAnswers'));
    haptics.success();
    navigation.dispatch(StackActions.replace('Entry', { id, justEntered: true }));
    close();
  });
  useEffect(() => {
    if (madeId) showSuccess(madeId);
  }, [madeId]);

  return { ...sending, sendable, barred: barred[0], submit, prepare };
}
