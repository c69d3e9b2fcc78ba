import { eq, sql } from 'drizzle-orm';
import { DEFAULT_TOPICS, type TopicChoices } from '@domain/reminders';
import { isoInstant } from '@domain/time';
import { TOPIC_KEYS } from '@domain/vocabulary';
import type { Database } from '../../db/database';
import { topicChoices } from '../../db/tables/member';
import type { Site } from '../site';
import { replaceDeliveries } from './deliveries';
import { recentNews } from './news';

/** Stands in for a device on news that was out before the member asked for any. */
const NO_DEVICE = '';

export async function topicsOf(db: Database, userId: string): Promise<TopicChoices> {
  const choices = await db.select().from(topicChoices).where(eq(topicChoices.userId, userId));
  return { ...DEFAULT_TOPICS, ...Object.fromEntries(choices.map(({ key, enabled }) => [key, enabled])) };
}

export async function chooseTopics(site: Site, userId: string, changes: Partial<TopicChoices>) {
  const now = site.clock.now();
  const rows = TOPIC_KEYS.flatMap((key) => {
    const enabled = changes[key];
    return enabled === undefined ? [] : [{ userId, key, enabled }];
  });
  const oldNews = changes.news ? await recentNews(site, 'en') : [];

  return site.db.transaction(async (tx) => {
    const before = await topicsOf(tx, userId);
    if (rows.length === 0) return before;
    if (changes.news && !before.news) {
      await replaceDeliveries(
        tx,
        { userId, token: NO_DEVICE },
        new Map(oldNews.map(({ id }) => [id, { shownAt: isoInstant(now), deadline: null }])),
        now,
      );
    }
    await tx
      .insert(topicChoices)
      .values(rows)
      .onConflictDoUpdate({
        target: [topicChoices.userId, topicChoices.key],
        set: { enabled: sql`excluded.enabled` },
      });
    return { ...before, ...changes };
  });
}
