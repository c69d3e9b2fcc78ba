import { Column, QueryView, ScreenFrame, TitledSection } from '@/components/common';
import { EntryRow } from '@/components/entry/EntryRow';
import { SearchInstead } from '@/components/search/SearchInstead';
import { RowsSkeleton } from '@/components/skeleton/Skeletons';
import { useClock } from '@/hooks/useClock';
import { useEntries } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { comingEntries, endedEntries } from '@/utils/entryTarget';

export function UpcomingScreen() {
  const { t } = useTexts();
  const query = useEntries();
  const coming = useClock((now) => comingEntries(query.data ?? [], now));
  const ended = useClock((now) => endedEntries(query.data ?? [], now));

  const none = (
    <SearchInstead
      kind="races"
      icon="flag"
      title={t(ended.length > 0 ? 'entry.noneComing' : 'entry.none')}
      message={t('entry.noneLead')}
    />
  );
  return (
    <ScreenFrame onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {() => (
          <>
            {coming.length === 0 ? (
              none
            ) : (
              <Column>
                {coming.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </Column>
            )}
            {ended.length > 0 && (
              <TitledSection title={t('entry.ended')}>
                {ended.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </TitledSection>
            )}
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
