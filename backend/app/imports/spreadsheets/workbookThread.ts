// The xlsx libraries work in one go, for seconds on a large workbook, so they run on a thread of their own. Rows
// cross over as packed slices, since copying them all at once would hold up the server too.
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { deserialize } from 'node:v8';
import { Worker } from 'node:worker_threads';
import { inSlices } from '../../services/slices';

// The scripts are text because the backend ships as one bundle, with no second file for a thread to load.
const PRELUDE = `
  const { deserialize, serialize } = require('node:v8');
  const { parentPort, workerData: { library, input } } = require('node:worker_threads');
  const answer = (output) => parentPort.postMessage(output);`;

const READ = `
  const packed = (rows) => Array.from(
    { length: Math.ceil(rows.length / 500) },
    (_, slice) => serialize(rows.slice(slice * 500, (slice + 1) * 500)),
  );
  require(library)(Buffer.from(input)).then((sheets) => answer(sheets.map(({ data }) => packed(data))));`;

/** Rejects with whatever the script throws. */
async function onThread<Output>(libraryName: string, script: string, input: unknown): Promise<Output> {
  const library = createRequire(import.meta.url).resolve(libraryName);
  const worker = new Worker(PRELUDE + script, { eval: true, execArgv: [], workerData: { library, input } });
  const [output] = await once(worker, 'message');
  return output;
}

/** Each counts from 1. */
export type CellPlace = Record<'sheet' | 'row' | 'column', number>;

/** Every worksheet, with each cell's value turned into text. */
export async function unpackWorkbook(
  workbook: Buffer,
  textOf: (value: unknown, place: CellPlace) => string,
): Promise<string[][][]> {
  const grids: string[][][] = [];
  for (const slices of await onThread<Uint8Array[][]>('read-excel-file/node', READ, workbook)) {
    const grid: string[][] = [];
    for (const slice of slices) {
      await inSlices<unknown[]>(deserialize(slice), (rows) => {
        for (const values of rows) {
          const [sheet, row] = [grids.length + 1, grid.length + 1];
          grid.push(values.map((value, index) => textOf(value, { sheet, row, column: index + 1 })));
        }
      });
    }
    grids.push(grid);
  }
  return grids;
}
