import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { isoInstant } from '@domain/time';
import { PICK_TARGETS } from '@domain/vocabulary';
import { isAmong, type Database } from '../../db/database';
import type { Runtime } from '../../db/runtime';
import { articles, courses, events, races } from '../../db/tables/catalogue';
import { refuse, type Draft } from './planning/draft';
import type { PlanContext } from './sheet';

export type PickTarget = (typeof PICK_TARGETS)[number];
type PickRow = typeof articles.$inferSelect;

export const TARGET_TABLES = { race: races, event: events, course: courses, article: articles };

/** Those that show now or will. */
const livePicks = (db: Database, targetIds: string[], now: number) =>
  db
    .select()
    .from(articles)
    .where(
      and(
        isAmong(articles.targetId, targetIds),
        eq(articles.withdrawn, false),
        or(isNull(articles.publishedUntil), gte(articles.publishedUntil, isoInstant(now))),
      ),
    );

export const livePicksOf = async ({ db, clock }: Runtime, target: PickTarget, targetId: string) =>
  (await livePicks(db, [targetId], clock.now()))
    .filter(({ targetKind }) => targetKind === target)
    .map(({ id }) => id);

const showTogether = (a: PickRow, b: PickRow) =>
  a.id !== b.id &&
  a.targetKind === b.targetKind &&
  a.targetId === b.targetId &&
  !a.withdrawn &&
  !b.withdrawn &&
  a.publishedAt <= (b.publishedUntil ?? a.publishedAt) &&
  b.publishedAt <= (a.publishedUntil ?? b.publishedAt);

/** Home would show the same listing twice. Two that are already stored together are left to be mended. */
export async function refuseSecondPicks(drafts: Draft<PickRow>[], { tx, now }: PlanContext): Promise<void> {
  const pointing = drafts.filter(({ record }) => record.targetId);
  const stored = await livePicks(
    tx,
    pointing.flatMap(({ record }) => record.targetId ?? []),
    now,
  );
  const picks = new Map(stored.map((pick) => [pick.id, pick]));
  for (const { record } of drafts) if (picks.has(record.id)) picks.set(record.id, record);
  for (const draft of pointing) {
    const { record, stored: before } = draft;
    const twin = [...picks.values()].find(
      (other) => showTogether(record, other) && !(before && showTogether(before, other)),
    );
    if (!twin) picks.set(record.id, record);
    else {
      refuse(draft, 'targetId', {
        ja: `同じ期間に、おすすめ「${twin.title}」がすでにこれを紹介しています`,
        en: `The pick "${twin.title}" already points to this at the same time`,
      });
    }
  }
}

/** Of these picks, those that the app hides because what they point to is deleted or withdrawn. */
export async function picksOfNothing(db: Database, ids: string[]): Promise<Set<string>> {
  const picks = await db.select().from(articles).where(isAmong(articles.id, ids));
  const dead = new Set<string>();
  for (const target of PICK_TARGETS) {
    const pointing = picks.filter(({ targetKind }) => targetKind === target);
    if (pointing.length === 0) continue;
    const table = TARGET_TABLES[target];
    const listed = await db
      .select({ id: table.id })
      .from(table)
      .where(
        and(
          isAmong(
            table.id,
            pointing.map(({ targetId }) => targetId),
          ),
          eq(table.withdrawn, false),
        ),
      );
    for (const { id, targetId } of pointing) if (!listed.some((each) => each.id === targetId)) dead.add(id);
  }
  return dead;
}
