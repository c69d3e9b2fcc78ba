// A bank statement, from its upload through its preview to its result.
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { idParams, textUpTo } from '@domain/schemas/common';
import { orNotFound, Refusal } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { FileFault } from '../../../imports/faults';
import { readColumnLetters } from '../../../imports/statements/columns';
import { ColumnsUnknown, importStatement, readStatement } from '../../../imports/statements/importStatement';
import { actAsEditor } from '../../../services/office/changeLog';
import { claimUpload, keepReport, keepUpload, readUpload } from '../../../services/office/uploads';
import { postForm } from '../../kit/forms';
import type { Content } from '../../kit/html';
import { sayIn } from '../../kit/language';
import { button, fold, linkButton, notice, row } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { typedValues } from '../../kit/submission';
import { help, officePath, sendOfficePage } from '../frame';
import { acceptFiles, fileForm, postedFile } from '../sheets';
import { columnForm, statementView, summaryOf, type StatementSummary } from './statementView';

const FILE_HINT = {
  ja: '銀行からダウンロードした入出金明細（CSV・TSV・xlsx）を、そのまま選んでください。',
  en: "Choose the bank's own download (CSV, TSV or xlsx), as it is.",
};

const HELP = [
  {
    ja: '振込人の欄にある支払番号で照合し、なければフリガナと金額で照合します。確実でないものは「未照合の入金」に残ります。出金は無視します。',
    en: "A line is matched by the reference in the payer's text, or else by the kana name with the amount. What is not certain waits under Unmatched. Withdrawals are ignored.",
  },
  {
    ja: '同じ明細や期間の重なる明細を取り込んでも、二重には記録しません。',
    en: 'The same statement, or one that overlaps it, records nothing twice.',
  },
  {
    ja: '支払期限を過ぎた申し込みの枠は3日間だけ確保します。少なくとも2日に1回は取り込んでください。',
    en: "An expired entry's place is kept for three days, so import at least every second day.",
  },
];

const letter = textUpTo(100).optional();
const querystring = z.object({ date: letter, amount: letter, payer: letter, payer2: letter });

const pointedIn = ({ date, amount, payer, payer2 }: z.infer<typeof querystring>) =>
  date && amount && payer ? readColumnLetters([date, amount, payer, payer2].join(',')) : undefined;

export const statementPages: Routes = async (server, { site }) => {
  await acceptFiles(server);

  server.get('/statements', { config: forEditors }, ({ language }, reply) => {
    const say = sayIn(language);
    return sendOfficePage(reply, 'statements', [
      fileForm(say, officePath('statements'), say(FILE_HINT)),
      help(say, ...HELP),
    ]);
  });

  server.post('/statements', { config: forEditors }, async (request, reply) => {
    const id = await keepUpload(site, {
      ...(await postedFile(request)),
      kind: 'payments',
      subjectId: null,
      editorId: request.userId,
    });
    return reply.redirect(officePath(`statements/${id}`), 303);
  });

  const options = { config: forEditors, schema: { params: idParams, querystring } };

  async function statementUpload(id: string) {
    const upload = await readUpload(site, id);
    return orNotFound(upload.kind === 'payments' ? upload : null);
  }

  async function preview(
    reply: FastifyReply,
    bytes: Buffer,
    query: z.infer<typeof querystring>,
  ): Promise<Content> {
    const { language } = reply.request;
    const say = sayIn(language);
    const statementColumns = pointedIn(query);
    try {
      const { rows, columns } = await readStatement(bytes, statementColumns);
      const pointing = columnForm(say, rows, columns);
      if (!columns) return [notice(say(new ColumnsUnknown().messages), 'error'), pointing];

      const summary = summaryOf(
        await importStatement(site, bytes, { dryRun: true, skipInvalid: true, language, statementColumns }),
      );
      const apply =
        summary.errors.length > 0
          ? button(
              say({ ja: 'エラーの行を除いて取り込む', en: 'Apply all but the lines with errors' }),
              'danger',
              { name: 'skipInvalid', value: 'true' },
            )
          : button(say({ ja: '取り込む', en: 'Apply' }));
      return [
        notice(
          say({
            ja: '確認のみで、まだ何も変更していません。',
            en: 'This is a preview. Nothing has changed yet.',
          }),
        ),
        statementView(say, summary, summary.changesAnything && row(postForm('', apply))),
        fold(say({ ja: '列を指定する', en: 'Point out the columns' }), pointing),
      ];
    } catch (error) {
      if (!(error instanceof FileFault)) throw error;
      return notice(say(error.messages), 'error');
    }
  }

  server.get('/statements/:id', options, async ({ params, query, language }, reply) => {
    const say = sayIn(language);
    const { bytes, report, fileName } = await statementUpload(params.id);
    const onward = row(
      linkButton(
        officePath('unmatched'),
        say({ ja: '未照合の入金を見る', en: 'See the unmatched' }),
        'quiet',
      ),
    );
    const body = bytes
      ? await preview(reply, bytes, query)
      : [
          notice(say({ ja: '取り込みました。', en: 'The statement is imported.' }), 'success'),
          statementView(say, report as StatementSummary, onward),
        ];
    return sendOfficePage(reply, 'statements', body, fileName);
  });

  server.post('/statements/:id', options, async (request, reply) => {
    const { id, bytes, fileName } = await statementUpload(request.params.id);
    const { language, query, userId } = request;
    const importing = {
      skipInvalid: Boolean(typedValues(request).skipInvalid),
      language,
      statementColumns: pointedIn(query),
    };
    await actAsEditor(
      site,
      userId,
      async (inTransaction) => {
        if (!bytes || !(await claimUpload(inTransaction, id))) return null;
        const result = await importStatement(inTransaction, bytes, importing).catch((error: unknown) => {
          throw error instanceof FileFault ? new Refusal(400, 'invalid', error.messages) : error;
        });
        const [error] = result.report.isRefused ? result.report.errors : [];
        if (error) throw new Refusal(400, 'invalid', { ja: error.message, en: error.message });
        await keepReport(inTransaction, id, summaryOf(result));
        return result.report;
      },
      (report) =>
        report !== null && {
          action: 'import',
          section: 'statements',
          subject: fileName,
          detail: { ja: `入金${report.created}件`, en: `${report.created} payments` },
        },
    );
    return reply.redirect(officePath(`statements/${id}`), 303);
  });
};
