import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { groupedDigits } from '@domain/figures';
import type { Bilingual } from '@domain/vocabulary';
import { SHEET_MEDIA_TYPES, type SheetFormat } from '../../imports/spreadsheets/writeSheet';
import { sentQuery } from '../kit/address';
import { html, type Content } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { sendPage } from '../kit/page';
import { fold, linkButton, muted, notice, row, tabs } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { MENU, SECTION_NAMES, type Section } from './menu';

export const ROWS_A_PAGE = 100;

type Query = Record<string, string | number | null | undefined>;

/** An address under /office. Parameters that are empty are left out. */
export function officePath(path: string, query: Query = {}) {
  const given = Object.entries(query).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return `/office/${path}${given.length > 0 ? `?${new URLSearchParams(given)}` : ''}`;
}

/** The title and the menu of a page of a section. The menu names the groups, then the sections of this one. */
export function frameOf(say: Say, section: Section, title?: string, hasOwnTabs = false) {
  const current = MENU.find(({ sections }) => section in sections);
  const groups = MENU.map((group) => ({
    href: officePath(Object.keys(group.sections)[0] ?? ''),
    label: say(group.name),
    isCurrent: group === current,
  }));
  const neighbours = Object.entries(current?.sections ?? {}).map(([path, name]) => ({
    href: officePath(path),
    label: say(name),
    isCurrent: path === section,
  }));
  const account = {
    href: '/portal/account',
    label: say({ ja: 'アカウント', en: 'Account' }),
    isCurrent: false,
  };
  return {
    title: title ?? sectionName(say, section),
    menu: [
      tabs(say({ ja: 'メニュー', en: 'Menu' }), 'menu', [...groups, account]),
      current && neighbours.length > 1 && !hasOwnTabs && tabs(say(current.name), 'tabs', neighbours),
    ],
  };
}

export const sectionName = (say: Say, section: string) =>
  say(SECTION_NAMES[section] ?? { ja: section, en: section });

/** How the page is used. It stands at the page's foot. */
export const help = (say: Say, ...points: Bilingual[]) =>
  html`<aside class="help">
    ${fold(
      say({ ja: 'このページの使い方', en: 'How this page works' }),
      html`<ul>
        ${points.map((point) => html`<li>${say(point)}</li>`)}
      </ul>`,
      true,
    )}
  </aside>`;

/** A redirect after a change adds `done`, and the page that it leads to says so. */
const DONE = new Map([
  ['saved', { ja: '保存しました。', en: 'Saved.' }],
  ['sent', { ja: '送信しました。', en: 'Sent.' }],
  ['deleted', { ja: '削除しました。', en: 'Deleted.' }],
  [
    'copied',
    {
      ja: '来年の大会としてコピーしました。日付は52週後にしてあります。確認してから「掲載を再開」してください。',
      en: 'This is the copy for next year, with every date 52 weeks on. Check it, then publish it.',
    },
  ],
]);

/** `head` holds the page's own tabs, which take the place of its group's. */
export function sendOfficePage(
  reply: FastifyReply,
  section: Section,
  body: Content,
  title?: string,
  head?: Content,
) {
  const { language, method } = reply.request;
  const say = sayIn(language);
  const done = method === 'GET' && DONE.get(sentQuery(reply.request).get('done') ?? '');
  return sendPage(reply, {
    ...frameOf(say, section, title, Boolean(head)),
    body: [head, done && notice(say(done), 'success'), body],
  });
}

export const nextPageLink = (say: Say, href: string) =>
  linkButton(href, say({ ja: '次のページ', en: 'Next page' }), 'quiet');

export const pageOf = (page: number) => ({ limit: ROWS_A_PAGE, offset: (page - 1) * ROWS_A_PAGE });

export const countLine = (say: Say, total: number) =>
  muted(say({ ja: `全${groupedDigits(total)}件`, en: `${groupedDigits(total)} in all` }));

export const pageLinks = (say: Say, path: string, query: Query & { page: number }, total: number) =>
  row(
    query.page > 1 &&
      linkButton(
        officePath(path, { ...query, page: query.page - 1 }),
        say({ ja: '前のページ', en: 'Previous page' }),
        'quiet',
      ),
    query.page * ROWS_A_PAGE < total &&
      nextPageLink(say, officePath(path, { ...query, page: query.page + 1 })),
  );

export const formatQuery = z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') });

export const sendSheet = (reply: FastifyReply, name: string, format: SheetFormat, sheet: Buffer) =>
  reply
    .type(SHEET_MEDIA_TYPES[format])
    .header('content-disposition', `attachment; filename="${name.replace(/[^\w-]+/g, '_')}.${format}"`)
    .send(sheet);

/** A link to a sheet in each format. */
export const sheetLinks = (label: string, path: string, query = {}) => [
  linkButton(officePath(path, { ...query, format: 'xlsx' }), `${label} (Excel)`, 'quiet'),
  linkButton(officePath(path, { ...query, format: 'csv' }), `${label} (CSV)`, 'quiet'),
];

export const pageQuery = z.object({ page: z.coerce.number().int().min(1).max(100_000).default(1) });

/** A long Japanese text takes nine bytes a character in a form's post. */
export const LONG_FORM = { config: forEditors, bodyLimit: 1024 * 1024 };

export const SAVE = { ja: '保存する', en: 'Save' };
