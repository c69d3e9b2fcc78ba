import { z } from 'zod';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { TICKED } from '../../services/listings/cells/choices';
import { deleteListing } from '../../services/listings/deleteListing';
import { saveCells } from '../../services/listings/editing';
import type { Cells } from '../../services/listings/column';
import { LISTING_SHEET_NAMES, listingOf, type ListingSheetName } from '../../services/listings/allSheets';
import { logChange } from '../../services/office/changeLog';
import { checkbox, postForm } from '../kit/forms';
import { html } from '../kit/html';
import type { Say } from '../kit/language';
import { button, linkButton, row, tag } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { ENTRANTS } from './entrants';
import { officePath } from './frame';
import { nameOf, refuseOnError, storedRows } from './storedListing';
import { takesEntries } from './takings';

export const ACTIONS = {
  create: { ja: '新規作成', en: 'New' },
  notice: { ja: '中止・日程変更', en: 'Cancel or move' },
  pick: { ja: 'おすすめに載せる', en: 'Make a pick' },
  track: { ja: 'GPXを取り込む', en: 'Upload GPX' },
  withdraw: { ja: '掲載を停止', en: 'Withdraw' },
  restore: { ja: '掲載を再開', en: 'Publish again' },
  delete: { ja: '削除する', en: 'Delete' },
};

export const WITHDRAWN = { ja: '掲載停止中', en: 'Withdrawn' };

/** How a pick's "points to" cell names each kind. */
const AS_PICK_TARGET: Partial<Record<ListingSheetName, string>> = {
  races: '大会',
  events: 'イベント',
  courses: 'コース',
  articles: '記事',
};

const canBeWithdrawn = (kind: ListingSheetName) =>
  listingOf(kind).columns.some(({ key }) => key === 'withdrawn');

export function listingActions(say: Say, kind: ListingSheetName, rows: Cells[]) {
  const { id, withdrawn } = rows[0] ?? {};
  const targetKind = AS_PICK_TARGET[kind];
  const change = withdrawn ? 'restore' : 'withdraw';
  return [
    row(html`<span class="muted">ID: ${id}</span>`, withdrawn && tag(say(WITHDRAWN), 'error')),
    row(
      takesEntries(kind) && [
        linkButton(officePath(`${kind}/entrants`, { id }), say(ENTRANTS), 'quiet'),
        linkButton(officePath(`${kind}/notice`, { id }), say(ACTIONS.notice), 'quiet'),
      ],
      kind === 'courses' && linkButton(officePath('gpx', { course: id }), say(ACTIONS.track), 'quiet'),
      targetKind &&
        linkButton(
          officePath('picks/new', { title: nameOf(kind, rows), targetKind, targetId: id }),
          say(ACTIONS.pick),
          'quiet',
        ),
      canBeWithdrawn(kind) &&
        postForm(officePath(`${kind}/${change}`, { id }), button(say(ACTIONS[change]), 'quiet')),
    ),
  ];
}

export function deletion(say: Say, kind: ListingSheetName, id: string) {
  const label = say({
    ja: '削除すると元に戻せないことを確認しました',
    en: 'I know that deleting cannot be undone',
  });
  return html`<h2>${say({ ja: '削除', en: 'Deletion' })}</h2>
    ${postForm(
      officePath(`${kind}/delete`, { id }),
      checkbox({ name: 'sure', label, input: { required: true } }, TICKED),
      button(say(ACTIONS.delete), 'danger'),
    )}`;
}

export const listingActionPages: Routes = async (server, { site }) => {
  const schema = { querystring: idParams };

  for (const kind of LISTING_SHEET_NAMES) {
    server.post(
      `/${kind}/delete`,
      { config: forEditors, schema: { ...schema, body: z.object({ sure: z.literal(TICKED) }) } },
      async ({ query: { id }, userId }, reply) => {
        const detail = nameOf(kind, await storedRows(site, kind, id));
        await deleteListing(site, kind, id, (inTransaction) =>
          logChange(inTransaction, userId, { action: 'delete', section: kind, subject: id, detail }),
        );
        return reply.redirect(officePath(kind, { done: 'deleted' }), 303);
      },
    );

    for (const action of canBeWithdrawn(kind) ? (['withdraw', 'restore'] as const) : []) {
      server.post(
        `/${kind}/${action}`,
        { config: forEditors, schema },
        async ({ query: { id }, userId, language }, reply) => {
          const detail = nameOf(kind, await storedRows(site, kind, id));
          const withdrawn = action === 'withdraw' ? TICKED : '';
          refuseOnError(
            await saveCells(site, kind, [{ id, withdrawn }], {
              language,
              beforeCommit: (inTransaction) =>
                logChange(inTransaction, userId, { action, section: kind, subject: id, detail }),
            }),
          );
          return reply.redirect(officePath(`${kind}/edit`, { id, done: 'saved' }), 303);
        },
      );
    }
  }
};
