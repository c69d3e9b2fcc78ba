// What each control of the form does to its draft.
import type { Address } from '@domain/form/address';
import type { Answers } from '@domain/form/answers';
import type { RunnerDetails } from '@domain/runnerDetails';
import { MEMBER, type DraftedEntry, type EntryDraft } from '@/types/draft';
import { suggestedFinishMin, type Known } from './prefill';
import type { ShownEntry, ShownForm } from './shownForm';

export type Edit = (form: ShownForm) => EntryDraft;

const withEntries = (
  { draft, entries }: ShownForm,
  change: (entry: ShownEntry) => Partial<DraftedEntry> | false,
) => ({
  ...draft,
  entries: entries.map((entry) => ({ ...entry.drafted, ...change(entry) })),
});

const personIdsOf = ({ runners }: ShownEntry) => runners.map(({ personId }) => personId);

export const setShared =
  (changes: Pick<EntryDraft, 'guardianConsent' | 'agreedTerms'>): Edit =>
  ({ draft }) => ({ ...draft, ...changes });

export const setAddress =
  (typed: Partial<Address>): Edit =>
  ({ draft, address }) => ({ ...draft, address: { ...address, ...typed } });

export const setDetails =
  (personId: string, typed: Partial<RunnerDetails>): Edit =>
  ({ draft }) => ({
    ...draft,
    details: { ...draft.details, [personId]: { ...draft.details?.[personId], ...typed } },
  });

export const setEntry =
  ({ position }: ShownEntry, changes: Partial<DraftedEntry>): Edit =>
  (form) =>
    withEntries(form, (entry) => entry.position === position && changes);

/** A finish time that was only suggested gives way to the new distance's. One that was typed stays. */
export const setDistance =
  ({ position }: ShownEntry, distanceId: string, known: Known): Edit =>
  (form) =>
    withEntries(form, ({ position: each, distance, drafted: { answers } }) => {
      const { estimatedFinishMin, ...rest } = answers?.[MEMBER] ?? {};
      const isSuggested = estimatedFinishMin === suggestedFinishMin(known, distance);
      return (
        each === position && { distanceId, answers: isSuggested ? { ...answers, [MEMBER]: rest } : answers }
      );
    });

export const setAnswers =
  ({ position }: ShownEntry, personId: string, typed: Answers): Edit =>
  (form) =>
    withEntries(form, ({ position: each, drafted: { answers } }) => {
      const before = answers?.[personId];
      const after = { ...before, ...typed, questions: { ...before?.questions, ...typed.questions } };
      return each === position && { answers: { ...answers, [personId]: after } };
    });

/** Where a person may run only one distance, choosing them here takes them off the form's other entries. */
export const togglePerson =
  ({ position }: ShownEntry, personId: string, mayRunSeveral: boolean): Edit =>
  (form) =>
    withEntries(form, (entry) => {
      const rest = personIdsOf(entry).filter((id) => id !== personId);
      if (entry.position !== position) return !mayRunSeveral && !entry.made && { personIds: rest };
      return { personIds: rest.length < entry.runners.length ? rest : [...rest, personId] };
    });

export const runEarlier =
  ({ position }: ShownEntry, leg: number): Edit =>
  (form) =>
    withEntries(form, (entry) => {
      const personIds = personIdsOf(entry);
      personIds.splice(leg - 1, 0, ...personIds.splice(leg, 1));
      return entry.position === position && { personIds };
    });

export const addEntry =
  (idempotencyKey: string): Edit =>
  ({ draft }) => ({ ...draft, entries: [...draft.entries, { idempotencyKey, personIds: [] }] });

export const removeEntry =
  ({ drafted }: ShownEntry): Edit =>
  ({ draft }) => {
    const entries = draft.entries.filter(({ idempotencyKey }) => idempotencyKey !== drafted.idempotencyKey);
    return entries.length > 0 ? { ...draft, entries } : draft;
  };
