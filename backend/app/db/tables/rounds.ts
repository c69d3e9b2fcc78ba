import { boolean, index, integer, jsonb, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import type { QuestionOption } from '@domain/schemas/round';
import { ROUND_METHODS } from '@domain/vocabulary';
import { races } from './catalogue';
import { instant, textList } from './columns';

const partOfRace = () => ({
  raceId: text()
    .notNull()
    .references(() => races.id, { onDelete: 'cascade' }),
  position: smallint().notNull().default(0),
  label: text().notNull(),
  /** Empty for every distance. */
  distanceIds: textList(),
});

/** Read a race's rounds through `roundsOf`: a race with no row here has one, made from its own window. */
export const raceRounds = pgTable(
  'race_rounds',
  {
    id: text().primaryKey(),
    ...partOfRace(),
    method: text({ enum: ROUND_METHODS }).notNull().default('first_come'),
    opensAt: instant(),
    closesAt: instant(),
    closesWhenFull: boolean().notNull().default(false),
    quota: integer(),
    feeYen: integer(),
    eligibility: text(),
    prefectureCodes: smallint().array().notNull().default([]),
    resultAt: instant(),
    losersRoundId: text(),
    url: text(),
  },
  (table) => [index().on(table.raceId)],
);

export const raceQuestions = pgTable(
  'race_questions',
  {
    id: text().notNull(),
    ...partOfRace(),
    isRequired: boolean().notNull().default(false),
    options: jsonb().$type<QuestionOption[]>().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.raceId, table.id] })],
);
