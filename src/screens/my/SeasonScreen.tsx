import { ScreenFrame } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { SearchInstead } from '@/components/search/SearchInstead';
import { SeasonRow } from '@/components/season/SeasonRow';
import { SeasonTotals } from '@/components/season/SeasonTotals';
import { useSeason } from '@/hooks/useSeason';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { crowdingOf } from '@/utils/season';

export function SeasonScreen() {
  const { t } = useTexts();
  const format = useFormats();
  const { query, season } = useSeason();
  return (
    <ScreenFrame scrolls={false}>
      <PagedList
        query={query}
        items={season}
        groupOf={({ listing }) => format.yearMonth(listing.date)}
        renderItem={(item) => <SeasonRow item={item} crowding={crowdingOf(item, season)} />}
        header={season.length > 0 && <SeasonTotals season={season} />}
        empty={
          <SearchInstead
            kind="races"
            icon="calendar"
            title={t('season.empty')}
            message={t('season.emptyHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
