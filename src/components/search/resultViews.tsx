import type { Course } from '@domain/schemas/course';
import type { Race } from '@domain/schemas/race';
import type { Team } from '@domain/schemas/team';
import { startOfTokyoDay } from '@domain/time';
import type { SearchKind } from '@domain/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import type { Listing, ResultsPage } from '@/hooks/useSearchResults';
import type { Destination } from '@/types/navigation';
import { eventsByDay, type EventOnDay } from '@/utils/eventsByDay';
import type { Wording } from '@/utils/search/filter';
import { isNarrowed, sortOf, type Search } from '@/utils/search/search';
import type { IconName } from '../common';
import { CourseRow } from '../course/CourseRow';
import { FeaturedStrip } from '../course/FeaturedStrip';
import { EventClipButton } from '../event/EventClipButton';
import { EventRow } from '../event/EventRow';
import { ClipButton } from '../my/ClipButton';
import { RaceRow } from '../race/RaceRow';
import { TeamRow } from '../team/TeamRow';
import type { SearchControl } from './OptionChips';
import { WeekStrip } from './WeekStrip';

interface ResultView<Item> {
  icon: IconName;
  detailOf(item: Item): Destination;
  /** The rows, where they are not simply the results. */
  arrange?(items: Item[], search: Search, hasMore: boolean): Item[];
  keyOf?(item: Item): string;
  row(item: Item, onPress: () => void, search: Search): ReactElement;
  /** Stands above the count. */
  lead?(props: SearchControl & { page: ResultsPage | undefined }): ReactNode;
  headingOf?(item: Item, search: Search, wording: Wording): string;
}

const RACES: ResultView<Race> = {
  icon: 'flag',
  detailOf: ({ id, distances, allDistances }) => [
    'Race',
    { id, ...(allDistances && { distanceId: distances[0]?.id }) },
  ],
  row: (race, onPress) => <RaceRow race={race} onPress={onPress} trailing={<ClipButton race={race} />} />,
};

const isByDay = (search: Search) => sortOf(search) === 'date';

const EVENTS: ResultView<EventOnDay> = {
  icon: 'calendar',
  detailOf: ({ id }) => ['Event', { id }],
  arrange: (events, search, hasMore) => (isByDay(search) ? eventsByDay(events, hasMore) : events),
  keyOf: ({ id, day }) => `${id}/${day}`,
  row: (event, onPress, search) => (
    <EventRow
      event={event}
      day={event.day}
      onPress={onPress}
      dated={!isByDay(search)}
      trailing={<EventClipButton key={event.id} event={event} />}
    />
  ),
  lead: (props) => <WeekStrip {...props} />,
  headingOf: ({ startDate, day }, search, { format, today }) =>
    isByDay(search) ? format.nearDate(day ?? startDate, startOfTokyoDay(today)) : '',
};

const COURSES: ResultView<Course> = {
  icon: 'trail-sign',
  detailOf: ({ id }) => ['Course', { id }],
  row: (course, onPress) => <CourseRow course={course} onPress={onPress} />,
  lead: ({ search }) => !isNarrowed(search) && <FeaturedStrip />,
};

const TEAMS: ResultView<Team> = {
  icon: 'people',
  detailOf: ({ id }) => ['Team', { id }],
  row: (team, onPress) => <TeamRow team={team} onPress={onPress} />,
};

export const RESULT_VIEWS: Record<SearchKind, ResultView<Listing>> = {
  races: RACES,
  events: EVENTS,
  courses: COURSES,
  teams: TEAMS,
};
