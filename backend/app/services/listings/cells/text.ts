import { CellFault, NONE, unreadable, type CellType } from './cellType';

const upTo = (maxLength: number, text: string): string =>
  text.length <= maxLength
    ? text
    : unreadable(`${maxLength}文字以内にしてください`, `Use at most ${maxLength} characters`);

/** A break that was typed to fit a spreadsheet's cell becomes a space. */
export const line = (maxLength = 200): CellType<string> => ({
  control: 'text',
  parse: (text) => upTo(maxLength, text.replace(/[\n\t]+/g, ' ')),
  format: (text) => text,
});

/** Excel holds 32,767 characters in a cell. */
export const paragraphs: CellType<string> = {
  ...line(),
  control: 'textarea',
  parse: (text) => upTo(30_000, text),
};

export const identifier: CellType<string> = {
  ...line(),
  parse(text) {
    // A browser resolves . and .. away, so a listing with such an id could not be opened.
    if (/[\n\t]|^\.\.?$/.test(text)) unreadable('IDには使えません', 'This cannot be an id');
    if (/^\d(\.\d+)?E\+\d+$/.test(text)) {
      unreadable(
        'Excelで指数表記に変わっています。列を文字列にして入力し直してください',
        'Excel has shortened this id. Format the column as text and type it again',
      );
    }
    return upTo(100, text);
  },
};

export const isWebAddress = (text: string): boolean => /^https?:\/\/\S+$/i.test(text) && URL.canParse(text);

export const webAddress: CellType<string> = {
  ...line(),
  control: 'url',
  blankSpellings: NONE,
  parse(text) {
    const address = isWebAddress(text) ? text : text.normalize('NFKC');
    if (isWebAddress(address)) return upTo(2000, address);
    throw new CellFault(
      {
        ja: 'http:// または https:// で始まる、空白のないURLにしてください',
        en: 'Give an address that starts with http:// or https:// and has no spaces',
      },
      // A path, a site's name or a mistyped link hints at an address. Another scheme is a wrong one.
      !/^(?!https?:)[a-z][\w+-]*:/i.test(address),
    );
  },
};

export const mailAddress: CellType<string> = {
  ...line(),
  parse(text) {
    const address = text.normalize('NFKC').toLowerCase();
    return /^[^\s@]{1,64}@[^\s@]{1,255}$/.test(address)
      ? address
      : unreadable('メールアドレスとして読めません', 'This is not a mail address');
  },
};

const MAX_LIST_ITEMS = 500;

export function splitList<Item>(
  text: string,
  separator: RegExp,
  parseItem: (text: string) => Item,
  maxItems = MAX_LIST_ITEMS,
): Item[] {
  const items = text.split(separator).flatMap((item) => item.trim() || []);
  if (items.length === 0) unreadable('区切り文字しかありません', 'This holds nothing but separators');
  if (items.length > maxItems) {
    unreadable(`${maxItems}件までにしてください`, `List at most ${maxItems}`);
  }
  return items.map((item) => parseItem(item));
}

/** Short values side by side. */
export const listOf = <Item>(item: CellType<Item>, separator = /[;；、,，\n]/): CellType<Item[]> => ({
  control: 'text',
  hint: {
    ja: `複数あるときは ; で区切ります。${item.options?.map(({ label }) => label.ja).join('、') ?? ''}`,
    en: `Separate several with ; ${item.options?.map(({ label }) => label.en).join(', ') ?? ''}`.trim(),
  },
  blank: [],
  blankSpellings: NONE,
  parse: (text) => [...new Set(splitList(text, separator, item.parse))],
  format: (items) => items.map(item.format).join('; '),
});

/** Sentences or addresses, which may hold any punctuation. */
export const lines: CellType<string[]> = {
  control: 'textarea',
  hint: { ja: '1行に1つ書きます', en: 'One on each line' },
  blank: [],
  parse: (text) => splitList(paragraphs.parse(text), /\n/, line(2000).parse),
  format: (items) => items.join('\n'),
};
