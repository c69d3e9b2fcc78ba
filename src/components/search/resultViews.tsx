import type { Course } from '@domain/schemas/course';
import type { RunEvent } from '@domain/schemas/event';
import type { Race } from '@domain/schemas/race';
import type { Team } from '@domain/schemas/team';
import { startOfTokyoDay } from '@domain/time';
import type { SearchKind } from '@domain/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import type { Listing, ResultsPage } from '@/hooks/useSearchResults';
import type { Destination } from '@/types/navigation';
import type { Wording } from '@/utils/search/filter';
import { apiQueryOf, isNarrowed, sortOf, type Search } from '@/utils/search/search';
import type { IconName } from '../common';
import { CourseRow } from '../course/CourseRow';
import { FeaturedStrip } from '../course/FeaturedStrip';
import { EventRow } from '../event/EventRow';
import { ClipButton } from '../my/ClipButton';
import { RaceRow } from '../race/RaceRow';
import { TeamRow } from '../team/TeamRow';
import type { SearchControl } from './OptionChips';
import { WeekStrip } from './WeekStrip';

interface ResultView<Item> {
  icon: IconName;
  detailOf(item: Item): Destination;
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

const EVENTS: ResultView<RunEvent> = {
  icon: 'calendar',
  detailOf: ({ id }) => ['Event', { id }],
  row: (event, onPress, search) => <EventRow event={event} onPress={onPress} dated={!isByDay(search)} />,
  lead: (props) => <WeekStrip {...props} />,
  headingOf({ startDate, endDate }, search, { format, today }) {
    if (!isByDay(search)) return '';
    // An event of several days that has already begun stands under the first day asked for.
    const { dateFrom: firstDay = today } = apiQueryOf(search, today);
    const isUnderWay = startDate < firstDay && firstDay <= (endDate ?? startDate);
    return format.nearDate(isUnderWay ? firstDay : startDate, startOfTokyoDay(today));
  },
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
