import Encoding from 'encoding-japanese';
import { listingCells } from '@backend/services/listings/editing';
import { importFile } from '@backend/imports/importFile';

export const sheet = (...lines: string[]) => `${lines.join('\n')}\n`;

export const encoded = (text: string, to: 'SJIS' | 'EUCJP') =>
  Uint8Array.from(Encoding.convert(Encoding.stringToCode(text), { from: 'UNICODE', to }));

/** Where each error is, as in `3 参加料`. */
export const places = ({ errors }) => errors.map(({ row, column }) => `${row} ${column}`);

export function importing(context) {
  return {
    load: (kind, content: string | Uint8Array, options = {}) =>
      importFile(context.site, kind, { name: 'upload', bytes: Buffer.from(content) }, options),
    cells: (kind, id: string) => listingCells(context.site, kind, id),
    get: async (path: string, as?) => (await context.api(`GET ${path}`, { as })).body,
  };
}
