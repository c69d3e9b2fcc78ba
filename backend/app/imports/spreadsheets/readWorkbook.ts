import readXlsxFile from 'read-excel-file/node';
import { durationText } from '../../services/listings/cells/times';
import { FileFault } from '../faults';
import { clockCellWatcher } from './cellFormats';
import type { Grid } from './grid';
import { vetWorkbook } from './vetWorkbook';

/** A ZIP archive, or the container of .xls files and of workbooks with a password. */
export const isWorkbook = (bytes: Uint8Array): boolean =>
  ['504b0304', 'd0cf11e0'].includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'));

const unreadableWorkbook = () =>
  new FileFault({
    ja: 'xlsxとして読めません。パスワードを外し、Excelブック（.xlsx）かCSVで保存し直してください',
    en: 'This cannot be read as xlsx. Save it again as an Excel workbook (.xlsx) or as CSV, without a password',
  });

/** A time of day or a duration arrives as that long after the first day of Excel's calendar, of which there are two. */
const FIRST_DAYS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];
const FIRST_REAL_DATE = Date.UTC(1905, 0, 1);

function dateCellText(date: Date, showsTime: boolean): string {
  const ms = Math.round(date.getTime() / 1000) * 1000;
  const firstDay = ms < FIRST_REAL_DATE && FIRST_DAYS.find((day) => ms >= day);
  if (firstDay) return durationText((ms - firstDay) / 1000);
  const text = new Date(ms).toISOString().replace('.000Z', '').replace('T', ' ');
  return showsTime ? text : text.replace(' 00:00:00', '');
}

// Excel shows 15 digits, and keeps the noise of binary fractions beyond them.
const plainCellText = (value: unknown) =>
  String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? ''));

/** Every worksheet, with each cell as the text that somebody would have typed for it. */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  try {
    const clockCells = clockCellWatcher();
    const states: (string | undefined)[] = [];
    const workbook = vetWorkbook(bytes, (name, attributes, part) => {
      if (name === 'sheet') states.push(attributes.state);
      clockCells.onElement(name, attributes, part);
    });
    return (await readXlsxFile(workbook)).map(({ sheet: name, data }, index) => ({
      name,
      isHidden: /hidden/i.test(states[index] ?? ''),
      rows: data.map((values, row) =>
        values.map((value: unknown, column) =>
          value instanceof Date
            ? dateCellText(
                value,
                clockCells.showsTime({ sheet: index + 1, row: row + 1, column: column + 1 }),
              )
            : plainCellText(value),
        ),
      ),
    }));
  } catch (error) {
    throw error instanceof FileFault ? error : unreadableWorkbook();
  }
}
