import { epochMs, MINUTE_MS, type Instant } from './time';
import type { TopicKey } from './vocabulary';

export type TopicChoices = Record<TopicKey, boolean>;
export type DeadlineTopic = Exclude<TopicKey, 'news'>;

export const DEFAULT_TOPICS: TopicChoices = {
  clip_entry_open: true,
  clip_entry_close: true,
  payment_deadline: true,
  news: false,
};

export const DEVICE_PLATFORMS = ['ios', 'android', 'web'] as const;
export const REMINDER_TARGETS = ['race', 'entry', 'event', 'course', 'article'] as const;

export const DRAFT_OFFSET_MIN = 10;

const OFFSETS_MIN: Record<DeadlineTopic, number[]> = {
  clip_entry_open: [24 * 60],
  clip_entry_close: [48 * 60],
  payment_deadline: [72 * 60, 24 * 60],
};

export const FIRST_PAYMENT_REMINDER_MS = Math.max(...OFFSETS_MIN.payment_deadline) * MINUTE_MS;

export interface Deadline {
  type: DeadlineTopic;
  /** The race or one of its rounds, or for a payment the entry. */
  subjectId: string;
  at: Instant;
  hasDraft?: boolean;
}

export interface ReminderMoment {
  /** The duplicate key. A reminder that is still to come keeps it when its deadline moves. */
  id: string;
  offsetMin: number;
  fireAt: number;
}

/** The reminders that were delivered, by id, each with the deadline that it told of. */
export type Delivered = ReadonlyMap<string, Instant | null>;

/** Earliest first. A deadline that has moved since it was told of is told of again, under a new id. */
export function momentsOf(
  { type, subjectId, at, hasDraft }: Deadline,
  delivered: Delivered,
): ReminderMoment[] {
  const idFor = (first: string) =>
    epochMs(delivered.get(first) ?? at) === epochMs(at) ? first : `${first}@${epochMs(at)}`;
  const offsets = [
    ...OFFSETS_MIN[type],
    ...(type === 'clip_entry_open' && hasDraft ? [DRAFT_OFFSET_MIN] : []),
  ];
  return offsets.map((offsetMin) => ({
    id: idFor(`${type}:${offsetMin}:${subjectId}`),
    offsetMin,
    fireAt: epochMs(at) - offsetMin * MINUTE_MS,
  }));
}

/** What is still owed for a deadline: the moments to come and the latest overdue one, less those delivered. */
export function momentsOwed(deadline: Deadline, delivered: Delivered, now: number): ReminderMoment[] {
  if (now >= epochMs(deadline.at)) return [];
  const moments = momentsOf(deadline, delivered);
  const overdueCount = moments.filter(({ fireAt }) => fireAt <= now).length;
  return moments.slice(Math.max(overdueCount - 1, 0)).filter(({ id }) => !delivered.has(id));
}

/** Whether a reminder has fallen due that no device has taken on, and the member has not been told of this deadline since. */
export const isMailOwed = (
  deadline: Deadline,
  onDevices: Delivered,
  lastToldAt: number,
  now: number,
): boolean =>
  momentsOwed(deadline, onDevices, now).some(({ fireAt }) => fireAt <= now && lastToldAt < fireAt);
