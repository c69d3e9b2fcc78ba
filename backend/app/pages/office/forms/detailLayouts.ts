// Which of a listing's fields are in view, and which wait in folds. A column that is not named here is under "More".
import { PREFECTURES } from '@domain/prefectures';
import { GUIDE_SECTIONS } from '@domain/raceGuide';
import type { Bilingual } from '@domain/vocabulary';
import { listingOf, type ListingSheetName } from '../../../services/listings/allSheets';
import type { Cells, Column } from '../../../services/listings/column';
import { placingWarning } from '../../../services/places/placing';
import { html } from '../../kit/html';
import type { Say } from '../../kit/language';
import { grid, notice } from '../../kit/parts';
import { cellsIn, foldedFields, rowFields, valuesOf, withKeys, withoutKeys } from './cellFields';
import type { Layout } from './sheetForm';

type Fold = [title: Bilingual, keys: string[]];

const words = (list: string) => list.split(' ');

export const OWN_WINDOW_KEYS = words('entryOpensAt entryClosesAt enteredElsewhere');
export const MAIN_DISTANCE_KEYS = words('label distanceKm feeYen capacity timeLimitMin startTime');

/** These have the page "Cancel or move". */
const NOTICE_KEYS = words('disruption notice callOffRefundYen');

const HOUSEKEEPING: Fold = [
  { ja: '検索・管理', en: 'Search and housekeeping' },
  words('id series reading aliases ratingAvg ratingCount withdrawn isSample'),
];
const HOW_TO_ENTER = { ja: '申込の設定', en: 'How runners enter' };
const MORE = { ja: '説明・その他の項目', en: 'Description and more' };

const IN_VIEW: Partial<Record<ListingSheetName, string[]>> = {
  races: words('name raceDate prefectureCode town entryOpensAt entryClosesAt'),
  events: words(
    'title type startDate startTime endTime prefectureCode town meetingPoint feeYen payment capacity applicationDeadline',
  ),
  picks: words('title comment targetKind targetId position publishedAt publishedUntil'),
};

const FOLDS: Partial<Record<ListingSheetName, Fold[]>> = {
  events: [[HOW_TO_ENTER, words('enteredElsewhere howToApply organiser contact hasWaitingList terms')]],
  races: [
    [
      HOW_TO_ENTER,
      words(
        'enteredElsewhere asksRunnerDetails asksAddress givesShirt allowsSeveralDistances hasWaitingList changeDeadline terms',
      ),
    ],
    [
      { ja: 'お支払い・返金', en: 'Paying and refunds' },
      words('daysToPay refundDeadline paymentInstructions'),
    ],
    [
      { ja: 'タグ・大会要項', en: 'Tags and guidelines' },
      [...words('tags certifications gifts'), ...GUIDE_SECTIONS],
    ],
  ],
};

function plainLayout(kind: ListingSheetName, columns: Column[], cells: Cells | undefined) {
  const folds = [...(FOLDS[kind] ?? []), HOUSEKEEPING];
  const unfolded = withoutKeys(
    columns,
    folds.flatMap(([, keys]) => keys),
  );
  const inView = IN_VIEW[kind] ?? unfolded.map(({ key }) => key);
  const more: Fold = [MORE, withoutKeys(unfolded, inView).map(({ key }) => key)];
  const rowOf = (keys: string[]) => ({ prefix: '', columns: withKeys(columns, keys) });
  return {
    values: valuesOf({ prefix: '', columns }, cells),
    inView: rowOf(inView),
    folds: folds.toSpliced(-1, 0, more).map(([title, keys]) => [title, rowOf(keys)] as const),
  };
}

function unplacedNotice(say: Say, { prefectureCode: name, town, nearestStation, venue }: Cells) {
  const prefecture = PREFECTURES.find(({ ja }) => ja === name);
  if (!prefecture || nearestStation === undefined) return null;
  const warning = placingWarning({
    prefectureCode: prefecture.code,
    town: town ?? null,
    nearestStation,
    venue,
  });
  return warning && notice(say(warning));
}

/** A race with at most one distance, and no divisions, has that distance's main fields here too. */
export function detailLayout(
  say: Say,
  kind: ListingSheetName,
  stored: Cells[],
  hiddenKeys: string[] = [],
): Layout {
  const all = listingOf(kind).columns;
  const [cells] = stored;
  const columns = withoutKeys(
    all.filter(({ isPart }) => !isPart),
    [...hiddenKeys, ...NOTICE_KEYS, ...(cells ? ['id'] : [])],
  );
  const { values, inView, folds } = plainLayout(kind, columns, cells);
  const hasDistance = kind === 'races' && stored.length <= 1;
  const distance = { prefix: '', columns: hasDistance ? withKeys(all, MAIN_DISTANCE_KEYS) : [] };

  return {
    values: { ...values, ...valuesOf(distance, cells) },
    fields: (form) => [
      cells && unplacedNotice(say, cells),
      grid(rowFields(say, form, inView)),
      hasDistance &&
        html`<fieldset class="card">
          <legend>${say({ ja: '種目', en: 'Distance' })}</legend>
          ${grid(rowFields(say, form, distance))}
        </fieldset>`,
      folds.map(([title, row]) => foldedFields(say, form, title, row)),
    ],
    rows: (typed) => [
      {
        prefix: '',
        cells: {
          ...cellsIn({ prefix: '', columns }, typed),
          ...(hasDistance && { ...cellsIn(distance, typed), distanceId: cells?.distanceId ?? '' }),
        },
      },
    ],
  };
}

/** Just these columns, all in view. */
export function layoutOf(say: Say, columns: Column[], [cells]: Cells[]): Layout {
  const row = { prefix: '', columns };
  return {
    values: valuesOf(row, cells),
    fields: (form) => grid(rowFields(say, form, row)),
    rows: (typed) => [{ prefix: '', cells: cellsIn(row, typed) }],
  };
}
