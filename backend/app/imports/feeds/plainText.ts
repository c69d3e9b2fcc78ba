import { Parser } from 'htmlparser2';

const UNSEEN = new Set(['script', 'style', 'rt', 'rp']);
const BREAKS = /^(br|p|div|li|h\d|tr|td|blockquote|figure)$/;

/** Elements that are often left open. */
const UNCLOSED = /^(br|hr|wbr|img|p|li|dd|dt|td|tr|div|span|strong|em)$/i;

/** Tags come in pairs or have attributes. `<Day1>` in a title does neither, and is text. */
function withBracketsAsText(html: string): string {
  const closed = new Set([...html.matchAll(/<\/([^\s<>]+)/g)].map(([, name]) => name?.toLowerCase()));
  return html.replace(/<(?=([a-z][^\s/<>]*)([^<>]*))/gi, (bracket, name: string, rest: string) =>
    closed.has(name.toLowerCase()) || UNCLOSED.test(name) || /=|\/$/.test(rest) ? bracket : '&lt;',
  );
}

/** The words that a browser would show for some HTML, on one line and at most `maxLength` long. */
export function plainText(html: string, maxLength: number): string {
  let text = '';
  let unseenDepth = 0;
  const atTag = (step: number) => (name: string) => {
    if (UNSEEN.has(name)) unseenDepth += step;
    else if (BREAKS.test(name)) text += ' ';
  };
  const ontext = (words: string) => (text += unseenDepth > 0 ? '' : words);
  // Only the start of a whole article is needed, and this bounds the work that odd markup can cause.
  new Parser({ onopentagname: atTag(1), onclosetag: atTag(-1), ontext }).end(
    withBracketsAsText(html.slice(0, 50_000)),
  );

  const line = text.replace(/[ \xa0\p{Cc}]+/gu, ' ').trim();
  return line.length > maxLength ? `${line.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…` : line;
}

export function firstImage(html: string): string | undefined {
  let source: string | undefined;
  const onopentag = (name: string, { src }: Record<string, string>) =>
    (source ??= name === 'img' ? src : undefined);
  new Parser({ onopentag }).end(html.slice(0, 50_000));
  return source;
}
