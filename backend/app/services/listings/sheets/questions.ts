import { groupedBy } from '@domain/lists';
import { meansUnknown, orElse, unreadable, withoutSpaces, type CellType } from '../cells/cellType';
import { tick } from '../cells/choices';
import { people, yen } from '../cells/numbers';
import { identifier, line } from '../cells/text';
import { column, listColumns } from '../column';
import { MAX_OPTIONS_A_QUESTION, MAX_PARTS_A_RACE } from '../limits';
import { cutsBelowHeld, entriesUnder, hasEntries } from '../planning/capacity';
import { noteChangedParts } from '../planning/changes';
import { refuse, sameAsRow, type Draft } from '../planning/draft';
import { listingSheet } from '../planning/listingSheet';
import { overlay } from '../planning/overlay';
import type { PlanContext } from '../sheet';
import { idOfQuestion, questionStore, type OptionRow, type QuestionRow } from './questionStore';
import { distancesColumn, placeInRace, raceIdColumn, racesById, resolveDistances } from './racePart';

const questionId: CellType<string> = {
  ...identifier,
  // Answers are an object with these as keys.
  parse: (text) =>
    text in Object.prototype
      ? unreadable('IDには使えません', 'This cannot be an id')
      : identifier.parse(text),
};

const mustAnswer: CellType<boolean> = {
  ...tick,
  blankSpellings: /^(任意|optional)$/,
  parse: (text) => /^(必須|required)$/i.test(text) || tick.parse(text),
};

const QUESTION_COLUMNS = listColumns<Omit<QuestionRow, 'id' | 'position' | 'distanceIds' | 'options'>>({
  raceId: raceIdColumn,
  questionId: column('質問ID', 'Question ID', questionId, { required: true, aliases: ['ID'] }),
  label: column('質問', 'Question', line(300), { required: true, aliases: ['質問文', '質問内容'] }),
  isRequired: column('必須', 'Required', mustAnswer),
  distanceNames: distancesColumn,
});

export const OPTION_COLUMNS = listColumns<OptionRow>({
  optionLabel: column('選択肢', 'Option', line(100), {
    aliases: ['choice'],
    hint: {
      ja: '選択肢がなければ自由記述になります',
      en: 'A question without options is answered in free text',
    },
  }),
  feeYen: column('料金', 'Price', orElse(0, yen), {
    aliases: ['金額', '追加料金', 'fee'],
    hint: { ja: '円。空欄は無料', en: 'Yen. Blank is free' },
  }),
  stock: column('数量', 'Stock', people, {
    aliases: ['在庫', '定員', 'quantity'],
    hint: { ja: '空欄は上限なし', en: 'Blank for no limit' },
  }),
}).map((described) => ({ ...described, isPart: true }));

const NEEDS_OPTION = { ja: '料金と数量には選択肢が必要です', en: 'A price or a stock needs its option' };
const partOf = ({ optionLabel }: OptionRow) => ({ id: optionLabel, label: optionLabel });

/** An answer is its option's name, so an option is known by that. A question's rows list all of its options. */
function mergeOptions(draft: Draft<QuestionRow>): void {
  const { rows, record, stored, faults } = draft;
  const before = stored?.options ?? [];
  record.questionId = stored?.questionId ?? record.questionId;
  record.id = idOfQuestion(record.raceId ?? '', record.questionId);
  record.options = rows.some(({ cells }) => 'optionLabel' in cells) ? [] : before;
  if (rows.length > MAX_OPTIONS_A_QUESTION) {
    return refuse(draft, 'optionLabel', {
      ja: `選択肢は${MAX_OPTIONS_A_QUESTION}までです`,
      en: `A question has at most ${MAX_OPTIONS_A_QUESTION} options`,
    });
  }
  for (const row of rows) {
    const { optionLabel, feeYen, stock } = row.values as Partial<OptionRow>;
    const isIt = (option: OptionRow) =>
      withoutSpaces(option.optionLabel) === withoutSpaces(optionLabel ?? '');
    const [old, twin] = [before.find(isIt), record.options.find(isIt)];
    if (!optionLabel) {
      if (row.faults.length === 0 && (feeYen || typeof stock === 'number'))
        refuse(draft, 'optionLabel', NEEDS_OPTION, row.number);
    } else if (twin) refuse(draft, 'optionLabel', sameAsRow(twin.row ?? 0), row.number);
    else {
      const option = overlay(OPTION_COLUMNS, [row], old, faults) as Partial<OptionRow> as OptionRow;
      record.options.push({ ...option, optionLabel: old?.optionLabel ?? optionLabel, row: row.number });
    }
    // Unknown would mean free here, and a runner would be charged too little.
    const price = row.cells.feeYen ?? '';
    if ((!old && row.hintedKeys.includes('feeYen')) || (price.length > 1 && meansUnknown(price))) {
      refuse(draft, 'feeYen', { ja: '確定した料金を書いてください', en: 'Give the exact price' }, row.number);
    }
  }
  noteChangedParts(draft, { columns: OPTION_COLUMNS, nameKey: 'optionLabel', partOf }, [
    before,
    record.options,
  ]);
}

async function checkQuestions(drafts: Draft<QuestionRow>[], context: PlanContext): Promise<void> {
  const byRace = groupedBy(drafts, ({ record }) => record.raceId);
  const entered = await entriesUnder(drafts, context, {
    kind: 'races',
    idOf: ({ raceId }) => raceId,
    bindingKeys: ['optionLabel', 'stock'],
  });
  for (const race of (await racesById(context.tx, [...byRace.keys()])).values()) {
    const placed: { position: number }[] = [...race.questions];
    for (const draft of byRace.get(race.id) ?? []) {
      const { record, stored } = draft;
      if (!stored && placed.length >= MAX_PARTS_A_RACE) {
        refuse(draft, 'label', {
          ja: `質問は1大会につき${MAX_PARTS_A_RACE}までです`,
          en: `A race has at most ${MAX_PARTS_A_RACE} questions`,
        });
        continue;
      }
      placeInRace(draft, race, placed);
      if (!stored) placed.push(record);
      const chose = (option?: string) => entered(race.id, { questionId: record.questionId, option });
      draft.entrantsOf = (part) => chose(part?.id).live;
      for (const { optionLabel, stock } of stored?.options ?? []) {
        const kept = record.options.find((option) => option.optionLabel === optionLabel);
        const { live, held } = chose(optionLabel);
        const cut = kept && cutsBelowHeld(stock, kept.stock, held);
        if (cut) refuse(draft, 'stock', cut, kept.row);
        if (!kept && live > 0) refuse(draft, 'optionLabel', hasEntries(optionLabel));
      }
    }
  }
}

export const questionSheet = listingSheet<QuestionRow>({
  title: { ja: '質問とオプション', en: 'Questions and options' },
  columns: QUESTION_COLUMNS.toSpliced(3, 0, ...OPTION_COLUMNS),
  store: questionStore,
  idKey: 'questionId',
  nameKey: 'label',
  identity: ['raceId', 'questionId'],
  async prepare(groups, { tx }) {
    // A sheet may name its race once, above all of its questions.
    let raceId: unknown;
    for (const [{ values }] of groups) raceId = values.raceId ??= raceId ?? null;
    const races = await racesById(
      tx,
      groups.map(([{ values }]) => values.raceId),
    );
    for (const rows of groups) {
      const owner = rows[0].values.raceId;
      for (const row of rows) resolveDistances(row, owner, races.get(owner));
    }
  },
  complete: mergeOptions,
  checkAll: checkQuestions,
  rowsOf: (question) =>
    question.options.length > 0 ? question.options.map((option) => ({ ...question, ...option })) : [question],
});
