// A member marks a clip to keep track of a race whose entries are taken somewhere else.

export const CLIP_MARKS = ['applied', 'drawn', 'not_drawn', 'entered_elsewhere'] as const;
export type ClipMark = (typeof CLIP_MARKS)[number];

export const MAX_CLIP_NOTE_LENGTH = 500;

export const hasPlaceBy = (mark: ClipMark | null): boolean =>
  mark === 'drawn' || mark === 'entered_elsewhere';

/** Whether the race's openings and closings still matter. After a lost draw they do only where it has other rounds. */
export const isStillToEnter = (mark: ClipMark | null, race: { rounds: readonly unknown[] }): boolean =>
  mark === null || (mark === 'not_drawn' && race.rounds.length > 1);
