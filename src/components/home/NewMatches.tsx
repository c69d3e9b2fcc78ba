import { Fragment } from 'react';
import { useNewMatches } from '@/hooks/useHomeSearches';
import { useWording } from '@/hooks/useSearch';
import { openScreen } from '@/services/navigation';
import { searchFrom, useKeptSearches } from '@/stores/searches';
import { keyOfSaved, markSeen } from '@/stores/seenMatches';
import { searchName, type Search } from '@/utils/search/search';
import { AppText, TitledSection } from '../common';
import { RESULT_VIEWS } from '../search/resultViews';

const SEARCHES_WATCHED = 10;
const ROWS_SHOWN = 3;

function MatchesOf({ saved }: { saved: Search }) {
  const wording = useWording();
  const matches = useNewMatches(saved);
  if (matches.length === 0) return null;

  const search = searchFrom(saved);
  const view = RESULT_VIEWS[search.kind];
  return (
    <TitledSection
      icon="sparkles"
      title={wording.t('home.forMe.newMatches', { count: matches.length })}
      onSeeAll={() => openScreen('Search', search)}
    >
      <AppText variant="small" color="textSecond">
        {searchName(search, wording)}
      </AppText>
      {matches.slice(0, ROWS_SHOWN).map((item) => {
        function open() {
          openScreen(...view.detailOf(item));
          markSeen(saved, [item.id]);
        }
        // Out of its list, an event has no day above it, and so shows its own.
        return <Fragment key={item.id}>{view.row(item, open, { ...search, sort: 'none' })}</Fragment>;
      })}
    </TitledSection>
  );
}

export function NewMatches() {
  const saved = useKeptSearches((kept) => kept.saved);
  return saved.slice(0, SEARCHES_WATCHED).map((each) => <MatchesOf key={keyOfSaved(each)} saved={each} />);
}
