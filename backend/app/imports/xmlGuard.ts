import { Parser } from 'htmlparser2';
import { decodeText } from './decodeText';
import { FileFault, tooLarge } from './faults';
import { MAX_XML_BYTES, MAX_XML_DEPTH } from './limits';

const tooDeep = () =>
  new FileFault({
    ja: `XMLの入れ子が深すぎます（上限は${MAX_XML_DEPTH}階層）`,
    en: `The XML is nested deeper than the limit of ${MAX_XML_DEPTH} levels`,
  });

const declaresEntities = () =>
  new FileFault({
    ja: 'エンティティを宣言しているXMLは読み込めません',
    en: 'XML that declares entities is not read',
  });

/** Names come without their namespace's prefix. */
interface XmlWatcher {
  onOpen?(name: string, attributes: Record<string, string>): void;
  onText?(text: string): void;
  onClose?(name: string, isImplied: boolean): void;
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Takes XML in pieces, and throws as soon as it meets what could exhaust a parser that builds a tree. */
export function xmlGuard({ onOpen, onText, onClose }: XmlWatcher = {}): Parser {
  let depth = 0;
  return new Parser(
    {
      onopentag(name, attributes) {
        if (++depth > MAX_XML_DEPTH) throw tooDeep();
        onOpen?.(localName(name), attributes);
      },
      ontext: onText,
      onclosetag(name, isImplied) {
        depth--;
        onClose?.(localName(name), isImplied);
      },
      onprocessinginstruction(_name, declaration) {
        if (/!entity/i.test(declaration)) throw declaresEntities();
      },
    },
    { xmlMode: true },
  );
}

export function xmlText(bytes: Uint8Array): string {
  if (bytes.length > MAX_XML_BYTES) throw tooLarge(MAX_XML_BYTES);
  return decodeText(bytes).trimStart();
}

/** Whether the first thing after any byte order mark and space is a `<`. */
export const looksLikeXml = (bytes: Uint8Array): boolean =>
  /^[\xef\xbb\xbf\xff\xfe\0\s]*</.test(Buffer.from(bytes.subarray(0, 200)).toString('latin1'));
