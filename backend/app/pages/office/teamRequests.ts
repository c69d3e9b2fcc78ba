import { z } from 'zod';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { actAsEditor } from '../../services/office/changeLog';
import { decideTeamRequest, waitingTeamRequests } from '../../services/teams';
import { timestampText } from '../kit/format';
import { postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button, notice, row, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { help, nextPageLink, officePath, pageQuery, ROWS_A_PAGE, sectionName, sendOfficePage } from './frame';

const HEADINGS = [
  { ja: 'チーム', en: 'Team' },
  { ja: '氏名', en: 'Name' },
  { ja: '会員メール', en: 'Email' },
  { ja: '申請日時', en: 'Requested' },
  { ja: '操作', en: 'Action' },
];

const decision = z.object({ status: z.enum(['accepted', 'declined']) });

export const teamRequestPages: Routes = async (server, { site }) => {
  server.get(
    '/team-requests',
    { config: forEditors, schema: { querystring: pageQuery } },
    async ({ query: { page }, language }, reply) => {
      const say = sayIn(language);
      const paging = { limit: ROWS_A_PAGE + 1, offset: (page - 1) * ROWS_A_PAGE };
      const waiting = await waitingTeamRequests(site.db, paging);
      const rows = waiting
        .slice(0, ROWS_A_PAGE)
        .map(({ id, teamName, memberName, memberEmail, createdAt }) => [
          teamName,
          memberName,
          memberEmail,
          timestampText(createdAt),
          postForm(
            officePath('team-requests', { id }),
            row(
              button(say({ ja: '承認', en: 'Accept' }), 'quiet', { name: 'status', value: 'accepted' }),
              button(say({ ja: 'お断り', en: 'Decline' }), 'danger', { name: 'status', value: 'declined' }),
            ),
          ),
        ]);
      return sendOfficePage(reply, 'team-requests', [
        rows.length > 0
          ? table(sectionName(say, 'team-requests'), HEADINGS.map(say), rows)
          : notice(say({ ja: '回答待ちの申請はありません。', en: 'No request is waiting.' })),
        waiting.length > ROWS_A_PAGE && nextPageLink(say, officePath('team-requests', { page: page + 1 })),
        help(say, {
          ja: '承認とお断りは取り消せません。お断りされた会員は、もう一度申請できます。',
          en: 'Accept and Decline are final. A member who was declined may ask again.',
        }),
      ]);
    },
  );

  server.post(
    '/team-requests',
    { config: forEditors, schema: { querystring: idParams, body: decision } },
    async ({ query: { id }, body: { status }, userId }, reply) => {
      await actAsEditor(
        site,
        userId,
        ({ db }) => decideTeamRequest(db, id, status),
        ({ teamId }) => ({ action: status, section: 'team-requests', subject: teamId, detail: id }),
      );
      return reply.redirect(officePath('team-requests', { done: 'saved' }), 303);
    },
  );
};
