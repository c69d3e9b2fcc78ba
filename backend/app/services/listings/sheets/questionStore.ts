import { isAmong } from '../../../db/database';
import type { StoredQuestion } from '../../../db/raceParts';
import { raceQuestions } from '../../../db/tables/rounds';
import type { ListingStore } from '../planning/listingRules';
import { upsert } from '../planning/tableStore';
import { announceRaces, distanceNames, racesById, type RacePart } from './racePart';

export interface OptionRow {
  optionLabel: string;
  feeYen: number;
  stock: number | null;
}

/** A question's own id is unique only in its race, so `id` holds both. */
export type QuestionRow = Pick<StoredQuestion, 'label' | 'isRequired'> &
  RacePart & {
    questionId: string;
    /** `row` is where the sheet gives it. */
    options: (OptionRow & { row?: number })[];
  };

export const idOfQuestion = (raceId: string, questionId: string): string =>
  `${Buffer.from(raceId).toString('hex')}-${questionId}`;

const raceIdIn = (id: string) =>
  Buffer.from(id.slice(0, id.indexOf('-')), 'hex')
    .toString()
    .replaceAll('\0', '');

export const questionStore: ListingStore<QuestionRow> = {
  async outline(db, _keys, near) {
    const rows = await db
      .select({ raceId: raceQuestions.raceId, questionId: raceQuestions.id })
      .from(raceQuestions)
      .where(near && isAmong(raceQuestions.raceId, [...new Set(near.map(({ raceId }) => raceId))]))
      .orderBy(raceQuestions.raceId, raceQuestions.position, raceQuestions.id);
    return rows.map((row) => ({ ...row, id: idOfQuestion(row.raceId, row.questionId) }));
  },
  async load(db, ids) {
    const races = await racesById(db, ids.map(raceIdIn));
    const all = [...races.values()].flatMap(({ questions, distances }) =>
      questions.map((question) => ({
        ...question,
        id: idOfQuestion(question.raceId, question.id),
        questionId: question.id,
        distanceNames: distanceNames(question.distanceIds, distances),
        options: question.options.map(({ label, feeYen, stock }) => ({ optionLabel: label, feeYen, stock })),
      })),
    );
    return all.filter(({ id }) => ids.includes(id));
  },
  async save(tx, drafts) {
    const questions = drafts.map(({ record }) => ({
      ...record,
      id: record.questionId,
      options: record.options.map(({ optionLabel, feeYen, stock }) => ({
        label: optionLabel,
        feeYen,
        stock,
      })),
    }));
    await upsert(tx, raceQuestions, questions, ['raceId', 'id']);
  },
  announce: announceRaces,
};
