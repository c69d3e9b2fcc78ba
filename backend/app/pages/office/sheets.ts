import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { idSchema } from '@domain/schemas/common';
import type { Bilingual } from '@domain/vocabulary';
import { invalidInput, Refusal } from '../../core/refusal';
import type { Routes } from '../../http/routes';
import { TICKED } from '../../services/listings/cells/choices';
import { exportSheet, templateSheet } from '../../imports/exportSheet';
import { tooLarge } from '../../imports/faults';
import type { ImportKind } from '../../imports/importFile';
import { LISTING_SHEET_NAMES, SHEET_NAMES, sheetOf, type SheetName } from '../../services/listings/allSheets';
import { inMegabytes, MAX_FILE_BYTES } from '../../imports/limits';
import { RACE_FILE_KINDS, type RaceFileKind } from '../../imports/raceFiles';
import { keepUpload } from '../../services/office/uploads';
import { field, uploadForm } from '../kit/forms';
import { html } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { button, row, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { formatQuery, help, officePath, sendOfficePage, sendSheet, sheetLinks } from './frame';
import { nameOf, storedRows } from './storedListing';

export const IMPORT_AND_EXPORT = { ja: '取り込み・書き出し', en: 'Import and export' };

/** What a GPX file for a race is kept as, since a course's is kept as `gpx`. */
export const RACE_GPX = 'race-gpx';

const WORDS = {
  file: { ja: 'ファイル', en: 'File' },
  preview: { ja: '内容を確認', en: 'Preview' },
  template: { ja: 'ひな形', en: 'Template' },
  export: { ja: '書き出し', en: 'Export' },
  columns: { ja: '使える列', en: 'Columns' },
  required: { ja: '必須', en: 'Required' },
  sheets: {
    ja: `Excel（xlsx）、CSV、TSV。${inMegabytes(MAX_FILE_BYTES)}まで。確認画面で取り込むまで、何も変更されません。`,
    en: `Excel (xlsx), CSV or TSV, up to ${inMegabytes(MAX_FILE_BYTES)}. Nothing changes until you apply the preview.`,
  },
  feeds: { ja: 'RSS・Atomのフィードも使えます。', en: 'An RSS or Atom feed works too.' },
  byBib: {
    ja: 'ここでは、会員メールで指定した結果を取り込みます。計測会社のファイルは、大会のページの「結果」から取り込みます。',
    en: "This takes results that name a member's address. A timing company's file goes in under Results on its race's page.",
  },
  gpx: { ja: 'このコースのGPXファイル。', en: "This course's GPX file." },
};

const HELP = [
  {
    ja: 'ファイルにない列は変わらず、空欄のセルは値を消します。まず書き出して、それを直すと安全です。',
    en: 'A column that the file leaves out stays as it is, and a blank cell clears its value. It is safest to export first, and edit that.',
  },
  {
    ja: '確認画面には、削除されるものが最初に、続いて変更前後の値が出ます。削除には確認のチェックが必要です。',
    en: 'The preview shows first what would be removed, then old and new values. Removing needs a tick.',
  },
];

const COLUMN_HEADINGS = [
  { ja: '列名', en: 'Header' },
  { ja: '英語の列名', en: 'English header' },
  WORDS.required,
  { ja: '書き方', en: 'What to write' },
];

export const fileForm = (say: Say, action: string, hint: string) =>
  uploadForm(
    action,
    field({ name: 'file', label: say(WORDS.file), hint, input: { type: 'file', required: true } }),
    row(button(say(WORDS.preview))),
  );

/** For a file that belongs to one race or one lottery. */
export const uploadFor = (say: Say, kind: RaceFileKind, subject: string, hint: Bilingual) =>
  fileForm(say, officePath(`races/upload/${kind}`, { subject }), `${say(hint)} ${say(WORDS.sheets)}`);

function columnGuide(say: Say, kind: SheetName) {
  const rows = sheetOf(kind).columns.map(({ ja, en, required, cell, hint = cell.hint }) => {
    const choices = cell.options?.slice(0, 6).map(({ label }) => say(label)) ?? [];
    const more = choices.length < (cell.options?.length ?? 0) ? ' …' : '';
    const advice = hint ? say(hint) : choices.join(' / ') + more || (cell.control === 'checkbox' && TICKED);
    return [ja, en, required && say(WORDS.required), html`<span class="muted">${advice}</span>`];
  });
  return [html`<h2>${say(WORDS.columns)}</h2>`, table(say(WORDS.columns), COLUMN_HEADINGS.map(say), rows)];
}

const noFile = () => invalidInput('file', { ja: 'ファイルを選んでください', en: 'Choose a file' });

export async function postedFile(request: FastifyRequest) {
  // The parser's errors for a broken body carry no status.
  const part = await request.file().catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw new Refusal(413, 'too_large', tooLarge(MAX_FILE_BYTES).messages);
  if (!part?.filename || !bytes) throw noFile();
  return {
    bytes,
    fileName: part.filename
      .slice(-200)
      .toWellFormed()
      .replace(/\p{Cc}/gu, ''),
  };
}

export const acceptFiles = (server: FastifyInstance) =>
  server.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } });

export const sheetPages: Routes = async (server, { site }) => {
  await acceptFiles(server);

  async function receive(reply: FastifyReply, kind: ImportKind | typeof RACE_GPX, subjectId: string | null) {
    const file = await postedFile(reply.request);
    const id = await keepUpload(site, { ...file, kind, subjectId, editorId: reply.request.userId });
    return reply.redirect(officePath(`uploads/${id}`), 303);
  }

  for (const kind of SHEET_NAMES) {
    // A kind without forms has this as its only page.
    const path = LISTING_SHEET_NAMES.some((listed) => listed === kind) ? `${kind}/sheets` : kind;
    server.get(`/${path}`, { config: forEditors }, ({ language }, reply) => {
      const say = sayIn(language);
      const hint = [WORDS.sheets, ...(kind === 'articles' ? [WORDS.feeds] : [])].map(say).join(' ');
      const body = [
        fileForm(say, officePath(path), hint),
        row(
          sheetLinks(say(WORDS.template), `${kind}/template`),
          sheetLinks(say(WORDS.export), `${kind}/export`),
        ),
        columnGuide(say, kind),
        help(say, ...(kind === 'results' ? [WORDS.byBib] : []), ...HELP),
      ];
      return sendOfficePage(reply, kind, body, `${say(sheetOf(kind).title)}: ${say(IMPORT_AND_EXPORT)}`);
    });
    server.post(`/${path}`, { config: forEditors }, (_request, reply) => receive(reply, kind, null));

    const download = { config: forEditors, schema: { querystring: formatQuery } };
    server.get(`/${kind}/template`, download, async ({ query: { format } }, reply) =>
      sendSheet(reply, `${kind}-template`, format, await templateSheet(kind, format)),
    );
    server.get(`/${kind}/export`, download, async ({ query: { format } }, reply) =>
      sendSheet(reply, kind, format, await exportSheet(site, kind, format)),
    );
  }

  const forRace = {
    params: z.object({ file: z.enum([...RACE_FILE_KINDS, RACE_GPX]) }),
    querystring: z.object({ subject: idSchema }),
  };
  server.post('/races/upload/:file', { config: forEditors, schema: forRace }, ({ params, query }, reply) =>
    receive(reply, params.file, query.subject),
  );

  const forCourse = { config: forEditors, schema: { querystring: z.object({ course: idSchema }) } };
  server.get('/gpx', forCourse, async ({ query: { course }, language }, reply) => {
    const say = sayIn(language);
    const title = `GPX: ${nameOf('courses', await storedRows(site, 'courses', course))}`;
    return sendOfficePage(
      reply,
      'courses',
      fileForm(say, officePath('gpx', { course }), say(WORDS.gpx)),
      title,
    );
  });
  server.post('/gpx', forCourse, ({ query }, reply) => receive(reply, 'gpx', query.course));
};
