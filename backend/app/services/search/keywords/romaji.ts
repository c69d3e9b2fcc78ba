import { toHiragana } from 'wanakana';
import { remembered } from '@domain/remembered';
import { keyOf } from './spelling';

const UNFINISHED_SYLLABLE = /[^aiueo]{1,3}$/;
const SYLLABLE_ENDINGS = ['a', 'i', 'u', 'e', 'o'];

const kanaOf = (romaji: string): string => toHiragana(romaji, { convertLongVowelMark: false });
const isAllKana = (text: string): boolean => !/[a-z]/.test(text);

/** Hepburn leaves open whether the n of "shinetsu" ends a syllable, and whether the h of "ohita" starts one. */
function interpretations(word: string): string[] {
  const plain = word
    .replace(/m(?=[bpm])/g, 'n')
    .replace(/oh(?![aiueoy])/g, 'o')
    .replace(/dzu/g, 'zu');
  const open = [...plain.matchAll(/(?<=[aiueo])n(?=[aiueoy])|(?<=o)h(?=[aiey])/g)].map(
    ({ 0: letter, index }) =>
      `${plain.slice(0, index)}${letter === 'n' ? "n'" : ''}${plain.slice(index + 1)}`,
  );
  return [plain, ...open];
}

/** Keyboards type small kana with l and x, but no name is romanised with them. */
const keysOfSpellings = (spellings: string[]): string[] => [
  ...new Set(
    spellings
      .filter((romaji) => /^[a-km-pr-uwyz']+$/.test(romaji))
      .map(kanaOf)
      .filter(isAllKana)
      .map(keyOf),
  ),
];

/** The kana keys that a word may stand for in Hepburn or Kunrei romaji; none where it is not romaji. */
export const romajiKeys = remembered((word) => keysOfSpellings(interpretations(word)));

/** The same for a word that may stop in the middle of a syllable: "sap" may go on to さぱ or to さっ. */
export const unfinishedRomajiKeys = remembered((word) => {
  if (!UNFINISHED_SYLLABLE.test(word)) return romajiKeys(word);
  const stem = word.slice(0, -1);
  const finished = [
    word,
    ...SYLLABLE_ENDINGS.map((vowel) => (word.endsWith('c') ? `${word}h${vowel}` : word + vowel)),
    ...(/[aiueo][kstpc]$/.test(word) ? [`${stem}tsu`] : []),
    ...(/[aiueo]m$/.test(word) ? [`${stem}n`] : []),
  ];
  return keysOfSpellings(finished.flatMap(interpretations));
});

/** What a word in Latin letters becomes with a letter dropped, two swapped or a vowel put in. */
export const mendedSpellings = (word: string): string[] =>
  [...word].flatMap((letter, at) => {
    const [head, rest] = [word.slice(0, at), word.slice(at + 1)];
    const withVowels = SYLLABLE_ENDINGS.map((vowel) => head + letter + vowel + rest);
    return [...(at > 0 ? [head + rest] : []), head + rest.charAt(0) + letter + rest.slice(1), ...withVowels];
  });
