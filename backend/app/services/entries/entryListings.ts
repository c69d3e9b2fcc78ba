// An EntryListing as JSON, for queries that have `races` with `race_distances`, or `events`.
import { sql } from 'drizzle-orm';

const sharedFields = (table: string) => `
  'prefectureCode', ${table}.prefecture_code, 'town', ${table}.town, 'disruption', ${table}.disruption,
  'notice', ${table}.notice, 'isSample', ${table}.is_sample`;

export const RACE_LISTING = sql.raw(`json_build_object(
  'kind', 'race', 'name', races.name, 'nameEn', races.name_en, 'date', races.race_date, 'endDate', null,
  'startTime', race_distances.start_time, 'venue', races.venue,
  'distanceLabel', race_distances.label, 'distanceKm', race_distances.distance_km, ${sharedFields('races')})`);

export const EVENT_LISTING = sql.raw(`json_build_object(
  'kind', 'event', 'name', events.title, 'nameEn', events.title_en, 'date', events.start_date,
  'endDate', events.end_date, 'startTime', events.start_time, 'venue', coalesce(events.meeting_point, events.venue),
  'distanceLabel', null, 'distanceKm', events.distance_km, ${sharedFields('events')})`);
