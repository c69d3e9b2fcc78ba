import type { PageOf } from '@domain/schemas/common';
import type { EditorsPick } from '@domain/schemas/feed';
import type { Race } from '@domain/schemas/race';
import { startOfTokyoDay, tokyoDate } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useCurrentPicks, useRacesSoon } from '@/hooks/useFeed';
import { useFeedList } from '@/hooks/useFeedList';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { narrowHome, useHomeArea } from '@/stores/homeArea';
import type { FeedSectionName } from '@/types/navigation';
import { arrangedFor, feedRaces, instantOf, withinArea, type RaceSection } from '@/utils/feedSections';
import { EmptyNote } from '../common';
import { PagedList } from '../common/PagedList';
import { ClipButton } from '../my/ClipButton';
import { RaceRow } from '../race/RaceRow';
import { HomeRegions } from './HomeRegions';
import { PickRow } from './PickCards';
import { SECTION_LOOKS } from './sections';

function EmptySection({ section }: { section: FeedSectionName }) {
  const { t } = useTexts();
  const { isNarrowed } = useHomeArea();
  return (
    <EmptyNote
      {...SECTION_LOOKS[section]}
      title={t(isNarrowed ? 'home.regions.nothingIn' : `home.nothing.${section}`)}
      action={
        isNarrowed
          ? { label: t('home.regions.showAll'), onPress: () => narrowHome(false) }
          : { label: t('home.searchRaces'), onPress: () => openScreen('Search', { kind: 'races' }) }
      }
    />
  );
}

const raceRow = (race: Race) => (
  <RaceRow
    race={race}
    onPress={() => openScreen('Race', { id: race.id })}
    trailing={<ClipButton race={race} size="small" />}
  />
);

/** Under the day on which entry opens or closes. */
export function RacesByDay({ section }: { section: RaceSection }) {
  const { t } = useTexts();
  const format = useFormats();
  const area = useHomeArea();
  const today = useClock((now) => startOfTokyoDay(tokyoDate(now)));
  const prefecture = area.isNarrowed ? area.prefectureCodes.join() : undefined;
  const { query, items } = useFeedList<PageOf<Race>>('/races', { soon: section, prefecture }, feedRaces);
  return (
    <PagedList
      query={query}
      items={useRacesSoon(withinArea(items, area), section)}
      renderItem={raceRow}
      groupOf={(race) =>
        t(`home.dayHeading.${section}`, {
          day: format.relativeDay(tokyoDate(instantOf(race, section)), today),
        })
      }
      header={<HomeRegions />}
      empty={<EmptySection section={section} />}
    />
  );
}

export function AllPicks() {
  const area = useHomeArea();
  const prefecture = area.prefectureCodes.join();
  const { query, items } = useFeedList<PageOf<EditorsPick>>('/picks', { prefecture }, ({ picks }) => picks);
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
