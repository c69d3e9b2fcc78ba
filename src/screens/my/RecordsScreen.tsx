import { EmptyNote, ScreenFrame } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { RecordRow } from '@/components/my/RecordRow';
import { useRecords } from '@/hooks/useMyPages';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';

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
          <EmptyNote
            icon="stopwatch"
            title={t('my.records.empty')}
            message={t('my.records.emptyHint')}
            action={{ label: t('my.searchRaces'), onPress: () => openScreen('Search', { kind: 'races' }) }}
          />
        }
      />
    </ScreenFrame>
  );
}
