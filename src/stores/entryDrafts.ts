import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import type { ShirtSize } from '@domain/entryForm';
import type { RunnerDetails } from '@domain/runnerDetails';
import type { EntryTarget } from '@/utils/entryTarget';
import { isAmount, isText, orAbsent, recordOf, withFields } from '@/utils/shapes';
import { defineStore } from './defineStore';

export interface EntryDraft {
  /** The same for every submission of this draft, edited or not, so that at most one becomes an entry. */
  idempotencyKey: string;
  distanceId?: string;
  tshirtSize?: ShirtSize;
  estimatedFinishMin?: number;
  runner?: Partial<RunnerDetails>;
  /** The wording that was agreed to. Terms that have changed since need a new agreement. */
  agreedTerms?: string;
  /** Saved before the opening, with a clip and its reminder. */
  isPrepared?: boolean;
  /** The answers that were last sent and not refused. While this is set, the entry may exist. */
  sentAnswers?: string;
}

const isDraft = withFields({
  idempotencyKey: isText,
  estimatedFinishMin: orAbsent(isAmount),
  runner: orAbsent(recordOf(orAbsent(isText))),
});

const useEntryDrafts = defineStore<{ drafts: Record<string, EntryDraft> }>(
  { drafts: {} },
  'member/entryDrafts',
  { drafts: isDraft },
);

const slotOf = ({ raceId, eventId }: EntryTarget) => (eventId ? `event/${eventId}` : `race/${raceId}`);

export const useEntryDraft = (target: EntryTarget): EntryDraft | undefined =>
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

export const draftOf = (target: EntryTarget): EntryDraft | undefined =>
  useEntryDrafts.getState().drafts[slotOf(target)];

export function changeDraft(target: EntryTarget, changes: Partial<EntryDraft>): EntryDraft {
  const draft = { ...(draftOf(target) ?? { idempotencyKey: randomUUID() }), ...changes };
  useEntryDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [slotOf(target)]: draft } }));
  return draft;
}

export const areDraftsStored = useEntryDrafts.isStored;

export function dropDraft(target: EntryTarget): void {
  useEntryDrafts.setState(({ drafts: { [slotOf(target)]: _dropped, ...drafts } }) => ({ drafts }));
}
