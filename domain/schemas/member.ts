import { z } from 'zod';
import { CLIP_SOURCES, MEMBERSHIP_STAGES, TEAM_REQUEST_STATUSES } from '../activity';
import { BADGE_KINDS } from '../badges';
import { CLIP_MARKS, MAX_CLIP_NOTE_LENGTH } from '../clipMarks';
import { DEVICE_PLATFORMS, REMINDER_TARGETS } from '../reminders';
import { RACE_CATEGORIES, TOPIC_KEYS, type TopicKey } from '../vocabulary';
import { dateSchema, idSchema, instantSchema, pageOf, prefectureCodeSchema, textUpTo } from './common';
import { raceSchema } from './race';
import { teamSchema } from './team';

export const activitySummarySchema = z
  .object({
    userId: z.string(),
    mileagePoints: z.int(),
    rewardPoints: z.int(),
    membershipStage: z.enum(MEMBERSHIP_STAGES),
    month: z.string().describe("Tokyo's present month, as YYYY-MM"),
    monthDistanceKm: z.number().nullable().describe('Null until this month has been reported'),
    fetchedAt: instantSchema,
  })
  .meta({ id: 'ActivitySummary' });
export type ActivitySummary = z.infer<typeof activitySummarySchema>;

const clipMarkingSchema = z.object({
  mark: z
    .enum(CLIP_MARKS)
    .nullable()
    .describe('How far the member has got with an entry made somewhere else'),
  distanceId: idSchema.nullable().describe('The distance that the mark is for'),
  note: textUpTo(MAX_CLIP_NOTE_LENGTH).nullable(),
});
export type ClipMarking = z.infer<typeof clipMarkingSchema>;

export const clipSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    raceId: z.string(),
    source: z.enum(CLIP_SOURCES),
    hasDraft: z.boolean(),
    ...clipMarkingSchema.shape,
    isWithdrawn: z.boolean().describe('The race is no longer listed'),
    createdAt: instantSchema,
    race: raceSchema,
  })
  .meta({ id: 'Clip' });
export type Clip = z.infer<typeof clipSchema>;

export const clippedRaceSchema = z.object({ raceId: idSchema });
export const clipRequestSchema = clippedRaceSchema
  .extend({
    hasDraft: z.boolean().optional().describe('An entry is prepared on the device'),
    ...clipMarkingSchema.partial().shape,
  })
  .describe('What is left out stays as it is');
export type ClipRequest = z.infer<typeof clipRequestSchema>;

export const reminderSchema = z
  .object({
    id: z.string(),
    type: z.enum(TOPIC_KEYS),
    fireAt: instantSchema,
    isOverdue: z.boolean().describe('Its moment has come: deliver it at once'),
    offsetMin: z.int().nullable().describe('Minutes before the deadline'),
    deadline: instantSchema.nullable(),
    title: z.string(),
    body: z.string(),
    opens: z.object({ kind: z.enum(REMINDER_TARGETS), id: z.string() }),
    raceId: z.string().nullable(),
    entryId: z.string().nullable(),
  })
  .meta({ id: 'Reminder' });
export type Reminder = z.infer<typeof reminderSchema>;

const topicSwitches = Object.fromEntries(TOPIC_KEYS.map((key) => [key, z.boolean()]));
export const topicsSchema = z
  .strictObject(topicSwitches as Record<TopicKey, z.ZodBoolean>)
  .meta({ id: 'Topics' });
export const topicChangesSchema = topicsSchema.partial();

const deviceToken = textUpTo(500).min(1);
export const deviceSchema = z.object({ token: deviceToken, platform: z.enum(DEVICE_PLATFORMS) });
export type DeviceRegistration = z.infer<typeof deviceSchema>;

/** An instant that the database can hold. */
export const reportedInstant = instantSchema.refine(
  (instant) => instant >= '2000' && instant < '3000',
  'Must be in the years 2000 to 2999',
);

const reminderId = textUpTo(250);
export const reminderReportSchema = z.object({
  token: deviceToken,
  scheduled: z
    .array(z.object({ id: reminderId, fireAt: reportedInstant }))
    .max(100)
    .describe('All that the device will fire by itself. It replaces the last list'),
  delivered: z.array(reminderId).max(1000).describe('What it has shown since its last report'),
});
export type ReminderReport = z.infer<typeof reminderReportSchema>;

export const MAX_RESULT_SEC = 1000 * 3600;
export const splitSchema = z.object({
  km: z.number().positive().max(999),
  timeSec: z.int().positive().max(MAX_RESULT_SEC).describe('From the start'),
});
export type Split = z.infer<typeof splitSchema>;

export const raceRecordSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    raceId: z.string(),
    raceName: z.string(),
    raceNameEn: z.string().nullable(),
    raceDate: dateSchema,
    prefectureCode: prefectureCodeSchema,
    distanceId: z.string().nullable().describe('Null where the race lists no such distance'),
    distanceLabel: z.string().nullable(),
    distanceKm: z.number(),
    netTimeSec: z.int().nullable(),
    grossTimeSec: z.int().nullable(),
    rank: z.int().nullable().describe('As the organiser gave it'),
    splits: z.array(splitSchema).nullable(),
    finished: z.boolean(),
  })
  .meta({ id: 'RaceRecord' });
export type RaceRecord = z.infer<typeof raceRecordSchema>;

const badgeRuleSchema = z
  .object({
    minKm: z.number().positive().max(999),
    category: z.enum(RACE_CATEGORIES),
    stamps: z.int().min(1).max(1000),
  })
  .partial();

const RULE_FIELDS = { distance: 'minKm', category: 'category', castle_title: 'stamps' } as const;

export const badgeDefinitionSchema = z
  .object({
    id: idSchema,
    kind: z.enum(BADGE_KINDS),
    rule: badgeRuleSchema,
    title: textUpTo(100).min(1),
    titleEn: textUpTo(100).nullable(),
  })
  .superRefine(({ kind, rule }, context) => {
    if (kind === 'prefecture_all' || kind === 'castle_stamp' || rule[RULE_FIELDS[kind]] !== undefined) return;
    context.addIssue({
      code: 'custom',
      path: ['rule', RULE_FIELDS[kind]],
      message: `A ${kind} badge needs it`,
    });
  });
export type BadgeDefinition = z.infer<typeof badgeDefinitionSchema>;

const badgeSchema = z
  .object({
    id: z.string(),
    kind: z.enum(BADGE_KINDS),
    rule: badgeRuleSchema,
    title: z.string().describe("In the Accept-Language. A stamp's is the name of its series"),
    earnedAt: instantSchema.nullable().describe('The day of the race that earned it; null while locked'),
    raceRecordId: z.string().nullable(),
    progress: z.object({ count: z.int(), target: z.int() }).nullable(),
    castle: z
      .object({ series: z.string(), prefectureCode: prefectureCodeSchema, raceId: z.string() })
      .nullable()
      .describe('Of a stamp, with the latest edition'),
  })
  .meta({ id: 'Badge' });
export type Badge = z.infer<typeof badgeSchema>;

export const badgeListSchema = pageOf(badgeSchema).extend({
  prefectureCodes: z.array(prefectureCodeSchema).describe('Where the member has finished a race'),
});
export type BadgeList = z.infer<typeof badgeListSchema>;

export const requestedTeamSchema = z.object({ teamId: idSchema });
export const teamRequestSchema = z
  .object({
    id: z.string(),
    teamId: z.string(),
    userId: z.string(),
    status: z.enum(TEAM_REQUEST_STATUSES),
    createdAt: instantSchema,
    team: teamSchema.nullable().describe('Null once the team is no longer listed'),
  })
  .meta({ id: 'TeamRequest' });
export type TeamRequest = z.infer<typeof teamRequestSchema>;
