// The API's items, as far as a row alone gives them. Their fields are spelt out, and the optional ones named, since
// objects of one shape are several times quicker to make and to serialise than those that a spread makes.
import { outlineOf } from '@domain/elevation';
import { eventStatus } from '@domain/entryWindow';
import { roundStatus } from '@domain/rounds';
import type { Course } from '@domain/schemas/course';
import type { RunEvent } from '@domain/schemas/event';
import type { RaceDistance } from '@domain/schemas/race';
import type { RaceRound, Round } from '@domain/schemas/round';
import type { Team } from '@domain/schemas/team';
import { terrainOf } from '@domain/terrain';
import { isoInstant, tokyoInstant } from '@domain/time';
import { townInEnglish } from '../places/placing';
import type { CourseRow, DistanceRow, EventRow, TeamRow } from './rows';

export const showCourse = (row: CourseRow): Course => ({
  id: row.id,
  name: row.name,
  nameEn: row.nameEn,
  prefectureCode: row.prefectureCode,
  town: row.town,
  townEn: townInEnglish(row),
  kmAway: undefined,
  nearestStation: row.nearestStation,
  distanceKm: row.distanceKm,
  elevationGainM: row.elevationGainM,
  terrain: terrainOf(row),
  profile: row.profile && outlineOf(row.profile),
  hasGpx: row.hasGpx,
  shape: row.shape,
  surface: row.surface,
  lighting: row.lighting,
  trafficSignals: row.trafficSignals,
  toilets: row.toilets,
  water: row.water,
  lockers: row.lockers,
  showers: row.showers,
  showerHours: row.showerHours,
  parking: row.parking,
  distanceMarkers: row.distanceMarkers,
  routeText: row.routeText,
  routeTextEn: row.routeTextEn,
  directions: row.directions,
  featured: row.featured,
  featuredOrder: row.featuredOrder,
  featuredReason: row.featuredReason,
  featuredReasonEn: row.featuredReasonEn,
  themes: row.themes,
  sources: row.sources,
  factsDate: row.factsDate,
  imageUrl: row.imageUrl,
  isSample: row.isSample,
});

export const showEvent = (row: EventRow, now: number): RunEvent => ({
  id: row.id,
  title: row.title,
  titleEn: row.titleEn,
  type: row.type,
  series: row.series,
  date: isoInstant(tokyoInstant(row.startDate, row.startTime ?? '00:00')),
  startDate: row.startDate,
  startTime: row.startTime,
  endDate: row.endDate,
  days: undefined,
  endTime: row.endTime,
  applicationDeadline: row.applicationDeadline,
  status: eventStatus(row, now),
  prefectureCode: row.prefectureCode,
  town: row.town,
  townEn: townInEnglish(row),
  kmAway: undefined,
  venue: row.venue,
  meetingPoint: row.meetingPoint,
  nearestStation: row.nearestStation,
  organiser: row.organiser,
  contact: row.contact,
  enteredElsewhere: row.enteredElsewhere,
  howToApply: row.howToApply,
  description: row.description,
  level: row.level,
  fastestPaceSec: row.fastestPaceSec,
  slowestPaceSec: row.slowestPaceSec,
  distanceKm: row.distanceKm,
  changingRoom: row.changingRoom,
  lockers: row.lockers,
  rainPolicy: row.rainPolicy,
  whatToBring: row.whatToBring,
  feeYen: row.feeYen,
  payment: row.payment,
  capacity: row.capacity,
  placesLeft: row.enteredElsewhere ? null : row.capacity,
  hasWaitingList: row.hasWaitingList,
  raceId: row.raceId,
  courseId: row.courseId,
  officialUrl: row.officialUrl,
  imageUrl: row.imageUrl,
  disruption: row.disruption,
  notice: row.notice,
  isSample: row.isSample,
});

export const showTeam = ({ reading, aliases, withdrawn, ...team }: TeamRow): Team => ({
  ...team,
  townEn: townInEnglish(team),
});

export const showDistance = (row: DistanceRow): RaceDistance => ({
  id: row.id,
  raceId: row.raceId,
  label: row.label,
  distanceKm: row.distanceKm,
  date: row.date,
  feeYen: row.feeYen,
  feeUnit: row.feeUnit,
  partyMin: row.partyMin,
  partyMax: row.partyMax,
  elevationGainM: row.elevationGainM,
  timeLimitMin: row.timeLimitMin,
  startTime: row.startTime,
  capacity: row.capacity,
  placesLeft: row.capacity,
  gates: row.gates,
  divisions: row.divisions,
});

export const showRound = (round: Round, now: number): RaceRound => ({
  id: round.id,
  label: round.label,
  method: round.method,
  opensAt: round.opensAt,
  closesAt: round.closesAt,
  closesWhenFull: round.closesWhenFull,
  resultAt: round.resultAt,
  status: roundStatus(round, now),
  eligibility: round.eligibility,
  prefectureCodes: round.prefectureCodes,
  distanceIds: round.distanceIds,
  quota: round.quota,
  feeYen: round.feeYen,
  losersRoundId: round.losersRoundId,
  url: round.url,
});
