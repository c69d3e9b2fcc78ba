import { canCancelEntry, entryStatusAt } from '@domain/entryRules';
import type { Entry } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { awaitsPayment, formOf, targetOf } from '@/utils/entryTarget';
import { useClock } from './useClock';

function nextStep(entry: Entry, now: number) {
  if (awaitsPayment(entry, now)) return 'pay';
  if (entry.hasPass) return 'pass';
  const mayRetry =
    entryStatusAt(entry, now) === 'expired' && canCancelEntry(entry, now) && !entry.listing.disruption;
  return mayRetry ? 'again' : null;
}

/** The one thing that there is to do with an entry now, if any. */
export function useEntryAction(entry: Entry | undefined) {
  const { t } = useTexts();
  const step = useClock((now) => entry && nextStep(entry, now), [entry?.paymentDeadline]);
  if (!entry || !step) return undefined;
  const params = { entryId: entry.id };
  const actions = {
    pay: { icon: 'card', label: t('entry.pay'), onPress: () => openScreen('Pay', params) },
    pass: { icon: 'qr-code', label: t('entry.showPass'), onPress: () => openScreen('Pass', params) },
    again: {
      icon: 'refresh',
      label: t(`entry.${entry.listing.kind}.again`),
      onPress: () => openScreen(...formOf(targetOf(entry))),
    },
  } as const;
  return actions[step];
}
