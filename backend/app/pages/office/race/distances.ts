import { z } from 'zod';
import { groupedDigits, yenText } from '@domain/figures';
import { idParams, idSchema } from '@domain/schemas/common';
import { orNotFound } from '../../../core/refusal';
import type { StoredDistance } from '../../../db/raceParts';
import type { Routes } from '../../../http/routes';
import { TICKED } from '../../../services/listings/cells/choices';
import type { Cells } from '../../../services/listings/column';
import { freshId } from '../../../services/listings/planning/overlay';
import { DISTANCE_COLUMNS } from '../../../services/listings/sheets/raceDistances';
import { DIVISION_COLUMNS } from '../../../services/listings/sheets/raceDivisions';
import { readRace } from '../../../services/office/races';
import { checkbox } from '../../kit/forms';
import { sayIn, type Say } from '../../kit/language';
import { fold, grid, heading, link, linkButton, muted, notice, row, table } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { stateOf } from '../../kit/submission';
import { cellsIn, foldedFields, rowFields, valuesOf, withKeys, withoutKeys } from '../forms/cellFields';
import { MAIN_DISTANCE_KEYS } from '../forms/detailLayouts';
import { listRows } from '../forms/listRows';
import { serveSheetForm, type Layout, type SentRow } from '../forms/sheetForm';
import { help, LONG_FORM, officePath } from '../frame';
import { partName, sendListingPart } from '../listingPage';
import { fileForm, RACE_GPX } from '../sheets';
import { DISTANCE_HELP } from './help';

const WORDS = {
  add: { ja: '種目を追加', en: 'Add a distance' },
  none: { ja: '種目はまだありません。', en: 'It has no distance yet.' },
  party: { ja: 'ペア・リレー', en: 'Pairs and relays' },
  raceDay: { ja: 'ゼッケン・スタートブロック', en: 'Bibs and start blocks' },
  course: { ja: '関門・その他', en: 'Gates and more' },
  divisions: { ja: '部門', en: 'Divisions' },
  divisionHint: {
    ja: '性別と大会当日の年齢で分けます。空欄は制限なし、参加料の空欄は種目と同額です。行が足りなければ、保存すると増えます。',
    en: "By sex, and age on race day. A blank sets no bound, and a blank fee is the distance's. Saving gives more spare lines.",
  },
  profile: { ja: '高低図（GPX）', en: 'Course profile (GPX)' },
  profileHint: {
    ja: '標高つきのGPXファイル。距離がいちばん近い種目に、高低図と累積標高が入ります。',
    en: 'A GPX file with heights. It gives its profile and gain to the distance nearest to it in length.',
  },
  remove: { ja: 'この種目を削除', en: 'Remove this distance' },
};

const PARTY_KEYS = ['party', 'feeUnit'];
const RACE_DAY_KEYS = ['bibFrom', 'bibTo', 'startBlocks'];
const EDITED = withoutKeys(DISTANCE_COLUMNS, ['distanceId']);
const DIVISION_FIELDS = withKeys(
  [...DIVISION_COLUMNS, ...DISTANCE_COLUMNS],
  ['divisionLabel', 'sex', 'minAge', 'maxAge', 'feeYen'],
);

const partCells = (cells: Cells) =>
  cellsIn({ prefix: '', columns: [...DISTANCE_COLUMNS, ...DIVISION_COLUMNS] }, cells);

/** The race's other distances are sent as they are stored, so that leaving a row out removes it. */
function distanceLayout(say: Say, stored: Cells[], distanceId: string, isForBibs: boolean): Layout {
  const parts = stored.filter((cells) => cells.distanceId);
  const own = parts.filter((cells) => cells.distanceId === distanceId);
  const distance = { prefix: '', columns: EDITED };
  const divisions = listRows(
    DIVISION_FIELDS,
    own.filter((cells) => cells.divisionId),
    (cells) => cells.divisionId ?? '',
  );
  const some = (keys: string[]) => ({ prefix: '', columns: withKeys(EDITED, keys) });
  const others = {
    prefix: '',
    columns: withoutKeys(EDITED, [...MAIN_DISTANCE_KEYS, ...PARTY_KEYS, ...RACE_DAY_KEYS]),
  };

  return {
    values: { ...valuesOf(distance, own[0]), ...divisions.values, remove: '' },
    fields: (form) => [
      grid(rowFields(say, form, some(MAIN_DISTANCE_KEYS))),
      fold(
        `${say(WORDS.divisions)}${own.length > 1 ? ` (${own.length - 1})` : ''}`,
        [muted(say(WORDS.divisionHint)), divisions.fields(say, form)],
        divisions.isAtFault(form),
      ),
      foldedFields(say, form, WORDS.party, some(PARTY_KEYS)),
      foldedFields(say, form, WORDS.raceDay, some(RACE_DAY_KEYS), isForBibs),
      foldedFields(say, form, WORDS.course, others),
      own.length > 0 && checkbox({ ...stateOf(form, 'remove'), label: say(WORDS.remove) }, TICKED),
    ],
    rows(values) {
      const edited: SentRow[] = [
        { prefix: '', cells: { ...cellsIn(distance, values), distanceId, divisionLabel: '' } },
        ...divisions.sent(values).map(({ prefix, cells, stored }) => ({
          prefix,
          cells: { ...cells, distanceId, divisionId: stored?.divisionId ?? '' },
        })),
      ];
      const untouched = parts
        .filter((cells) => !own.includes(cells))
        .map((cells) => ({ prefix: 'other.', cells: partCells(cells) }));
      const at = own[0] ? parts.indexOf(own[0]) : parts.length;
      const rows = untouched.toSpliced(at, 0, ...(values.remove ? [] : edited));
      return rows.length > 0 ? rows : [{ prefix: '', cells: partCells({}) }];
    },
  };
}

function distanceTable(say: Say, raceId: string, distances: StoredDistance[]) {
  const headings = [
    ...withKeys(DISTANCE_COLUMNS, ['label', 'distanceKm', 'feeYen', 'capacity', 'party']),
    WORDS.divisions,
    { ja: 'ゼッケン', en: 'Bibs' },
  ];
  const rows = distances.map(
    ({ id, label, distanceKm, feeYen, capacity, partyMin, partyMax, divisions, bibFrom, bibTo }) => [
      link(officePath('races/distance', { id: raceId, distance: id }), label),
      distanceKm,
      feeYen === null ? say({ ja: '未定', en: 'Unknown' }) : yenText(feeYen),
      capacity !== null && groupedDigits(capacity),
      partyMax > 1 && [...new Set([partyMin, partyMax])].join('–'),
      divisions.length || null,
      bibFrom !== null && `${bibFrom}–${bibTo}`,
    ],
  );
  return table(say(partName('distances')), headings.map(say), rows);
}

export const distancePages: Routes = async (server, { site }) => {
  server.get(
    '/races/distances',
    { config: forEditors, schema: { querystring: idParams } },
    async ({ query: { id }, language }, reply) => {
      const say = sayIn(language);
      const { distances } = await readRace(site.db, id);
      return sendListingPart(site, reply, { kind: 'races', id, part: 'distances' }, [
        distances.length > 0 ? distanceTable(say, id, distances) : notice(say(WORDS.none)),
        row(linkButton(officePath('races/distance', { id }), say(WORDS.add))),
        distances.length > 0 &&
          fold(
            say(WORDS.profile),
            fileForm(say, officePath(`races/upload/${RACE_GPX}`, { subject: id }), say(WORDS.profileHint)),
          ),
        help(say, ...DISTANCE_HELP),
      ]);
    },
  );

  server.route({
    ...LONG_FORM,
    method: ['GET', 'POST'],
    url: '/races/distance',
    schema: {
      querystring: idParams.extend({ distance: idSchema.optional(), from: z.literal('bibs').optional() }),
    },
    async handler({ query: { id, distance, from }, language }, reply) {
      const say = sayIn(language);
      const { distances } = await readRace(site.db, id);
      const title = distance
        ? orNotFound(distances.find((each) => each.id === distance)).label
        : say(WORDS.add);
      const distanceId = distance ?? freshId();
      return serveSheetForm(site, reply, {
        sheet: 'races',
        id,
        listsEveryPart: true,
        layOut: (stored) => distanceLayout(say, stored, distanceId, from === 'bibs'),
        sendPage: (form) =>
          sendListingPart(site, reply, { kind: 'races', id, part: 'distances' }, [
            heading(title),
            form,
            help(say, ...DISTANCE_HELP),
          ]),
        pathOnceSaved: () => officePath(`races/${from ?? 'distances'}`, { id, done: 'saved' }),
      });
    },
  });
};
