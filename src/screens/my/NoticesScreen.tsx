import type { ListedNotice } from '@domain/schemas/notice';
import { EmptyNote, ScreenFrame } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { NoticeRow } from '@/components/my/NoticeRow';
import { useNotices } from '@/hooks/useNotices';
import { useTexts } from '@/i18n';

const renderNotice = (notice: ListedNotice) => <NoticeRow notice={notice} />;

export function NoticesScreen() {
  const { t } = useTexts();
  const { query, items } = useNotices();
  return (
    <ScreenFrame scrolls={false}>
      <PagedList
        query={query}
        items={items}
        renderItem={renderNotice}
        empty={<EmptyNote icon="notifications" title={t('notices.empty')} message={t('notices.emptyHint')} />}
      />
    </ScreenFrame>
  );
}
