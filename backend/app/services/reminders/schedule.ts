import { momentsOf, momentsOwed, type ReminderMoment } from '@domain/reminders';
import type { Reminder, ReminderReport } from '@domain/schemas/member';
import { epochMs, isoInstant } from '@domain/time';
import type { Language } from '@domain/vocabulary';
import type { Site } from '../site';
import type { MemberDeadline } from './clipDeadlines';
import { deadlinesOf } from './deadlines';
import { deliveredTo, replaceDeliveries } from './deliveries';
import { recentNews } from './news';
import { topicsOf } from './topics';
import { wordReminder } from './wording';

/** So that a feed's import of fifty articles is not fifty notifications. */
const MAX_NEWS_AT_ONCE = 3;

function targetOf({ entryId, eventId, raceId }: MemberDeadline): Reminder['opens'] {
  if (entryId) return { kind: 'entry', id: entryId };
  return eventId ? { kind: 'event', id: eventId } : { kind: 'race', id: raceId ?? '' };
}

const toReminder = (
  deadline: MemberDeadline,
  moment: ReminderMoment,
  language: Language,
  now: number,
): Reminder => ({
  id: moment.id,
  type: deadline.type,
  fireAt: isoInstant(moment.fireAt),
  isOverdue: moment.fireAt <= now,
  offsetMin: moment.offsetMin,
  deadline: isoInstant(deadline.at),
  ...wordReminder(deadline, moment.offsetMin, language),
  opens: targetOf(deadline),
  raceId: deadline.raceId,
  entryId: deadline.entryId,
});

/** What a member is still to be told, earliest first. It is worked out afresh on each call and stores nothing. */
export async function scheduleOf(site: Site, userId: string, language: Language): Promise<Reminder[]> {
  const now = site.clock.now();
  const [topics, delivered, deadlines] = await Promise.all([
    topicsOf(site.db, userId),
    deliveredTo(site.db, userId, now),
    deadlinesOf(site, userId, now),
  ]);
  const reminders = deadlines
    .filter(({ type }) => topics[type])
    .flatMap((deadline) =>
      momentsOwed(deadline, delivered, now).map((moment) => toReminder(deadline, moment, language, now)),
    );
  const news = topics.news ? (await recentNews(site, language)).slice(0, MAX_NEWS_AT_ONCE) : [];
  return [...reminders, ...news.filter(({ id }) => !delivered.has(id))].sort(
    (a, b) => epochMs(a.fireAt) - epochMs(b.fireAt) || a.id.localeCompare(b.id),
  );
}

/** Ids that are none of the member's reminders are dropped: the clip or entry may be gone since the device read them. */
export async function acceptReport(
  site: Site,
  userId: string,
  { token, scheduled, delivered }: ReminderReport,
) {
  const now = site.clock.now();
  const [deadlines, news, earlier] = await Promise.all([
    deadlinesOf(site, userId, now),
    recentNews(site, 'en'),
    deliveredTo(site.db, userId, now),
  ]);
  const deadlinesById = new Map<string, string | null>([
    ...deadlines.flatMap((deadline) =>
      momentsOf(deadline, earlier).map(({ id }) => [id, isoInstant(deadline.at)] as const),
    ),
    ...news.map(({ id }) => [id, null] as const),
  ]);
  const reported = [...scheduled, ...delivered.map((id) => ({ id, fireAt: now }))].flatMap(
    ({ id, fireAt }) => {
      const deadline = deadlinesById.get(id);
      return deadline === undefined ? [] : [[id, { shownAt: isoInstant(fireAt), deadline }] as const];
    },
  );
  await site.db.transaction((tx) => replaceDeliveries(tx, { userId, token }, new Map(reported), now));
}
