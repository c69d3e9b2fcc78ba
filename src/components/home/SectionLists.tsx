import type { Race } from '@domain/schemas/race';
import { daysBetween, startOfTokyoDay, tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useCurrentPicks, useRacesSoon } from '@/hooks/useFeed';
import { useFeedList } from '@/hooks/useFeedList';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { narrowHome, useHomeArea } from '@/stores/homeArea';
import { arrangedFor, feedRaces, instantOf, racesSoon, type RaceSection } from '@/utils/feedSections';
import { EmptyNote } from '../common';
import { PagedList } from '../common/PagedList';
import { ClippableRaceRow } from '../race/ClippableRaces';
import { SearchInstead } from '../search/SearchInstead';
import { HomeRegions } from './HomeRegions';
import { PickRow } from './PickCards';
import { SECTION_LOOKS, type HomeSection } from './sections';

export function EmptySection({ section }: { section: HomeSection }) {
  const { t } = useTexts();
  const { isNarrowed } = useHomeArea();
  const look = SECTION_LOOKS[section];
  if (!isNarrowed) return <SearchInstead {...look} kind="races" title={t(`home.nothing.${section}`)} />;
  const showAll = { label: t('home.regions.showAll'), onPress: () => narrowHome(false) };
  return <EmptyNote {...look} title={t('home.regions.nothingIn')} action={showAll} />;
}

/** Under the day on which entry opens or closes, with those of the home regions first in each day. */
export function RacesByDay({ section }: { section: RaceSection }) {
  const { t } = useTexts();
  const format = useFormats();
  const area = useHomeArea();
  const today = useClock((now) => startOfTokyoDay(tokyoDate(now)));
  const prefecture = area.isNarrowed ? [...area.prefectureCodes] : undefined;
  const { query, items } = useFeedList('/races', { query: { soon: section, prefecture } }, feedRaces);
  const soon = useRacesSoon(items, section);
  const days = useClock((now) =>
    Object.fromEntries(
      racesSoon(soon, section, now).map((race) => [race.id, tokyoDate(instantOf(race, section, now))]),
    ),
  );
  const dayOf = (race: Race) => days[race.id] ?? race.raceDate;
  const races = arrangedFor(soon, area).sort((a, b) => daysBetween(dayOf(b), dayOf(a)));
  return (
    <PagedList
      query={query}
      items={races}
      renderItem={(race) => <ClippableRaceRow race={race} section={section} />}
      groupOf={(race) => t(`home.dayHeading.${section}`, { day: format.relativeDay(dayOf(race), today) })}
      header={<HomeRegions />}
      empty={<EmptySection section={section} />}
    />
  );
}

export function AllPicks() {
  const area = useHomeArea();
  const prefecture = [...area.prefectureCodes];
  const { query, items } = useFeedList('/picks', { query: { prefecture } }, ({ picks }) => picks);
  return (
    <PagedList
      query={query}
      items={useCurrentPicks(arrangedFor(items, area))}
      renderItem={(pick) => <PickRow pick={pick} />}
      header={<HomeRegions />}
      empty={<EmptySection section="picks" />}
    />
  );
}
