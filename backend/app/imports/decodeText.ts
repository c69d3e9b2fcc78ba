import Encoding from 'encoding-japanese';
import { FileFault } from './faults';

/** Any of these makes the library take a whole file for another encoding, so that all of it would be garbled. */
const MISLEADING_CONTROL = /[\x01-\x07\x1b]/;

function strayControl(text: string, index: number): FileFault {
  const code = `U+${text.charCodeAt(index).toString(16).toUpperCase().padStart(4, '0')}`;
  const line = text.slice(0, index).split('\n').length;
  return new FileFault({
    ja: `${line}行目に制御文字（${code}）があります。取り除くか、テキストのファイルかどうか確かめてください`,
    en: `Line ${line} holds a control character (${code}). Remove it, or check that this is a text file`,
  });
}

/** Reads UTF-8, Shift_JIS, EUC-JP or UTF-16, and drops the byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' }).replace(
    /^\uFEFF/,
    '',
  );
  const index = text.search(MISLEADING_CONTROL);
  if (index >= 0) throw strayControl(text, index);
  return text;
}
