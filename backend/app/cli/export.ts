import { writeFile } from 'node:fs/promises';
import { Argument, Command } from 'commander';
import { exportSheet } from '../imports/exportSheet';
import { SHEET_NAMES, type SheetName } from '../services/listings/allSheets';
import { withSite } from './withSite';

export const exportCommand = new Command('export')
  .description('write everything of one kind to a sheet that imports back unchanged')
  .addArgument(new Argument('<kind>').choices(SHEET_NAMES))
  .argument('<file>', 'a workbook if it ends in .xlsx, else CSV')
  .action(async (kind: SheetName, file: string) => {
    const format = /\.xlsx$/i.test(file) ? 'xlsx' : 'csv';
    await writeFile(file, await withSite((site) => exportSheet(site, kind, format)));
    console.log(`Wrote ${file}`);
  });
