import { ScreenFrame } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { RecordRow } from '@/components/my/RecordRow';
import { SearchInstead } from '@/components/search/SearchInstead';
import { useRecords } from '@/hooks/useMyPages';
import { useTexts } from '@/i18n';

export function RecordsScreen() {
  const { t } = useTexts();
  const { query, items } = useRecords();
  return (
    <ScreenFrame scrolls={false}>
      <PagedList
        query={query}
        items={items}
        renderItem={(record) => <RecordRow record={record} />}
        empty={
          <SearchInstead
            kind="races"
            icon="stopwatch"
            title={t('my.records.empty')}
            message={t('my.records.emptyHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
