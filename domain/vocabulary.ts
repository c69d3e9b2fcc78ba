// The closed lists of the product. They stand apart from the schemas so that the app can use them without zod.

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Bilingual = Record<Language, string>;

export const SEARCH_KINDS = ['races', 'events', 'courses', 'teams'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export const DISRUPTIONS = ['cancelled', 'moved'] as const;
export type Disruption = (typeof DISRUPTIONS)[number];

export const WINDOW_STATUSES = ['open', 'opening_soon', 'closed', 'unannounced'] as const;
export type WindowStatus = (typeof WINDOW_STATUSES)[number];

export const ROUND_METHODS = ['first_come', 'lottery', 'elsewhere'] as const;
export type RoundMethod = (typeof ROUND_METHODS)[number];

export const FEE_UNITS = ['person', 'party'] as const;
export const DIVISION_SEXES = ['female', 'male'] as const;

export const RACE_CATEGORIES = ['road', 'trail', 'ekiden', 'castle', 'other'] as const;
export type RaceCategory = (typeof RACE_CATEGORIES)[number];

export const DISTANCE_BANDS = ['under_10k', '10k', 'half', '30k', 'full', 'ultra'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

export const BIB_PICKUPS = ['mail', 'day_before', 'race_day', 'both_days'] as const;
export const RACE_SORTS = ['status', 'date', 'closing', 'opening', 'fee', 'rating'] as const;

export const EVENT_TYPES = ['practice', 'seminar', 'other'] as const;
export const EVENT_LEVELS = ['beginner', 'intermediate', 'advanced', 'all'] as const;
export const EVENT_PAYMENTS = ['free', 'at_venue', 'in_advance'] as const;
export const RAIN_POLICIES = ['held', 'light_rain', 'cancelled', 'indoors'] as const;
export const DAY_KINDS = ['weekday', 'holiday'] as const;
export const TIMES_OF_DAY = ['morning', 'daytime', 'evening'] as const;
export const EVENT_SORTS = ['date', 'closing', 'fee'] as const;

export const COURSE_SHAPES = ['loop', 'out_and_back', 'one_way'] as const;
export const COURSE_SURFACES = ['paved', 'soft', 'trail', 'mixed'] as const;
export const COURSE_LIGHTINGS = ['all', 'part', 'none'] as const;
export const COURSE_TERRAINS = ['flat', 'rolling', 'hilly'] as const;
export const COURSE_THEMES = ['castle', 'waterside', 'night', 'hills'] as const;
export const COURSE_SORTS = ['featured', 'distance', 'gain'] as const;

/** Each is also the name of a course's field. */
export const COURSE_FACILITIES = [
  'toilets',
  'water',
  'lockers',
  'showers',
  'parking',
  'distanceMarkers',
] as const;
export type CourseFacility = (typeof COURSE_FACILITIES)[number];

export const ARTICLE_KINDS = ['magazine', 'editors_pick'] as const;
export const PICK_TARGETS = ['race', 'event', 'course', 'article'] as const;

export const ENTRY_STATUSES = [
  'pending_payment',
  'paid',
  'cancelled',
  'expired',
  'applied',
  'not_selected',
  'waitlisted',
  'offered',
] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const TOPIC_KEYS = ['clip_entry_open', 'clip_entry_close', 'payment_deadline', 'news'] as const;
export type TopicKey = (typeof TOPIC_KEYS)[number];
