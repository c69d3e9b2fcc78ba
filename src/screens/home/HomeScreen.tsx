import type { ReactNode } from 'react';
import { QueryView, ScreenFrame } from '@/components/common';
import { FeedView } from '@/components/home/FeedView';
import { Masthead } from '@/components/home/Masthead';
import { PinnedEntries } from '@/components/home/PinnedEntries';
import { RailsSkeleton } from '@/components/skeleton/Skeletons';
import { useFeed } from '@/hooks/useFeed';
import { refreshRoutes } from '@/services/apiQueries';

/** Besides the feed, what the hero card and the personal sections are drawn from. */
const refreshHome = () =>
  refreshRoutes(
    '/feed',
    '/races',
    '/events',
    '/courses',
    '/teams',
    '/me/entries',
    '/me/clips',
    '/me/followed-events',
    '/me/notices/unread',
  );

/** The personal sections are handed in, because on the web they arrive with the later screens. */
export function HomeScreen({ personalSections }: { personalSections: ReactNode }) {
  const query = useFeed();
  return (
    <ScreenFrame
      headerless
      top={<Masthead isRefreshing={query.isFetching} onRefresh={refreshHome} />}
      onRefresh={refreshHome}
    >
      <PinnedEntries hasHero={query.data !== undefined} />
      <QueryView query={query} skeleton={<RailsSkeleton />}>
        {(feed) => <FeedView feed={feed}>{personalSections}</FeedView>}
      </QueryView>
    </ScreenFrame>
  );
}
