import { groupedDigits } from '@domain/figures';
import type { Progress } from '../../services/listings/options';
import type { ImportError, ImportReport, ListedChange } from '../../services/listings/report';
import { html, type Content } from '../kit/html';
import type { Say } from '../kit/language';
import { figureCard, heading, muted, notice, table } from '../kit/parts';

const MAX_LISTED_ERRORS = 1000;
const MAX_SHOWN_LENGTH = 200;

const WORDS = {
  create: { ja: '新規', en: 'New' },
  update: { ja: '変更', en: 'Changed' },
  unchanged: { ja: '変更なし', en: 'Unchanged' },
  unmatched: { ja: '該当者なし', en: 'Match no entrant' },
  errors: { ja: 'エラー', en: 'Errors' },
  warnings: { ja: '注意', en: 'Warnings' },
  changes: { ja: '新規・変更の一覧', en: 'What is new or changed' },
  unused: { ja: '使われない列', en: 'Columns that are not used' },
  row: { ja: '行', en: 'Row' },
  column: { ja: '列', en: 'Column' },
  cause: { ja: '原因', en: 'Cause' },
  name: { ja: '名前', en: 'Name' },
  action: { ja: '区分', en: 'Action' },
  values: { ja: '変更前 → 変更後', en: 'Old → new' },
  blank: { ja: '（空欄）', en: '(blank)' },
  checking: { ja: '確認しています', en: 'Checking' },
  saving: { ja: '保存しています', en: 'Saving' },
};

function listed(say: Say, title: string, headings: string[], rows: Content[][], total: number): Content {
  const shown = groupedDigits(rows.length);
  const cut = say({ ja: `先頭の${shown}件を表示しています。`, en: `The first ${shown} are listed.` });
  return rows.length > 0 && [heading(title), rows.length < total && muted(cut), table(title, headings, rows)];
}

const remarkTable = (say: Say, title: string, remarks: ImportError[]) =>
  listed(
    say,
    title,
    [WORDS.row, WORDS.column, WORDS.cause].map(say),
    remarks.slice(0, MAX_LISTED_ERRORS).map(({ row, column, message }) => [row, column, message]),
    remarks.length,
  );

function oldAndNew(say: Say, { values = [], columns }: ListedChange): Content {
  const shown = (text: string) =>
    text.length > MAX_SHOWN_LENGTH
      ? `${text.slice(0, MAX_SHOWN_LENGTH).toWellFormed()}…`
      : text || say(WORDS.blank);
  if (values.length === 0) return columns.join(', ');
  return values.map(
    ({ column, part, before, after }) =>
      html`<p>${part && `${part} · `}${column}: <del>${shown(before)}</del> → <ins>${shown(after)}</ins></p>`,
  );
}

/** `next` is what the editor can do about it, and stands above the long tables. */
export function reportView(say: Say, report: ImportReport, next: Content): Content {
  const { created, updated, unchanged, unmatched, errors, warnings, changes, unusedColumns } = report;
  const counts = [
    [WORDS.create, created],
    [WORDS.update, updated],
    [WORDS.unchanged, unchanged],
    ...(unmatched > 0 ? [[WORDS.unmatched, unmatched] as const] : []),
    [WORDS.errors, errors.length],
    ...(warnings.length > 0 ? [[WORDS.warnings, warnings.length] as const] : []),
  ] as const;
  return [
    html`<div class="tallies">
      ${counts.map(([label, count]) => figureCard(say(label), groupedDigits(count)))}
    </div>`,
    unusedColumns.length > 0 && notice(`${say(WORDS.unused)}: ${unusedColumns.join(', ')}`),
    next,
    remarkTable(say, say(WORDS.errors), errors),
    remarkTable(say, say(WORDS.warnings), warnings),
    listed(
      say,
      say(WORDS.changes),
      [WORDS.row, WORDS.action, WORDS.name, WORDS.values].map(say),
      changes.map((change) => [change.row, say(WORDS[change.action]), change.name, oldAndNew(say, change)]),
      created + updated,
    ),
  ];
}

/** Appends a bar each time that it would look different. */
export function progressReporter(say: Say, append: (content: Content) => void) {
  let shown = '';
  return ({ stage, done, total }: Progress) => {
    const percent = Math.floor((100 * done) / Math.max(total, 1));
    const label = `${say(WORDS[stage])} ${percent}%`;
    if (label === shown) return;
    shown = label;
    append(
      html`<p class="progress">
        ${label}<progress max="100" value="${percent}" aria-label="${label}"></progress>
      </p>`,
    );
  };
}
