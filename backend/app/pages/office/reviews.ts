import { z } from 'zod';
import { COMMENT_STATUSES } from '@domain/reviews';
import { idParams } from '@domain/schemas/common';
import { Refusal } from '../../core/refusal';
import type { Routes } from '../../http/routes';
import { actAsEditor } from '../../services/office/changeLog';
import { commentsIn, decideComment } from '../../services/reviews/comments';
import { timestampText } from '../kit/format';
import { postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button, notice, row, table, tabs } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { help, nextPageLink, officePath, pageQuery, ROWS_A_PAGE, sectionName, sendOfficePage } from './frame';

const HEADINGS = [
  { ja: '大会', en: 'Race' },
  { ja: '星', en: 'Stars' },
  { ja: 'コメント', en: 'Comment' },
  { ja: '投稿日時', en: 'Written' },
  { ja: '操作', en: 'Action' },
];

const STATUS_NAMES = {
  waiting: { ja: '確認待ち', en: 'Waiting' },
  approved: { ja: '掲載中', en: 'Shown' },
  declined: { ja: '非掲載', en: 'Not shown' },
};

const HELP = {
  ja: '星は投稿と同時に評価に入ります。コメントは、掲載すると名前を出さずに大会と次回以降のページに出ます。会員が書き直すと確認待ちに戻ります。決定はあとから変えられます。',
  en: "Stars count as soon as they are given. An approved comment shows, without a name, on the race's page and its later editions'. It waits again if the member rewrites it. A decision can be changed.",
};

const changedSince = () =>
  new Refusal(409, 'changed', {
    ja: 'このコメントは、会員が書き直したか削除しました。一覧を開き直してください',
    en: 'The member has rewritten or deleted this comment. Open the list again',
  });

const status = z.enum(COMMENT_STATUSES).default('waiting');
const decision = z.object({ decision: z.enum(['approved', 'declined']) });

export const reviewPages: Routes = async (server, { site }) => {
  server.get(
    '/reviews',
    { config: forEditors, schema: { querystring: pageQuery.extend({ status }) } },
    async ({ query: { page, status }, language }, reply) => {
      const say = sayIn(language);
      const comments = await commentsIn(site.db, status, {
        limit: ROWS_A_PAGE + 1,
        offset: (page - 1) * ROWS_A_PAGE,
      });
      const rows = comments
        .slice(0, ROWS_A_PAGE)
        .map(({ id, raceName, raceDate, stars, comment, writtenAt }) => [
          `${raceName} (${raceDate})`,
          '★'.repeat(stars),
          comment,
          timestampText(writtenAt),
          postForm(
            officePath('reviews', { id, status }),
            row(
              status !== 'approved' &&
                button(say({ ja: '掲載する', en: 'Approve' }), 'quiet', {
                  name: 'decision',
                  value: 'approved',
                }),
              status !== 'declined' &&
                button(say({ ja: '掲載しない', en: 'Decline' }), 'danger', {
                  name: 'decision',
                  value: 'declined',
                }),
            ),
          ),
        ]);
      return sendOfficePage(reply, 'reviews', [
        tabs(
          sectionName(say, 'reviews'),
          'tabs',
          COMMENT_STATUSES.map((each) => ({
            href: officePath('reviews', { status: each }),
            label: say(STATUS_NAMES[each]),
            isCurrent: each === status,
          })),
        ),
        rows.length > 0
          ? table(sectionName(say, 'reviews'), HEADINGS.map(say), rows)
          : notice(say({ ja: 'コメントはありません。', en: 'No comment is here.' })),
        comments.length > ROWS_A_PAGE && nextPageLink(say, officePath('reviews', { status, page: page + 1 })),
        help(say, HELP),
      ]);
    },
  );

  server.post(
    '/reviews',
    { config: forEditors, schema: { querystring: idParams.extend({ status }), body: decision } },
    async ({ query: { id, status }, body: { decision }, userId }, reply) => {
      const decided = await actAsEditor(
        site,
        userId,
        ({ db }) => decideComment(db, id, decision),
        (review) =>
          !!review && {
            action: decision === 'approved' ? 'accepted' : 'declined',
            section: 'reviews',
            subject: review.raceId,
            detail: id,
          },
      );
      if (!decided) throw changedSince();
      return reply.redirect(officePath('reviews', { status, done: 'saved' }), 303);
    },
  );
};
