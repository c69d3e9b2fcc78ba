import { useTexts } from '@/i18n';
import { openInBrowser } from '@/services/webPages';
import { LinkRow } from '../common';

export function OfficialSiteRow({ url }: { url: string }) {
  const { t } = useTexts();
  return (
    <LinkRow external icon="globe" label={t('common.officialSite')} onPress={() => openInBrowser(url)} />
  );
}
