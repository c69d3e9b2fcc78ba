import type { Companion } from '@domain/schemas/companion';
import { isRecord, isText, withFields } from '@/utils/shapes';
import { defineStore } from './defineStore';

/** In place of an id, for the companion who is being added. */
export const NEW_COMPANION = 'new';

/** What was typed and not yet saved, so that leaving the screen loses nothing. */
const useCompanionEdits = defineStore<{ edits: Record<string, Companion> }>(
  { edits: {} },
  'member/companionEdits',
  {
    edits: withFields({ id: isText, runner: isRecord }),
  },
);

export const useCompanionEdit = (slot: string): Companion | undefined =>
  useCompanionEdits(({ edits }) => edits[slot]);

export const editCompanion = (slot: string, change: (typed: Companion | undefined) => Companion) =>
  useCompanionEdits.setState(({ edits }) => ({ edits: { ...edits, [slot]: change(edits[slot]) } }));

export const dropCompanionEdit = (slot: string) =>
  useCompanionEdits.setState(({ edits: { [slot]: _dropped, ...edits } }) => ({ edits }));
