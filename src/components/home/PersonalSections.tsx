import { eventEnd } from '@domain/eventDays';
import type { RunEvent } from '@domain/schemas/event';
import type { Race } from '@domain/schemas/race';
import { useClock } from '@/hooks/useClock';
import { useCachedFeed } from '@/hooks/useFeed';
import { useFirstFew } from '@/hooks/useHomeSearches';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { useHomeArea } from '@/stores/homeArea';
import { useMyTown } from '@/stores/myTown';
import { usePreferences } from '@/stores/preferences';
import { feedRaces, withinArea } from '@/utils/feedSections';
import { leadingRoundOf, statusIn } from '@/utils/raceRounds';
import type { Criteria } from '@/utils/search/filter';
import { nearCriteria } from '@/utils/search/nearFilter';
import { AT_MY_PACE } from '@/utils/search/paceFilter';
import type { Search } from '@/utils/search/search';
import { CardRail, TitledSection } from '../common';
import { EventRow } from '../event/EventRow';
import { ClippableRaceCard } from '../race/ClippableRaces';
import { FollowedRail } from './FollowedRail';
import { NewMatches } from './NewMatches';
import { ResultsDue } from './ResultsDue';

/** More than are shown, since some are left out here. */
const LISTINGS_ASKED = 20;
const CARDS_SHOWN = 10;
const SESSIONS_SHOWN = 3;
const RACES_WITHIN_KM = '100';
const SESSIONS_WITHIN_KM = '30';
/** With fewer races than this opening or closing soon, Home offers those that are open anywhere. */
const ENOUGH_RACES = 3;

/** Near my town, or else in my regions, or else anywhere. */
function useMyArea(): Criteria {
  const { myTown } = useMyTown();
  const { prefectureCodes } = useHomeArea();
  return myTown
    ? { ...nearCriteria(myTown), withinKm: SESSIONS_WITHIN_KM }
    : { prefecture: prefectureCodes.join() || undefined };
}

/** Near my town where something is open there. Otherwise it fills a Home that has few races. */
function OpenNow() {
  const { t } = useTexts();
  const format = useFormats();
  const { myTown } = useMyTown();
  const area = useHomeArea();
  const feed = useCachedFeed().data;
  const open: Search = { kind: 'races', status: 'open', sort: 'closing' };

  const nearby: Search | undefined = myTown
    ? { ...open, ...nearCriteria(myTown), withinKm: RACES_WITHIN_KM }
    : undefined;
  const near = useFirstFew(nearby, LISTINGS_ASKED);
  const above = feed && withinArea(feedRaces(feed), area);
  const isThin = !!above && above.length < ENOUGH_RACES;
  const anywhere = { ...open, ...(area.isNarrowed && { prefecture: area.prefectureCodes.join() }) };
  const far = useFirstFew(isThin ? anywhere : undefined, LISTINGS_ASKED);

  const notAbove = (listed: typeof near) =>
    listed.filter(({ id }) => !above?.some((race) => race.id === id)) as Race[];
  const isNear = notAbove(near).length > 0;
  const found = notAbove(isNear ? near : far);
  const races = useClock((now) =>
    found.filter((race) => statusIn(race, leadingRoundOf(race, now), now) === 'open'),
  );
  if (races.length === 0) return null;
  return (
    <TitledSection
      icon="flag"
      tone="success"
      title={
        isNear && myTown ? t('home.forMe.openNear', { place: format.name(myTown) }) : t('home.forMe.openNow')
      }
      onSeeAll={() => openScreen('Search', isNear ? nearby : anywhere)}
    >
      <CardRail>
        {races.slice(0, CARDS_SHOWN).map((race) => (
          <ClippableRaceCard key={race.id} race={race} />
        ))}
      </CardRail>
    </TitledSection>
  );
}

function WeekendSessions() {
  const { t } = useTexts();
  const hasPace = usePreferences(({ paceSecPerKm }) => paceSecPerKm !== null);
  const search: Search = { kind: 'events', when: 'weekend', ...AT_MY_PACE, ...useMyArea() };
  const found = useFirstFew(hasPace ? search : undefined, LISTINGS_ASKED) as RunEvent[];
  const events = useClock((now) =>
    found
      .filter((event) => eventEnd(event) >= now && !event.disruption && event.placesLeft !== 0)
      .slice(0, SESSIONS_SHOWN),
  );
  if (events.length === 0) return null;
  return (
    <TitledSection
      icon="walk"
      tone="info"
      title={t('home.forMe.weekend')}
      onSeeAll={() => openScreen('Search', search)}
    >
      {events.map((event) => (
        <EventRow key={event.id} event={event} dated onPress={() => openScreen('Event', { id: event.id })} />
      ))}
    </TitledSection>
  );
}

/** Each takes no room while it has nothing. */
export function PersonalSections() {
  return (
    <>
      <ResultsDue />
      <NewMatches />
      <OpenNow />
      <WeekendSessions />
      <FollowedRail />
    </>
  );
}
