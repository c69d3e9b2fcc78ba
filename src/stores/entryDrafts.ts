import { useShallow } from 'zustand/react/shallow';
import type { Entry } from '@domain/schemas/entry';
import type { DraftedEntry, EntryDraft } from '@/types/draft';
import { targetOf, type EntryTarget } from '@/utils/entryTarget';
import { isAmount, isText, listOf, orAbsent, recordOf, withFields } from '@/utils/shapes';
import { defineStore } from './defineStore';

/** A draft is for entering a race or an event, or for changing an entry. */
export type DraftTarget = EntryTarget | { entryId: string };

const isTexts = recordOf(orAbsent(isText));
const isDraftedEntry = withFields({
  idempotencyKey: isText,
  personIds: orAbsent(listOf(isText)),
  answers: orAbsent(
    recordOf(withFields({ estimatedFinishMin: orAbsent(isAmount), questions: orAbsent(isTexts) })),
  ),
  teamName: orAbsent(isText),
});
const isDraft = withFields({
  entries: (entries) => Array.isArray(entries) && entries.length > 0 && entries.every(isDraftedEntry),
  details: orAbsent(recordOf(isTexts)),
});

const useEntryDrafts = defineStore<{ drafts: Record<string, EntryDraft> }>(
  { drafts: {} },
  'member/entryDrafts',
  { drafts: isDraft },
);

function slotOf(target: DraftTarget): string {
  if ('entryId' in target) return `entry/${target.entryId}`;
  return target.eventId ? `event/${target.eventId}` : `race/${target.raceId}`;
}

export const useEntryDraft = (target: DraftTarget): EntryDraft | undefined =>
  useEntryDrafts(({ drafts }) => drafts[slotOf(target)]);

/** The races whose entry has been prepared and not yet made. */
export const useDraftedRaceIds = (): string[] =>
  useEntryDrafts(
    useShallow(({ drafts }) =>
      Object.keys(drafts)
        .filter((slot) => drafts[slot]?.isPrepared)
        .map((slot) => slot.replace(/^race\//, '')),
    ),
  );

export const draftOf = (target: DraftTarget): EntryDraft | undefined =>
  useEntryDrafts.getState().drafts[slotOf(target)];

export function storeDraft(target: DraftTarget, draft: EntryDraft): void {
  useEntryDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [slotOf(target)]: draft } }));
}

/** Nothing happens to an entry that has left the draft since. */
export function markDraftedEntry(target: DraftTarget, key: string, marks: Partial<DraftedEntry>): void {
  const draft = draftOf(target);
  const entries = draft?.entries.map((each) => (each.idempotencyKey === key ? { ...each, ...marks } : each));
  if (entries) storeDraft(target, { ...draft, entries });
}

export const areDraftsStored = useEntryDrafts.isStored;

export function dropDraft(target: DraftTarget): void {
  useEntryDrafts.setState(({ drafts: { [slotOf(target)]: _dropped, ...drafts } }) => ({ drafts }));
}

/** For an entry that has ended: the changes to it, and its part of a draft that is still open. */
export function dropDraftsOf(entry: Entry): void {
  const target = targetOf(entry);
  dropDraft({ entryId: entry.id });
  const draft = draftOf(target);
  const entries =
    draft?.entries.filter(({ idempotencyKey }) => idempotencyKey !== entry.idempotencyKey) ?? [];
  if (entries.length > 0) storeDraft(target, { ...draft, entries });
  else dropDraft(target);
}
