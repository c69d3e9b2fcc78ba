import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { IMPORT_KINDS, importFile } from '../../imports/importFile';
import type { ImportOptions } from '../../services/listings/options';
import { countChanges, type ImportReport } from '../../services/listings/report';
import { logChange } from '../../services/office/changeLog';
import { claimUpload, keepReport, readUpload, type Upload } from '../../services/office/uploads';
import type { Site } from '../../services/site';
import { postForm } from '../kit/forms';
import type { Content } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { streamPage } from '../kit/page';
import { button, linkButton, notice, row } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { typedValues } from '../kit/submission';
import { frameOf, officePath, sectionName, sendOfficePage } from './frame';
import { progressReporter, reportView } from './importReport';

const WORDS = {
  preview: {
    ja: '確認のみで、まだ何も変更していません。',
    en: 'This is a preview. Nothing has changed yet.',
  },
  apply: { ja: '取り込む', en: 'Apply' },
  applySound: { ja: 'エラーのあるものを除いて取り込む', en: 'Apply all but those with errors' },
  back: { ja: '戻る', en: 'Back' },
  applied: { ja: '取り込みました。', en: 'The file is imported.' },
  refused: {
    ja: 'エラーがあるため、何も取り込みませんでした。',
    en: 'Nothing was imported, because of the errors.',
  },
  underWay: {
    ja: '取り込み中です。しばらくして再読み込みしてください。結果が出ないままの場合は、もう一度アップロードしてください。',
    en: 'It is being imported. Reload in a moment. If no result ever comes, upload the file again.',
  },
};

const kindOf = ({ kind }: Upload) => z.enum(IMPORT_KINDS).parse(kind);

function sectionOf(upload: Upload) {
  const kind = kindOf(upload);
  return kind === 'gpx' ? 'courses' : kind;
}

const titleOf = (say: Say, upload: Upload) => `${sectionName(say, sectionOf(upload))}: ${upload.fileName}`;
const backLink = (say: Say, upload: Upload) =>
  linkButton(officePath(sectionOf(upload)), say(WORDS.back), 'quiet');

function previewOf(say: Say, upload: Upload, report: ImportReport): Content {
  const apply =
    report.errors.length > 0
      ? button(say(WORDS.applySound), 'danger', { name: 'skipInvalid', value: 'true' })
      : button(say(WORDS.apply));
  const next = row(report.created + report.updated > 0 && postForm('', apply), backLink(say, upload));
  return [notice(say(WORDS.preview)), reportView(say, report, next)];
}

const resultOf = (say: Say, upload: Upload, report: ImportReport): Content => [
  report.isRefused ? notice(say(WORDS.refused), 'error') : notice(say(WORDS.applied), 'success'),
  reportView(say, report, row(backLink(say, upload))),
];

function showApplied(reply: FastifyReply, upload: Upload) {
  const say = sayIn(reply.request.language);
  const body = upload.report
    ? resultOf(say, upload, upload.report as ImportReport)
    : notice(say(WORDS.underWay));
  return sendOfficePage(reply, sectionOf(upload), body, titleOf(say, upload));
}

/** Progress is streamed, since the embedded database could answer no poll while the import's transaction is open. */
function importWithProgress(
  site: Site,
  reply: FastifyReply,
  upload: Upload & { bytes: Buffer },
  options: ImportOptions,
  conclude: (report: ImportReport) => Content | Promise<Content>,
) {
  const { language } = reply.request;
  const say = sayIn(language);
  return streamPage(reply, frameOf(say, sectionOf(upload), titleOf(say, upload)), async (append) => {
    const onProgress = progressReporter(say, append);
    onProgress({ stage: 'checking', done: 0, total: 1 });
    const file = { name: upload.fileName, bytes: upload.bytes };
    const courseId = upload.courseId ?? undefined;
    append(
      await conclude(
        await importFile(site, kindOf(upload), file, { ...options, courseId, language, onProgress }),
      ),
    );
  });
}

export const uploadPages: Routes = async (server, { site }) => {
  const options = { config: forEditors, schema: { params: idParams } };

  server.get('/uploads/:id', options, async ({ params, language }, reply) => {
    const upload = await readUpload(site, params.id);
    const { bytes } = upload;
    if (!bytes) return showApplied(reply, upload);
    return importWithProgress(
      site,
      reply,
      { ...upload, bytes },
      { dryRun: true, skipInvalid: true },
      (report) => previewOf(sayIn(language), upload, report),
    );
  });

  server.post('/uploads/:id', options, async (request, reply) => {
    const upload = await readUpload(site, request.params.id);
    const { id, bytes, fileName } = upload;
    if (!bytes || !(await claimUpload(site, id))) return reply.redirect(officePath(`uploads/${id}`), 303);

    const applying: ImportOptions = {
      skipInvalid: Boolean(typedValues(request).skipInvalid),
      beforeCommit(inTransaction, changes) {
        const { created, updated } = countChanges(changes);
        const detail = { ja: `新規${created}件、変更${updated}件`, en: `${created} new, ${updated} changed` };
        const change = { action: 'import', section: sectionOf(upload), subject: fileName, detail } as const;
        return logChange(inTransaction, request.userId, change);
      },
    };
    return importWithProgress(site, reply, { ...upload, bytes }, applying, async (report) => {
      await keepReport(site, id, report);
      return resultOf(sayIn(request.language), upload, report);
    });
  });
};
