import { groupedDigits } from '@domain/figures';
import type { ImportOptions } from '../services/listings/options';
import { parseRow } from '../services/listings/parseRow';
import type { ParsedRow, Sheet, SheetRow } from '../services/listings/sheet';
import { inSlices } from '../services/slices';
import { FileFault } from './faults';
import { MAX_ERRORS } from './limits';

const tooManyErrors = () =>
  new FileFault({
    ja: `エラーが${groupedDigits(MAX_ERRORS)}件を超えました。先頭の数行だけで試してください`,
    en: `The file has more than ${groupedDigits(MAX_ERRORS)} errors. Try its first rows alone`,
  });

export async function parseRows(
  { columns }: Pick<Sheet, 'columns'>,
  rows: SheetRow[],
  { onProgress }: ImportOptions = {},
) {
  const parsed: ParsedRow[] = [];
  let faultCount = 0;
  await inSlices(
    rows,
    (slice) => {
      for (const row of slice.flatMap((row) => parseRow(row, columns) ?? [])) {
        parsed.push(row);
        faultCount += row.faults.length;
      }
      if (faultCount > MAX_ERRORS) throw tooManyErrors();
    },
    (done, total) => onProgress?.({ stage: 'checking', done, total }),
  );
  return parsed;
}
