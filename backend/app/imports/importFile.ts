import type { Site } from '../services/site';
import { applyPlan } from '../services/listings/applyPlan';
import { parseRows } from './parseRows';
import { FileFault, tooLarge } from './faults';
import { importFeed } from './feeds/importFeed';
import { importGpx } from './gpx/importGpx';
import { SHEET_NAMES, sheetOf } from '../services/listings/allSheets';
import type { UploadedSheet } from '../services/listings/sheet';
import { MAX_FILE_BYTES } from './limits';
import type { ImportOptions } from '../services/listings/options';
import { headersOf, refusedReport, reportOf, type ImportReport } from '../services/listings/report';
import { sheetOfRace } from './raceFiles';
import { readSheet } from './spreadsheets/readSheet';
import { importStatement } from './statements/importStatement';
import { looksLikeXml } from './xmlGuard';

export const IMPORT_KINDS = [...SHEET_NAMES, 'gpx', 'bibs', 'winners', 'payments'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export interface ImportedFile {
  name: string;
  bytes: Uint8Array;
}

const ARCHIVE = /\.(zip|gz|7z|lzh)$/i;

const stillPacked = () =>
  new FileFault({
    ja: '圧縮ファイルです。展開してから取り込んでください',
    en: 'This is an archive. Unpack it first',
  });

async function importSheet(site: Site, kind: UploadedSheet, bytes: Uint8Array, options: ImportOptions) {
  const { rows, columns, headers, unusedColumns, warnings, worksheets } = await readSheet(bytes, kind);
  const parsed = await parseRows({ columns }, rows, options);
  const outcome = await applyPlan(site, (context) => kind.plan(parsed, context), options);
  outcome.warnings = [...warnings, ...outcome.warnings].sort((a, b) => a.row - b.row);
  return { ...reportOf(outcome, headersOf(kind, options, headers), options, worksheets), unusedColumns };
}

/** Imports all of a file or none of it. Whatever is wrong with the file is in the report, never thrown. */
export async function importFile(
  site: Site,
  kind: ImportKind,
  { name, bytes }: ImportedFile,
  options: ImportOptions = {},
): Promise<ImportReport> {
  try {
    if (bytes.length > MAX_FILE_BYTES) throw tooLarge(MAX_FILE_BYTES);
    if (ARCHIVE.test(name)) throw stillPacked();
    if (kind === 'gpx') return await importGpx(site, bytes, options);
    if (kind === 'payments') return (await importStatement(site, bytes, options)).report;
    if (kind === 'articles' && looksLikeXml(bytes)) return await importFeed(site, bytes, options);
    const isOfOneRace =
      kind === 'bibs' || kind === 'winners' || (kind === 'results' && options.raceId !== undefined);
    return await importSheet(
      site,
      isOfOneRace ? await sheetOfRace(site, kind, options) : sheetOf(kind),
      bytes,
      options,
    );
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    return refusedReport([
      { row: error.row, column: null, message: error.messages[options.language ?? 'en'] },
    ]);
  }
}
