import { Parser } from 'htmlparser2';

const UNSEEN = new Set(['script', 'style', 'rt', 'rp']);
const BREAKS = /^(br|p|div|li|h\d|tr|td|blockquote|figure)$/;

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
  new Parser({ onopentagname: atTag(1), onclosetag: atTag(-1), ontext }).end(html.slice(0, 50_000));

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
