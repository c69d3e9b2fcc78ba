import type { Progress } from '../../services/listings/options';
import type { ImportReport } from '../../services/listings/report';
import { grouped } from '../kit/format';
import { html, type Content } from '../kit/html';
import type { Say } from '../kit/language';
import { card, grid, notice, table } from '../kit/parts';

const MAX_LISTED_ERRORS = 1000;

const WORDS = {
  create: { ja: '新規', en: 'New' },
  update: { ja: '変更', en: 'Changed' },
  unchanged: { ja: '変更なし', en: 'Unchanged' },
  errors: { ja: 'エラー', en: 'Errors' },
  changes: { ja: '新規・変更の一覧', en: 'What is new or changed' },
  unused: { ja: '使われない列', en: 'Columns that are not used' },
  row: { ja: '行', en: 'Row' },
  column: { ja: '列', en: 'Column' },
  cause: { ja: '原因', en: 'Cause' },
  name: { ja: '名前', en: 'Name' },
  action: { ja: '区分', en: 'Action' },
  differing: { ja: '変わる列', en: 'Columns that differ' },
  checking: { ja: '確認しています', en: 'Checking' },
  saving: { ja: '保存しています', en: 'Saving' },
};

function listed(say: Say, title: string, headings: string[], rows: Content[][], total: number): Content {
  const shown = grouped(rows.length);
  const cut = say({ ja: `先頭の${shown}件を表示しています。`, en: `The first ${shown} are listed.` });
  return (
    rows.length > 0 && [
      html`<h2>${title}</h2>`,
      rows.length < total && html`<p class="muted">${cut}</p>`,
      table(title, headings, rows),
    ]
  );
}

/** `next` is what the editor can do about it, and stands above the long tables. */
export function reportView(say: Say, report: ImportReport, next: Content): Content {
  const { created, updated, unchanged, errors, changes, unusedColumns } = report;
  const counts = [
    [WORDS.create, created],
    [WORDS.update, updated],
    [WORDS.unchanged, unchanged],
    [WORDS.errors, errors.length],
  ] as const;
  return [
    grid(
      counts.map(([label, count]) =>
        card(
          html`${say(label)}
            <p class="figure">${grouped(count)}</p>`,
        ),
      ),
    ),
    unusedColumns.length > 0 && notice(`${say(WORDS.unused)}: ${unusedColumns.join(', ')}`),
    next,
    listed(
      say,
      say(WORDS.errors),
      [WORDS.row, WORDS.column, WORDS.cause].map(say),
      errors.slice(0, MAX_LISTED_ERRORS).map(({ row, column, message }) => [row, column, message]),
      errors.length,
    ),
    listed(
      say,
      say(WORDS.changes),
      [WORDS.row, WORDS.action, WORDS.name, WORDS.differing].map(say),
      changes.map(({ row, action, name, columns }) => [row, say(WORDS[action]), name, columns.join(', ')]),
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
