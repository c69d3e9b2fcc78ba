import { inWorker } from '../worker/inWorker';
import type { Grid } from './grid';

/**
 * The cells of a CSV, TSV or xlsx file as text, with a grid for each worksheet. A row's index gives its number in a
 * spreadsheet. `headerNames` are those that the file may have, by which a text file's delimiter is told.
 */
export async function readGrids(bytes: Uint8Array, headerNames: readonly string[] = []): Promise<Grid[]> {
  const grids: Grid[] = [];
  for (const piece of await inWorker('grids', [bytes, headerNames])) {
    if (Array.isArray(piece)) grids.at(-1)?.rows.push(...piece);
    else grids.push({ ...piece, rows: [] });
  }
  return grids;
}
