import { eventBarrier, raceBarrier } from '@domain/entryBarrier';
import { canCancelEntry } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { stageOf } from '@/utils/entryStage';
import { formOf, targetOf } from '@/utils/entryTarget';
import { useApiQuery } from './useApiQuery';
import { useClock } from './useClock';
import { useLiveEntry } from './useEntries';
import { useEntryChange } from './useEntryChange';
import { detailQuery } from './useListingDetail';

function nextStep(entry: Entry, now: number) {
  const stage = stageOf(entry, now);
  if (stage === 'offered') return 'accept';
  if (stage === 'pending_payment' || stage === 'won') return 'pay';
  if (entry.hasPass && stage !== 'called_off') return 'pass';
  if (stage === 'expired') return canCancelEntry(entry, now) ? 'again' : null;
  return stage === 'not_selected' || stage === 'offer_lapsed' ? 'anew' : null;
}

/** Whether the entry's race or event takes entries now. It is asked only where that matters. */
function useIsOpen({ raceId, eventId }: Entry, matters: boolean): boolean {
  const race = useApiQuery({ ...detailQuery('races', raceId ?? ''), enabled: matters && !!raceId }).data;
  const event = useApiQuery({ ...detailQuery('events', eventId ?? ''), enabled: matters && !!eventId }).data;
  return useClock((now) => (race ? raceBarrier(race, now) : event && eventBarrier(event, now)) === null);
}

/** The one thing that there is to do with an entry now, if any. */
export function useEntryAction(entry: Entry, onFailure: (error: Error) => void) {
  const { t } = useTexts();
  const step = useClock((now) => nextStep(entry, now), [entry.paymentDeadline, entry.offerExpiresAt]);
  const accepting = useEntryChange('accept');
  const target = targetOf(entry);
  const entersAgain = step === 'again' || step === 'anew';
  const isOpen = useIsOpen(entry, entersAgain);
  const hasNewer = useLiveEntry(target) !== undefined;
  if (!step || (step === 'anew' && hasNewer) || (entersAgain && !isOpen)) return undefined;

  const params = { entryId: entry.id };
  const openForm = () => openScreen(...formOf(target));
  const actions = {
    accept: {
      icon: 'checkmark',
      label: t('entry.offer.accept'),
      busy: accepting.isPending,
      onPress: () => accepting.mutate(entry, { onError: onFailure }),
    },
    pay: { icon: 'card', label: t('entry.pay'), onPress: () => openScreen('Pay', params) },
    pass: { icon: 'qr-code', label: t('entry.showPass'), onPress: () => openScreen('Pass', params) },
    again: { icon: 'refresh', label: t(`entry.${entry.listing.kind}.again`), onPress: openForm },
    anew: { icon: 'refresh', label: t(`entry.${entry.listing.kind}.again`), onPress: openForm },
  } as const;
  return actions[step];
}
