import { QueryView, ScreenFrame } from '@/components/common';
import { FeedView } from '@/components/home/FeedView';
import { Masthead } from '@/components/home/Masthead';
import { PinnedEntries } from '@/components/home/PinnedEntries';
import { RailsSkeleton } from '@/components/skeleton/Skeletons';
import { useFeed } from '@/hooks/useFeed';
import { refreshRoutes } from '@/services/apiQueries';

/** The hero card is drawn from the member's entries and clips. */
const refreshHome = () =>
  refreshRoutes('/feed', '/me/entries', '/me/clips', '/me/followed-events', '/me/notices/unread');

export function HomeScreen() {
  const query = useFeed();
  return (
    <ScreenFrame
      headerless
      top={<Masthead isRefreshing={query.isFetching} onRefresh={refreshHome} />}
      onRefresh={refreshHome}
    >
      <PinnedEntries hasHero={query.data !== undefined} />
      <QueryView query={query} skeleton={<RailsSkeleton />}>
        {(feed) => <FeedView feed={feed} />}
      </QueryView>
    </ScreenFrame>
  );
}
