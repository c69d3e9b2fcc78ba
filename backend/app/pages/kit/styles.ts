import { raw } from 'hono/html';
import { PALETTES, type Palette } from '@domain/palette';

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');

const ROWS_AS_CARDS = `
& thead, & td:empty { display: none; }
& table, & tbody, & tr { display: block; }
& tr { padding: 10px 14px; }
& tr + tr { border-top: 1px solid var(--border); }
& td { display: flex; align-items: baseline; gap: 12px; min-width: 0; padding: 2px 0; border: 0; }
& td.short, & td .button { white-space: normal; }
& td > div { min-width: 0; }
& td::before { content: attr(data-heading); flex: 0 0 min(30%, 9rem); color: var(--textSecond); font-size: 0.8125rem; }
`;

export const STYLES = raw(`
:root { color-scheme: light dark; ${variables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.7 'Noto Sans JP', 'Hiragino Sans', 'Noto Sans CJK JP', 'Yu Gothic', system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
}
.column { max-width: 30rem; margin: 0 auto; padding: 0 24px 40px; }
.column.wide { max-width: 76rem; }
.masthead { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 12px 0; }
.masthead a { display: inline-flex; align-items: center; min-height: 44px; }
.wordmark { font-size: 1.25rem; font-weight: 900; letter-spacing: -0.02em; }
.wordmark span { color: var(--brandText); }

h1 { margin: 12px 0 16px; font-size: min(1.75rem, 12vw); font-weight: 900; line-height: 1.3; }
main:first-child h1 { margin-top: 24px; }
h2 { margin: 32px 0 12px; font-size: 1.0625rem; font-weight: 800; }
p, ul { margin: 0 0 16px; }
a { color: var(--brandText); text-underline-offset: 3px; }
img { max-width: 100%; border-radius: 18px; }
:focus-visible { outline: 2px solid var(--brandText); outline-offset: 2px; }
.muted { color: var(--textSecond); font-size: 0.8125rem; }
.figure { margin: 0; font-size: min(2.125rem, 15vw); font-weight: 900; line-height: 1.2; }
.card { margin: 0 0 16px; padding: 20px; border: 1px solid var(--border); border-radius: 18px; background: var(--card); }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; margin: 0 0 16px; }
.row > *, .row > .field { margin: 0; }
.row:has(> .field) { align-items: end; }
.row > .field { flex: 0 1 26rem; min-width: 0; }
.row > .field:has(select) { flex-basis: 13rem; }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 16rem), 1fr)); gap: 0 20px; }
.grid > .long { grid-column: 1 / -1; }
.links { padding: 0; list-style: none; text-align: center; }
.links a { display: inline-block; padding: 10px 0; font-weight: 700; }

.notice { margin: 0 0 16px; padding: 12px 16px; border-radius: 14px; background: var(--card); border: 1px solid var(--border); }
.notice.success { border-color: var(--success); color: var(--success); font-weight: 700; }
.notice.success:has(strong) { color: inherit; font-weight: 400; }
.notice.success strong { color: var(--success); }
.notice.error { border-color: var(--error); color: var(--error); font-weight: 700; }
.tag { padding: 2px 10px; border: 1px solid; border-radius: 999px; color: var(--textSecond); font-size: 0.8125rem; font-weight: 700; white-space: nowrap; }
.tag.success { color: var(--success); }
.tag.error { color: var(--error); }
.facts { margin: 0 0 16px; }
.facts div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 10px 0; border-bottom: 1px solid var(--border); }
.facts div:last-child { border: 0; }
.facts dt { color: var(--textSecond); }
.facts dd { margin: 0; font-weight: 700; }
.wide .card:has(> .facts) { max-width: 40rem; }

fieldset { min-width: 0; }
legend { padding: 0 8px; font-weight: 800; }
.field { margin: 0 0 16px; }
.field label { display: block; margin-bottom: 4px; font-size: 0.8125rem; font-weight: 700; }
.field p { margin: 4px 0 0; }
td p { margin: 0; }
.fault { color: var(--error); font-size: 0.8125rem; font-weight: 700; }
input, select, textarea {
  width: 100%; min-height: 48px; padding: 10px 14px; border: 1px solid var(--textThird); border-radius: 14px;
  background: var(--card); color: inherit; font: inherit; font-size: 1rem;
}
[aria-invalid] { border: 2px solid var(--error); }
.field .check { display: flex; align-items: center; gap: 10px; min-height: 48px; margin: 0; font-size: inherit; }
.grid .field .check { margin-top: 1.625rem; }
.check input { flex: none; width: 24px; min-height: 24px; margin: 0; accent-color: var(--brand); }
/* A streamed page appends its progress, so only the last is shown. :last-child matches nothing while it loads. */
.progress:has(+ *) { display: none; }
progress { width: 100%; height: 24px; accent-color: var(--brand); }

.button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 48px; padding: 8px 24px;
  border: 0; border-radius: 999px; background: var(--brand); color: var(--onBrand);
  font: inherit; font-weight: 800; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.7; }
.button.quiet, .button.danger { min-height: 44px; padding: 6px 18px; border: 1px solid var(--textThird); background: none; color: var(--text); font-weight: 700; }
.button.danger { border-color: var(--error); color: var(--error); }
.column:not(.wide) .button.primary { width: 100%; min-height: 56px; margin-bottom: 12px; font-size: 1.0625rem; }

.menu, .tabs { display: flex; flex-wrap: wrap; gap: 0 4px; }
.menu a, .tabs a { padding: 10px 12px; color: var(--text); font-size: 0.875rem; font-weight: 700; text-decoration: none; }
.menu a { border-radius: 999px; }
.menu a[aria-current] { background: var(--brand); color: var(--onBrand); }
.tabs { margin: 4px 0 16px; border-bottom: 1px solid var(--border); }
.tabs a { color: var(--textSecond); border-bottom: 3px solid transparent; }
.tabs a[aria-current] { color: var(--text); border-color: var(--brand); }

.fold { margin: 0 0 12px; padding: 0 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--card); }
.fold summary { padding: 12px 0; font-weight: 700; cursor: pointer; }
.help .fold { margin-top: 32px; background: none; }
.help li { margin-bottom: 8px; max-width: 48rem; }
.line { display: flex; flex-wrap: wrap; align-items: start; gap: 0 12px; padding-top: 12px; border-top: 1px solid var(--border); }
.line > .field { flex: 1 1 7rem; min-width: 0; }
.line > .field:first-child { flex: 2 1 12rem; }
.line .field .check { margin-top: 1.625rem; }
.losses.grave { border: 2px solid var(--error); }
.losses li { margin-bottom: 8px; }
del { color: var(--textSecond); }
ins { font-weight: 700; text-decoration: none; }
form + .fold, .fold + .row { margin-top: 20px; }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 24rem), 1fr)); gap: 0 16px; align-items: start; }
.figure .name { font-size: 1.25rem; }
.camera { width: 100%; max-width: 26rem; max-height: 35vh; margin-bottom: 12px; border-radius: 14px; object-fit: cover; }
[hidden] { display: none !important; }
.tallies { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(46%, 11rem), 1fr)); gap: 0 12px; }
.tally { padding: 14px 16px; }
a.tally { color: inherit; text-decoration: none; }
a.tally .figure { color: var(--brandText); }

.table { margin: 0 0 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--card); }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 14px; text-align: left; }
th { color: var(--textSecond); font-size: 0.8125rem; word-break: keep-all; overflow-wrap: normal; }
td { border-top: 1px solid var(--border); }
td.short, td .button { white-space: nowrap; }
td:not(.short) { min-width: 6rem; }
td .row { margin: 0; }
@media (max-width: 44rem) { .table { ${ROWS_AS_CARDS} } }
@media (max-width: 44rem) {
  .column.wide { padding-inline: 16px; }
  .wide h1 { font-size: 1.375rem; }
  .menu a, .tabs a { padding-inline: 8px; }
  .row > .field:has(select) { flex: 1 1 8rem; }
}
@media (max-width: 70rem) { .table.many { ${ROWS_AS_CARDS} } }

/* A page can arrive between the two clicks of a double click, with the next row's button under the pointer. */
body::after { content: ''; position: fixed; inset: 0; visibility: hidden; animation: arriving 500ms; }
@keyframes arriving { from, to { visibility: visible; } }
`);
