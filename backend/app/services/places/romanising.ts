import { toRomaji } from 'wanakana';

/** Kanji whose reading begins with a vowel that is not the long end of the one before: 松浦 is Matsuura. */
const VOWEL_STARTS = Object.entries({
  浦: 'うら',
  内: 'うち',
  上: 'うえ',
  海: 'うみ',
  臼: 'うす',
  牛: 'うし',
  宇: 'うじ',
  岡: 'おか',
  丘: 'おか',
  尾: 'お$',
  大: 'おお',
  沖: 'おき',
});

/** Hepburn as on station signs, without macrons. */
export function romanised({ name, kana }: { name: string; kana: string }): string {
  const parted = VOWEL_STARTS.filter(([kanji]) => name.includes(kanji, 1)).reduce(
    (reading, [, start]) => reading.replace(new RegExp(`(?<=.)(?=${start})`), '|'),
    kana.replace(/^じぇいあーる|ー/g, ''),
  );
  const romaji = parted
    .split('|')
    .map((part) =>
      toRomaji(part).replace(/o[ou]/g, 'o').replace(/uu/g, 'u').replace(/'/g, '').replace(/\//g, ' '),
    )
    .join('');
  return (name.startsWith('JR') ? 'JR ' : '') + romaji.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
