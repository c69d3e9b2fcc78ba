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

export interface Deadline {
  type: DeadlineTopic;
  /** The race, or for a payment the entry. */
  subjectId: string;
  at: Instant;
  hasDraft?: boolean;
}

export interface ReminderMoment {
  /** The duplicate key. It holds no date, so a moved deadline moves the reminder and makes no second one. */
  id: string;
  offsetMin: number;
  fireAt: number;
}

/** Earliest first. */
export function momentsOf({ type, subjectId, at, hasDraft }: Deadline): ReminderMoment[] {
  const offsets = [
    ...OFFSETS_MIN[type],
    ...(type === 'clip_entry_open' && hasDraft ? [DRAFT_OFFSET_MIN] : []),
  ];
  return offsets.map((offsetMin) => ({
    id: `${type}:${offsetMin}:${subjectId}`,
    offsetMin,
    fireAt: epochMs(at) - offsetMin * MINUTE_MS,
  }));
}

/** What is still owed for a deadline: the moments to come and the latest overdue one, less those delivered. */
export function momentsOwed(
  deadline: Deadline,
  delivered: ReadonlySet<string>,
  now: number,
): ReminderMoment[] {
  if (now >= epochMs(deadline.at)) return [];
  const moments = momentsOf(deadline);
  const overdueCount = moments.filter(({ fireAt }) => fireAt <= now).length;
  return moments.slice(Math.max(overdueCount - 1, 0)).filter(({ id }) => !delivered.has(id));
}
