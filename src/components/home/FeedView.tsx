import { memo, useDeferredValue, type PropsWithChildren } from 'react';
import type { Feed } from '@domain/schemas/feed';
import { useCurrentPicks, useRacesSoon } from '@/hooks/useFeed';
import { useTexts } from '@/i18n';
import { useHomeArea } from '@/stores/homeArea';
import {
  arrangedFor,
  feedRaces,
  holdsSamples,
  withPlacesFirst,
  type RaceSection,
} from '@/utils/feedSections';
import { ArticleRailCard } from '../article/ArticleRailCard';
import { Column, IconLine } from '../common';
import { ClippableRaceCard } from '../race/ClippableRaces';
import { FeedRail } from './FeedRail';
import { HomeHero } from './HomeHero';
import { HomeRegions } from './HomeRegions';
import { PickRailCard } from './PickCards';

function RaceRail({ feed, section }: { feed: Feed; section: RaceSection }) {
  const races = withPlacesFirst(useRacesSoon(feedRaces(feed), section));
  return (
    <FeedRail
      section={section}
      items={arrangedFor(races, useHomeArea())}
      renderCard={(race) => <ClippableRaceCard race={race} section={section} />}
    />
  );
}

/** Its children stand between the races and the editors' sections. */
export const FeedView = memo(function FeedView({ feed, children }: PropsWithChildren<{ feed: Feed }>) {
  const { t } = useTexts();
  const area = useHomeArea();
  const picks = arrangedFor(useCurrentPicks(feed.picks), area);
  // The editors' sections start below the screen, so they wait until the rest has been painted.
  const isPainted = useDeferredValue(true, false);
  return (
    <>
      <Column gap="sm">
        <HomeHero topPick={picks[0]} />
        <HomeRegions />
        {holdsSamples(feed) && (
          <IconLine icon="information-circle-outline">{t('home.sampleNotice')}</IconLine>
        )}
      </Column>
      <RaceRail feed={feed} section="opening" />
      <RaceRail feed={feed} section="closing" />
      {children}
      {isPainted && (
        <>
          <FeedRail section="picks" items={picks} renderCard={(pick) => <PickRailCard pick={pick} />} />
          <FeedRail
            section="articles"
            items={arrangedFor(feed.articles, area)}
            renderCard={(article) => <ArticleRailCard article={article} />}
          />
        </>
      )}
    </>
  );
});
