import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Bilingual } from '@domain/vocabulary';
import { SHEET_NAMES, sheetOf } from '../../services/listings/allSheets';
import { SHEET_MEDIA_TYPES, type SheetFormat } from '../../imports/spreadsheets/writeSheet';
import { sentQuery } from '../kit/address';
import { attributes, html, type Content } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { sendPage } from '../kit/page';
import { linkButton, notice } from '../kit/parts';
import { forEditors } from '../kit/servePages';

export const ROWS_A_PAGE = 100;

const DESK_SECTIONS = {
  featured: { ja: 'おすすめコース', en: 'Featured courses' },
  payments: { ja: '入金確認', en: 'Payments' },
  refunds: { ja: '返金', en: 'Refunds' },
  passes: { ja: '受付', en: 'Check-in' },
  'team-requests': { ja: '入会申請', en: 'Team requests' },
  texts: { ja: '規約・お支払い方法', en: 'Terms and payment' },
  log: { ja: '変更履歴', en: 'Log' },
};

/** By their paths under /office, in the menu's order. */
const SECTIONS: Record<string, Bilingual> = {
  ...Object.fromEntries(SHEET_NAMES.map((kind) => [kind, sheetOf(kind).title])),
  ...DESK_SECTIONS,
};

export type Section = (typeof SHEET_NAMES)[number] | keyof typeof DESK_SECTIONS;

/** An address under /office. Parameters that are empty are left out. */
export function officePath(path: string, query: Record<string, string | number | null | undefined> = {}) {
  const given = Object.entries(query).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return `/office/${path}${given.length > 0 ? `?${new URLSearchParams(given)}` : ''}`;
}

/** The title and the menu of a page of a section. */
export function frameOf(say: Say, section: Section, title?: string) {
  const links = Object.entries(SECTIONS).map(
    ([path, name]) =>
      html`<a ${attributes({ href: officePath(path), 'aria-current': path === section && 'true' })}
        >${say(name)}</a
      >`,
  );
  return {
    title: title ?? sectionName(say, section),
    menu: html`<nav class="menu">
      ${links}<a href="/portal/account">${say({ ja: 'アカウント', en: 'Account' })}</a>
    </nav>`,
  };
}

export const sectionName = (say: Say, section: string) =>
  say(SECTIONS[section] ?? { ja: section, en: section });

/** A redirect after a change adds `done`, and the page that it leads to says so. */
const DONE = new Map([
  ['saved', { ja: '保存しました。', en: 'Saved.' }],
  ['deleted', { ja: '削除しました。', en: 'Deleted.' }],
]);

export function sendOfficePage(reply: FastifyReply, section: Section, body: Content, title?: string) {
  const { language, method } = reply.request;
  const say = sayIn(language);
  const done = method === 'GET' && DONE.get(sentQuery(reply.request).get('done') ?? '');
  return sendPage(reply, {
    ...frameOf(say, section, title),
    body: [done && notice(say(done), 'success'), body],
  });
}

export const nextPageLink = (say: Say, href: string) =>
  linkButton(href, say({ ja: '次のページ', en: 'Next page' }), 'quiet');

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
