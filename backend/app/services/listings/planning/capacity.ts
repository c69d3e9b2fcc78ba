import type { Bilingual } from '@domain/vocabulary';
import { countEntries, lockEntries, type EnteredKind } from '../entered';
import type { PlanContext } from '../sheet';
import type { Draft } from './draft';

type Cap = number | null;

/** An unknown capacity sets no cap, so giving one is a cut too. */
export const cutsBelowHeld = (before: Cap, after: Cap, held: number): Bilingual | null =>
  (after ?? Infinity) < Math.min(before ?? Infinity, held)
    ? {
        ja: `すでに${held}人分の枠が埋まっています。それより少なくできません`,
        en: `This cannot be below the ${held} places that are held`,
      }
    : null;

export const hasEntries = (label: string): Bilingual => ({
  ja: `「${label}」には申込があるため、削除できません。この行を残してください`,
  en: `"${label}" has entries and cannot be dropped. Keep its row`,
});

/**
 * Counts the entries of the stored listings among `drafts`. Those whose changes touch `bindingKeys` take no new
 * entry until the edit is committed, so that the counts hold; a new description holds nobody up.
 */
export async function entriesUnder<Row>(
  drafts: Draft<Row>[],
  { tx, now }: PlanContext,
  { kind, idOf, bindingKeys }: { kind: EnteredKind; idOf: (record: Row) => string; bindingKeys: string[] },
) {
  const idsOf = (some: Draft<Row>[]) => [
    ...new Set(some.flatMap(({ stored }) => (stored ? idOf(stored) : []))),
  ];
  const binding = drafts.filter(({ changedValues }) =>
    changedValues.some(({ key }) => bindingKeys.includes(key)),
  );
  await lockEntries(tx, kind, idsOf(binding), now);
  return countEntries(tx, kind, idsOf(drafts));
}
