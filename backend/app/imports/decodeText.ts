import Encoding from 'encoding-japanese';

/** Reads UTF-8, Shift_JIS, EUC-JP or UTF-16, and drops the byte order mark. */
export const decodeText = (bytes: Uint8Array): string =>
  Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' }).replace(/^\uFEFF/, '');
