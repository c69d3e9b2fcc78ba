import { hash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { idParams } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { IMPORT_KINDS, importFile } from '../../imports/importFile';
import type { ImportOptions } from '../../services/listings/options';
import {
  countChanges,
  mustBeConfirmed,
  refusedReport,
  type ImportReport,
} from '../../services/listings/report';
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
import { lossList, lossTick } from './losses';
import { RACE_GPX } from './sheets';
import { storedRows } from './storedListing';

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

const PREVIEW = { dryRun: true, skipInvalid: true };

const kindOf = ({ kind }: Upload) =>
  kind === RACE_GPX ? 'gpx' : z.enum(IMPORT_KINDS).exclude(['payments']).parse(kind);

/** Where the upload was made: its section, its page and what its file belongs to. */
async function originOf(site: Site, upload: Upload) {
  const [kind, id] = [kindOf(upload), upload.subjectId ?? undefined];
  if (upload.kind === RACE_GPX)
    return { section: 'races', path: officePath('races/distances', { id }), target: { raceId: id } } as const;
  if (kind === 'gpx')
    return {
      section: 'courses',
      path: officePath('courses/edit', { id }),
      target: { courseId: id },
    } as const;
  if (kind === 'winners') {
    const raceId = (await storedRows(site, 'rounds', id ?? ''))[0]?.raceId;
    return {
      section: 'races',
      path: officePath('races/draw', { id: raceId, round: id }),
      target: { raceId, roundId: id },
    } as const;
  }
  if (kind === 'bibs' || id)
    return { section: 'races', path: officePath(`races/${kind}`, { id }), target: { raceId: id } } as const;
  return { section: kind, path: officePath(kind), target: {} };
}

type Opened = Upload & Awaited<ReturnType<typeof originOf>>;

async function openUpload(site: Site, id: string): Promise<Opened> {
  const upload = await readUpload(site, id);
  return { ...upload, ...(await originOf(site, upload)) };
}

const titleOf = (say: Say, upload: Opened) => `${sectionName(say, upload.section)}: ${upload.fileName}`;
const backLink = (say: Say, upload: Opened) => linkButton(upload.path, say(WORDS.back), 'quiet');

/** A tick confirms the losses that were shown, and none that another editor's change has added since. */
const confirmationOf = ({ losses }: ImportReport) =>
  hash(
    'sha256',
    JSON.stringify(
      losses
        .filter(mustBeConfirmed)
        .map(({ id, message }) => `${id} ${message}`)
        .sort(),
    ),
  );

function previewOf(say: Say, upload: Opened, report: ImportReport): Content {
  const apply =
    report.errors.length > 0
      ? button(say(WORDS.applySound), 'danger', { name: 'skipInvalid', value: 'true' })
      : button(say(WORDS.apply), report.needsConfirmation ? 'danger' : 'primary');
  const next = row(report.created + report.updated > 0 && apply, backLink(say, upload));
  const tick = report.needsConfirmation && lossTick(say, confirmationOf(report));
  return [
    notice(say(WORDS.preview)),
    postForm('', lossList(say, report.losses, tick), reportView(say, report, next)),
  ];
}

const resultOf = (say: Say, upload: Opened, report: ImportReport): Content => [
  report.isRefused ? notice(say(WORDS.refused), 'error') : notice(say(WORDS.applied), 'success'),
  reportView(say, report, row(backLink(say, upload))),
];

function showApplied(reply: FastifyReply, upload: Opened) {
  const say = sayIn(reply.request.language);
  const body = upload.report
    ? resultOf(say, upload, { ...refusedReport([]), ...upload.report })
    : notice(say(WORDS.underWay));
  return sendOfficePage(reply, upload.section, body, titleOf(say, upload));
}

/** Progress is streamed, since the embedded database could answer no poll while the import's transaction is open. */
function importWithProgress(
  site: Site,
  reply: FastifyReply,
  upload: Opened & { bytes: Buffer },
  options: ImportOptions,
  conclude: (report: ImportReport) => Content | Promise<Content>,
) {
  const { language } = reply.request;
  const say = sayIn(language);
  return streamPage(reply, frameOf(say, upload.section, titleOf(say, upload)), async (append) => {
    const onProgress = progressReporter(say, append);
    onProgress({ stage: 'checking', done: 0, total: 1 });
    const file = { name: upload.fileName, bytes: upload.bytes };
    append(
      await conclude(
        await importFile(site, kindOf(upload), file, { ...options, ...upload.target, language, onProgress }),
      ),
    );
  });
}

export const uploadPages: Routes = async (server, { site }) => {
  const options = { config: forEditors, schema: { params: idParams } };

  server.get('/uploads/:id', options, async ({ params, language }, reply) => {
    const upload = await openUpload(site, params.id);
    const { bytes } = upload;
    if (!bytes) return showApplied(reply, upload);
    return importWithProgress(site, reply, { ...upload, bytes }, PREVIEW, (report) =>
      previewOf(sayIn(language), upload, report),
    );
  });

  server.post('/uploads/:id', options, async (request, reply) => {
    const upload = await openUpload(site, request.params.id);
    const { id, bytes, fileName } = upload;
    const { skipInvalid, confirmed } = typedValues(request);
    const showAgain = () => reply.redirect(officePath(`uploads/${id}`), 303);
    if (!bytes) return showAgain();
    if (confirmed) {
      const trial = { ...upload.target, ...PREVIEW, language: request.language };
      const report = await importFile(site, kindOf(upload), { name: fileName, bytes }, trial);
      if (confirmed !== confirmationOf(report)) return showAgain();
    }
    if (!(await claimUpload(site, id))) return showAgain();

    const applying: ImportOptions = {
      skipInvalid: Boolean(skipInvalid),
      isConfirmed: Boolean(confirmed),
      beforeCommit(inTransaction, changes) {
        const { created, updated } = countChanges(changes);
        const detail = { ja: `新規${created}件、変更${updated}件`, en: `${created} new, ${updated} changed` };
        const change = { action: 'import', section: upload.section, subject: fileName, detail } as const;
        return logChange(inTransaction, request.userId, change);
      },
    };
    return importWithProgress(site, reply, { ...upload, bytes }, applying, async (report) => {
      await keepReport(site, id, report);
      return resultOf(sayIn(request.language), upload, report);
    });
  });
};
