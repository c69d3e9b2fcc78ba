import { clashingEntries } from '@domain/entryRules';
import { useClock } from '@/hooks/useClock';
import { useKnownEntries } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { EntryOffer } from '@/utils/entryOffer';
import { NoticeBanner } from '../common';

export function ClashWarning({ listing }: Pick<EntryOffer, 'listing'>) {
  const { t } = useTexts();
  const format = useFormats();
  const entries = useKnownEntries();
  const clashes = useClock((now) => clashingEntries(entries, listing, now));
  if (clashes.length === 0) return null;
  const lines = clashes.map((clash) => `${format.day(clash.listing.date)} ${format.name(clash.listing)}`);
  return <NoticeBanner tone="warning" title={t('entry.form.clash')} message={lines.join('\n')} />;
}
