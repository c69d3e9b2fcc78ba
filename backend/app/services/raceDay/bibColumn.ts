import { CellFault, type CellType } from '../listings/cells/cellType';
import { line } from '../listings/cells/text';
import { column } from '../listings/column';

const NOT_A_BIB = {
  ja: 'ゼッケンは、数字を含む12文字までの英数字で書いてください',
  en: 'A bib is a number, perhaps with letters, of up to 12 characters',
};

/** As it is printed, zeros and hyphens included. An export's apostrophe and a spreadsheet's .0 are not part of it. */
const bibCell: CellType<string> = {
  control: 'text',
  parse(text) {
    const bib = text
      .normalize('NFKC')
      .toUpperCase()
      .replace(/^('|NO\.|#)|\s|\.0+$|(?<=\d),(?=\d{3})/g, '')
      .replace(/[‐-―−ー]/g, '-');
    if (/^(?=.*\d)[A-Z\d][A-Z\d-]{0,11}$/.test(bib)) return bib;
    throw new CellFault(NOT_A_BIB);
  },
  format: (bib) => bib,
};

export const bibColumn = column('ゼッケン', 'Bib', bibCell, {
  required: true,
  aliases: [
    ...[
      'ナンバー',
      'ゼッケン番号',
      'ゼッケンNo',
      'ゼッケンNo.',
      'ゼッケンナンバー',
      'ナンバーカード',
      'ビブス',
      'ビブ',
    ],
    ...[
      'アスリートビブス',
      'レースナンバー',
      'bib number',
      'bib no',
      'bib no.',
      'bib#',
      'race number',
      'race no',
    ],
    ...['number', 'no.', 'no'],
  ],
});

export const blockColumn = column('スタートブロック', 'Start block', line(20), {
  aliases: ['ブロック', 'block', 'corral', 'wave'],
});

export const NAME_ALIASES = ['名前', 'お名前', '選手名', '参加者名', 'runner', 'full name', 'athlete'];
