import type { EntryListing } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { NoticeBanner } from '../common';

/** That a race or an event is cancelled or moved, and whatever else its organiser announces. */
export function DisruptionNotice({
  listing: { disruption, notice },
}: {
  listing: Pick<EntryListing, 'disruption' | 'notice'>;
}) {
  const { t } = useTexts();
  if (disruption)
    return <NoticeBanner tone="error" title={t(`entry.disrupted.${disruption}`)} message={notice} />;
  return notice ? <NoticeBanner icon="megaphone" title={t('entry.notice')} message={notice} /> : null;
}
