import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { LANGUAGES, type Language } from '@domain/vocabulary';
import { OperatorError } from '../core/settings';
import { tooLarge } from '../imports/faults';
import { IMPORT_KINDS, importFile, type ImportKind } from '../imports/importFile';
import { MAX_FILE_BYTES } from '../imports/limits';
import { readColumnLetters } from '../imports/statements/columns';
import type { PointedColumns, Progress } from '../services/listings/options';
import type { ImportError, ImportReport } from '../services/listings/report';
import { withSite } from './withSite';

interface Flags {
  dryRun?: boolean;
  skipInvalid?: boolean;
  confirm?: boolean;
  json?: boolean;
  course?: string;
  race?: string;
  columns?: PointedColumns;
  round?: string;
  lang: Language;
}

const PROGRESS_EVERY = 5000;

function showProgress({ stage, done, total }: Progress) {
  if (done % PROGRESS_EVERY === 0) console.error(`${stage} ${done} of ${total}`);
}

function describeError({ row, column, message }: ImportError): string {
  const place = [row && `row ${row}`, column].filter(Boolean).join(', ');
  return place ? `${place}: ${message}` : message;
}

function printChanges({ losses, changes }: ImportReport, { dryRun }: Flags) {
  for (const { name, message, entrants } of losses)
    console.log(`${name}: ${message} (entrants: ${entrants})`);
  if (!dryRun) return;
  for (const { name, values } of changes) {
    for (const { part, column, before, after } of values) {
      console.log(
        `${[name, part, column].filter(Boolean).join(', ')}: ${JSON.stringify(before)} → ${JSON.stringify(after)}`,
      );
    }
  }
}

function printReport(report: ImportReport, flags: Flags) {
  const { created, updated, unchanged, unmatched, errors, unusedColumns } = report;
  for (const error of errors) console.error(describeError(error));
  for (const warning of report.warnings) console.error(`Warning: ${describeError(warning)}`);
  if (unusedColumns.length > 0) console.log(`Unused columns: ${unusedColumns.join(', ')}`);
  if (report.isRefused) return console.log('Nothing was imported.');
  printChanges(report, flags);
  const counts = `${created} created, ${updated} updated, ${unchanged} unchanged${unmatched ? `, ${unmatched} unmatched` : ''}`;
  const skipped = errors.length > 0 ? `; what had errors was skipped` : '';
  if (flags.dryRun && report.needsConfirmation && !flags.confirm)
    console.log('Importing this takes --confirm.');
  console.log(flags.dryRun ? `Dry run, nothing written: ${counts}${skipped}.` : `${counts}${skipped}.`);
}

function pointedColumns(letters: string): PointedColumns {
  const columns = readColumnLetters(letters);
  if (!columns) throw new InvalidArgumentError('Give three or more column letters, parted by commas.');
  return columns;
}

export const importCommand = new Command('import')
  .description(
    'import a sheet (CSV, TSV or xlsx), a bank statement, a GPX file or a feed of articles: all of it, or none',
  )
  .addArgument(new Argument('<kind>').choices(IMPORT_KINDS))
  .argument('<file>')
  .option('--dry-run', 'check the file and report, but write nothing')
  .option('--skip-invalid', 'import the sound listings of a file that has errors')
  .option('--confirm', 'allow removing distances, divisions or options, and changing a length under entries')
  .option('--course <id>', 'the course that a GPX file belongs to')
  .option('--race <id>', "the race that a timing company's results or bibs belong to")
  .option('--round <id>', 'the lottery that a list of winners belongs to')
  .option(
    '--columns <letters>',
    "a bank statement's date, amount received and payer's text, as in A,E,B,C",
    pointedColumns,
  )
  .option('--json', 'print the report as JSON')
  .addOption(new Option('--lang <language>', 'of the error messages').choices(LANGUAGES).default('en'))
  .action(async (kind: ImportKind, file: string, flags: Flags) => {
    if ((await stat(file)).size > MAX_FILE_BYTES)
      throw new OperatorError(tooLarge(MAX_FILE_BYTES).messages[flags.lang]);
    const bytes = await readFile(file);
    const report = await withSite((site) =>
      importFile(
        site,
        kind,
        { name: path.basename(file), bytes },
        {
          dryRun: flags.dryRun,
          skipInvalid: flags.skipInvalid,
          isConfirmed: flags.confirm,
          courseId: flags.course,
          raceId: flags.race,
          statementColumns: flags.columns,
          roundId: flags.round,
          language: flags.lang,
          onProgress: showProgress,
        },
      ),
    );
    if (flags.json) console.log(JSON.stringify(report, null, 2));
    else printReport(report, flags);
    if (report.isRefused) process.exitCode = 1;
  });
