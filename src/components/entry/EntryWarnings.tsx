import { useEntryWarnings } from '@/hooks/useEntryWarnings';
import { useTexts } from '@/i18n';
import type { Plan } from '@/utils/entryWarnings';
import { NoticeBanner } from '../common';

/** Two races that clash, and a payment that falls due before a draw's result. */
export function EntryWarnings({ planAt }: { planAt: (now: number) => Plan | null }) {
  const { t } = useTexts();
  return useEntryWarnings(planAt).map(([kind, lines]) => (
    <NoticeBanner key={kind} tone="warning" title={t(`entry.warning.${kind}`)} message={lines} />
  ));
}
