import { lackOfResults } from '@domain/raceDay/results';
import { idParams, idSchema, textUpTo } from '@domain/schemas/common';
import type { Routes } from '../../../http/routes';
import { durationText } from '../../../services/listings/cells/times';
import { actAsEditor } from '../../../services/office/changeLog';
import { readRace } from '../../../services/office/races';
import { findResults, removeResults } from '../../../services/raceDay/results';
import { hidden, postForm, SEARCH, searchForm } from '../../kit/forms';
import { html } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { button, fold, notice, table, tag } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { countLine, help, officePath, pageLinks, pageOf, pageQuery } from '../frame';
import { sureBody, sureForm } from '../listingActions';
import { partName, sendListingPart } from '../listingPage';
import { uploadFor } from '../sheets';

const HEADINGS = [
  { ja: '会員', en: 'Member' },
  { ja: '距離', en: 'Distance' },
  { ja: '順位', en: 'Rank' },
  { ja: 'グロス', en: 'Gross' },
  { ja: 'ネット', en: 'Net' },
  { ja: '操作', en: 'Action' },
];

const WORDS = {
  upload: { ja: '計測会社のファイルを取り込む', en: "Upload the timing company's file" },
  hint: {
    ja: '届いたファイルをそのまま使えます。ナンバーと記録の列が必要で、順位、ネットタイム、5km、中間点などの列も読みます。',
    en: 'Use it as it came. It needs a bib and a time; a rank, a net time and a column for each split are read too.',
  },
  find: { ja: '氏名・メールアドレス', en: 'Name or address' },
  none: { ja: '結果はまだありません。', en: 'It has no results yet.' },
  noMatch: { ja: '見つかりませんでした。', en: 'No matches.' },
  unclaimed: { ja: '会員未確認', en: 'No verified member' },
  unfinished: { ja: '未完走', en: 'Did not finish' },
  remove: { ja: '削除', en: 'Remove' },
  removeAll: { ja: 'すべての結果を削除', en: 'Remove all results' },
  sure: {
    ja: '会員の記録とバッジからも消えることを確認しました',
    en: "I know that they also leave members' records and badges",
  },
};

const HELP = [
  {
    ja: 'ゼッケンで申込者と照合します。該当者のいない行（他の窓口からの申込など）は、数えるだけでエラーにはなりません。',
    en: 'Rows are matched to entrants by bib. One that matches nobody, such as a runner who entered elsewhere, is counted and is no error.',
  },
  {
    ja: '同伴者、ペア、リレーの結果は、会員の記録やバッジになりません。',
    en: "The result of a companion, a pair or a relay never becomes a member's record or badge.",
  },
  {
    ja: '訂正版を取り込むと上書きされます。削除した結果も、取り込み直せば戻ります。',
    en: 'Uploading a corrected file corrects what is stored, and brings back a result that was removed.',
  },
];

type Found = Awaited<ReturnType<typeof findResults>>['items'][number];

const resultRow = (say: Say, { result, memberName }: Found) => [
  html`<p>${memberName ?? tag(say(WORDS.unclaimed))}</p>
    <p class="muted">${result.email}</p>`,
  `${result.distanceKm}km`,
  result.finished ? result.rank : say(WORDS.unfinished),
  result.grossTimeSec && durationText(result.grossTimeSec),
  result.netTimeSec && durationText(result.netTimeSec),
  postForm(
    officePath('races/results/remove', { id: result.raceId, result: result.id }),
    button(say(WORDS.remove), 'danger'),
  ),
];

export const resultPages: Routes = async (server, { site }) => {
  const querystring = pageQuery.extend({ ...idParams.shape, q: textUpTo(200).default('') });

  server.get(
    '/races/results',
    { config: forEditors, schema: { querystring } },
    async ({ query, language }, reply) => {
      const say = sayIn(language);
      const { id, q, page } = query;
      const lack = lackOfResults(await readRace(site.db, id), site.clock.now());
      const { items, total } = await findResults(site.db, id, q, pageOf(page));
      const hasAny = total > 0 || q !== '' || page > 1;
      return sendListingPart(site, reply, { kind: 'races', id, part: 'results' }, [
        lack
          ? notice(say(lack))
          : fold(say(WORDS.upload), uploadFor(say, 'results', id, WORDS.hint), !hasAny),
        hasAny && searchForm({ name: 'q', label: say(WORDS.find), value: q }, say(SEARCH), hidden('id', id)),
        total > 0
          ? [
              countLine(say, total),
              table(
                say(partName('results')),
                HEADINGS.map(say),
                items.map((found) => resultRow(say, found)),
              ),
            ]
          : !lack && notice(say(hasAny ? WORDS.noMatch : WORDS.none)),
        pageLinks(say, 'races/results', query, total),
        total > 0 &&
          !q &&
          fold(
            say(WORDS.removeAll),
            sureForm(officePath('races/results/clear', { id }), say(WORDS.sure), say(WORDS.removeAll)),
          ),
        help(say, ...HELP),
      ]);
    },
  );

  async function remove(editorId: string, raceId: string, resultId?: string) {
    await actAsEditor(
      site,
      editorId,
      ({ db }) => removeResults(db, raceId, resultId),
      (count) =>
        count > 0 && {
          action: 'delete',
          section: 'results',
          subject: raceId,
          detail: resultId ?? `× ${count}`,
        },
    );
    return officePath('races/results', { id: raceId, done: 'deleted' });
  }

  server.post(
    '/races/results/remove',
    { config: forEditors, schema: { querystring: idParams.extend({ result: idSchema }) } },
    async ({ query, userId }, reply) => reply.redirect(await remove(userId, query.id, query.result), 303),
  );
  server.post(
    '/races/results/clear',
    { config: forEditors, schema: { querystring: idParams, body: sureBody } },
    async ({ query, userId }, reply) => reply.redirect(await remove(userId, query.id), 303),
  );
};
