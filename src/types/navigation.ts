import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchKind } from '@domain/vocabulary';

/** Besides `kind`, the query parameters of that kind's API route. */
export type SearchParams = { kind?: SearchKind } & Record<string, string | undefined>;

export type FeedSectionName = 'opening' | 'closing' | 'picks';

export type ScreenParams = {
  Home: undefined;
  FeedSection: { section: FeedSectionName };
  Articles: { q?: string; tag?: string } | undefined;
  Article: { id: string };
  Search: SearchParams | undefined;
  Race: { id: string; distanceId?: string };
  Event: { id: string };
  Course: { id: string };
  Featured: undefined;
  SavedCourses: undefined;
  Team: { id: string };
  EntryForm: { raceId: string; roundId?: string };
  EventApplication: { eventId: string };
  Upcoming: undefined;
  Entry: { id: string; justEntered?: boolean };
  EntryChange: { entryId: string };
  Pay: { entryId: string };
  Pass: { entryId: string };
  My: undefined;
  Records: undefined;
  Record: { id: string };
  Notices: undefined;
  Season: undefined;
  Clips: undefined;
  Badges: undefined;
  Following: undefined;
  MyTeams: undefined;
  Companions: undefined;
  Companion: { id: string };
  Settings: undefined;
  SignIn: undefined;
};

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

/** A screen's name and its parameters, which may be left out where it needs none. */
export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];
