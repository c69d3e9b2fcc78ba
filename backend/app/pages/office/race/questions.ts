import { yenText } from '@domain/figures';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../../http/routes';
import { listingOf } from '../../../services/listings/allSheets';
import type { Cells } from '../../../services/listings/column';
import { racePartCells } from '../../../services/listings/editing';
import { OPTION_COLUMNS } from '../../../services/listings/sheets/questions';
import { html } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { grid, link, linkButton, muted, notice, row, table } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { cellsIn, rowFields, valuesOf, withKeys } from '../forms/cellFields';
import { listRows } from '../forms/listRows';
import type { Layout } from '../forms/sheetForm';
import { help } from '../frame';
import { partName, sendListingPart } from '../listingPage';
import { QUESTION_HELP } from './help';
import { partPath, serveRacePart } from './racePart';

const WORDS = {
  add: { ja: '質問を追加', en: 'Add a question' },
  none: { ja: '独自の質問はありません。', en: 'It asks no questions of its own.' },
  options: { ja: '選択肢', en: 'Options' },
  optionHint: {
    ja: '自由記入にするなら空欄のままにします。料金の空欄は無料、数量の空欄は上限なしです。行が足りなければ、保存すると増えます。',
    en: 'Leave these blank for free text. A blank price is free, and a blank stock has no limit. Saving gives more spare lines.',
  },
  freeText: { ja: '自由記入', en: 'Free text' },
  stock: { ja: '数量', en: 'stock' },
  everyDistance: { ja: '全種目', en: 'All' },
};

const QUESTION = {
  prefix: '',
  columns: withKeys(listingOf('questions').columns, ['label', 'distanceNames', 'isRequired']),
};

const optionsIn = (rows: Cells[]) => rows.filter(({ optionLabel }) => optionLabel);

function questionLayout(say: Say, stored: Cells[]): Layout {
  const options = listRows(OPTION_COLUMNS, optionsIn(stored), ({ optionLabel = '' }) => optionLabel);
  return {
    values: { ...valuesOf(QUESTION, stored[0]), ...options.values },
    fields: (form) => [
      grid(rowFields(say, form, QUESTION)),
      html`<fieldset class="card">
        <legend>${say(WORDS.options)}</legend>
        ${muted(say(WORDS.optionHint))} ${options.fields(say, form)}
      </fieldset>`,
    ],
    rows: (values) => [
      { prefix: '', cells: { ...cellsIn(QUESTION, values), optionLabel: '' } },
      ...options.sent(values),
    ],
  };
}

function optionLine(say: Say, { optionLabel, feeYen, stock }: Cells) {
  const facts = [
    optionLabel,
    Number(feeYen) > 0 && yenText(Number(feeYen)),
    stock && `${say(WORDS.stock)} ${stock}`,
  ];
  return html`<p>${facts.filter(Boolean).join(' · ')}</p>`;
}

export const questionPages: Routes = async (server, { site }) => {
  server.get(
    '/races/questions',
    { config: forEditors, schema: { querystring: idParams } },
    async ({ query: { id }, language }, reply) => {
      const say = sayIn(language);
      const rows = [...(await racePartCells(site, 'questions', id))].map(([part, cells]) => [
        link(partPath('questions', id, part), cells[0]?.label),
        cells[0]?.distanceNames || say(WORDS.everyDistance),
        cells[0]?.isRequired,
        optionsIn(cells).length > 0
          ? optionsIn(cells).map((option) => optionLine(say, option))
          : say(WORDS.freeText),
      ]);
      const headings = [...QUESTION.columns, WORDS.options].map(say);
      return sendListingPart(site, reply, { kind: 'races', id, part: 'questions' }, [
        rows.length > 0 ? table(say(partName('questions')), headings, rows) : notice(say(WORDS.none)),
        row(linkButton(partPath('questions', id), say(WORDS.add))),
        help(say, ...QUESTION_HELP),
      ]);
    },
  );

  serveRacePart(server, site, {
    sheet: 'questions',
    add: WORDS.add,
    help: QUESTION_HELP,
    layOut: questionLayout,
  });
};
