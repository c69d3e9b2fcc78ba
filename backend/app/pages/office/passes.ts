import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { textUpTo } from '@domain/schemas/common';
import type { Bilingual } from '@domain/vocabulary';
import type { Routes } from '../../http/routes';
import { checkPass, type PassCheck } from '../../services/entries/passes';
import { actAsEditor } from '../../services/office/changeLog';
import { field, postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { button, card, notice, row } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { entrantFacts } from './entrantFacts';
import { sendOfficePage } from './frame';

const VERDICTS: Record<PassCheck['verdict'], Bilingual> = {
  valid: { ja: '有効です。受付しました。', en: 'Valid. The runner is checked in.' },
  already_used: { ja: 'このパスは使用済みです。', en: 'This pass is already used.' },
  cancelled: { ja: 'この申し込みはキャンセルされています。', en: 'This entry is cancelled.' },
  unknown: { ja: 'このコードは有効なパスではありません。', en: 'This code is not one of our passes.' },
};

const SHOWN = ['listing', 'distance', 'bib', 'name', 'kana', 'shirt', 'checkedIn'] as const;

/** A scanner types the code and Enter, so the field has the focus again after each check. */
function showDesk(reply: FastifyReply, check?: PassCheck) {
  const say = sayIn(reply.request.language);
  const code = field({
    name: 'code',
    label: say({ ja: 'パスのコード', en: 'Pass code' }),
    input: { autofocus: true, autocomplete: 'off', autocapitalize: 'none', required: true },
  });
  return sendOfficePage(reply, 'passes', [
    postForm('', row(code, button(say({ ja: '確認する', en: 'Check' })))),
    check
      ? notice(say(VERDICTS[check.verdict]), check.verdict === 'valid' ? 'success' : 'error')
      : notice(
          say({
            ja: 'QRコードをスキャナーで読み取るか、コードを貼り付けてください。有効なパスは使用済みになります。',
            en: 'Scan the QR code into the field, or paste its text. A valid pass is marked as used.',
          }),
        ),
    check?.entrant && card(entrantFacts(say, SHOWN, check.entrant)),
  ]);
}

export const passPages: Routes = async (server, { site }) => {
  server.get('/passes', { config: forEditors }, (_request, reply) => showDesk(reply));

  server.post(
    '/passes',
    { config: forEditors, schema: { body: z.object({ code: textUpTo(5000) }) } },
    async ({ body, userId }, reply) => {
      const check = await actAsEditor(
        site,
        userId,
        (inTransaction) => checkPass(inTransaction, body.code),
        ({ verdict, entrant }) =>
          verdict === 'valid' && {
            action: 'check_in',
            section: 'passes',
            subject: entrant?.paymentReference ?? '',
          },
      );
      return showDesk(reply, check);
    },
  );
};
