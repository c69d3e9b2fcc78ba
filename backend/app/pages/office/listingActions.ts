import { z } from 'zod';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { TICKED } from '../../services/listings/cells/choices';
import { deleteListing } from '../../services/listings/deleteListing';
import { saveCells } from '../../services/listings/editing';
import type { Cells } from '../../services/listings/column';
import { LISTING_SHEET_NAMES, listingOf, type ListingSheetName } from '../../services/listings/allSheets';
import { picksOfNothing, livePicksOf, type PickTarget } from '../../services/listings/picks';
import { pickTarget } from '../../services/listings/sheets/articles';
import { actAsEditor, logChange } from '../../services/office/changeLog';
import { copyForNextYear } from '../../services/office/races';
import type { Site } from '../../services/site';
import { checkbox, postForm } from '../kit/forms';
import { html } from '../kit/html';
import type { Say } from '../kit/language';
import { button, fold, linkButton, notice, row, tag } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { officePath } from './frame';
import { isEnteredKind } from './listingPage';
import { nameOf, refuseOnError, storedRows } from './storedListing';

export const ACTIONS = {
  create: { ja: '新規作成', en: 'New' },
  notice: { ja: '中止・日程変更', en: 'Cancel or move' },
  pick: { ja: 'おすすめに載せる', en: 'Make a pick' },
  openPick: { ja: 'おすすめを編集', en: 'Edit its pick' },
  copy: { ja: '来年用にコピー', en: 'Copy for next year' },
  track: { ja: 'GPXを取り込む', en: 'Upload GPX' },
  withdraw: { ja: '掲載を停止', en: 'Withdraw' },
  restore: { ja: '掲載を再開', en: 'Publish again' },
  delete: { ja: '削除する', en: 'Delete' },
};

export const WITHDRAWN = { ja: '掲載停止中', en: 'Withdrawn' };

export const TARGET_GONE = {
  ja: '対象が削除または掲載停止されたため、表示されていません',
  en: 'Not shown: what it points to is deleted or withdrawn',
};

const AS_PICK_TARGET: Partial<Record<ListingSheetName, PickTarget>> = {
  races: 'race',
  events: 'event',
  courses: 'course',
  articles: 'article',
};

const canBeWithdrawn = (kind: ListingSheetName) =>
  listingOf(kind).columns.some(({ key }) => key === 'withdrawn');

async function pickButton(site: Site, say: Say, kind: ListingSheetName, rows: Cells[]) {
  const [target, targetId = ''] = [AS_PICK_TARGET[kind], rows[0]?.id];
  if (!target) return null;
  const [pickId] = await livePicksOf(site, target, targetId);
  if (pickId) return linkButton(officePath('picks/edit', { id: pickId }), say(ACTIONS.openPick), 'quiet');
  const prefill = { title: nameOf(kind, rows), targetKind: pickTarget.format(target), targetId };
  return linkButton(officePath('picks/new', prefill), say(ACTIONS.pick), 'quiet');
}

export async function listingActions(site: Site, say: Say, kind: ListingSheetName, rows: Cells[]) {
  const { id = '', withdrawn } = rows[0] ?? {};
  const change = withdrawn ? 'restore' : 'withdraw';
  const isDead = kind === 'picks' && (await picksOfNothing(site.db, [id])).has(id);
  return [
    !isEnteredKind(kind) &&
      row(html`<span class="muted">ID: ${id}</span>`, withdrawn && tag(say(WITHDRAWN), 'error')),
    isDead && notice(say(TARGET_GONE), 'error'),
    row(
      canBeWithdrawn(kind) &&
        postForm(
          officePath(`${kind}/${change}`, { id }),
          button(say(ACTIONS[change]), withdrawn ? 'primary' : 'quiet'),
        ),
      isEnteredKind(kind) && linkButton(officePath(`${kind}/notice`, { id }), say(ACTIONS.notice), 'quiet'),
      kind === 'courses' && linkButton(officePath('gpx', { course: id }), say(ACTIONS.track), 'quiet'),
      await pickButton(site, say, kind, rows),
      kind === 'races' && postForm(officePath('races/copy', { id }), button(say(ACTIONS.copy), 'quiet')),
    ),
  ];
}

/** The body of a post that cannot be undone. */
export const sureBody = z.object({ sure: z.literal(TICKED) });

export const sureForm = (action: string, question: string, buttonLabel: string) =>
  postForm(
    action,
    checkbox({ name: 'sure', label: question, input: { required: true } }, TICKED),
    row(button(buttonLabel, 'danger')),
  );

export const deletion = (say: Say, action: string) =>
  fold(
    say({ ja: '削除', en: 'Deletion' }),
    sureForm(
      action,
      say({ ja: '削除すると元に戻せないことを確認しました', en: 'I know that deleting cannot be undone' }),
      say(ACTIONS.delete),
    ),
  );

export const listingActionPages: Routes = async (server, { site }) => {
  const schema = { querystring: idParams };

  server.post('/races/copy', { config: forEditors, schema }, async ({ query, userId }, reply) => {
    const { id, isNew } = await actAsEditor(
      site,
      userId,
      ({ db }) => copyForNextYear(db, query.id),
      (copy) => copy.isNew && { action: 'create', section: 'races', subject: copy.id, detail: copy.name },
    );
    await site.catalogue.refresh();
    return reply.redirect(officePath('races/edit', { id, done: isNew ? 'copied' : null }), 303);
  });

  for (const kind of LISTING_SHEET_NAMES) {
    server.post(
      `/${kind}/delete`,
      { config: forEditors, schema: { ...schema, body: sureBody } },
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
