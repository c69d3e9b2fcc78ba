// Texts and keywords pass through the same two steps: they are cut into runs of one script, and each run is folded
// into a key that its other spellings share. Stored text is never changed.
import { remembered } from '@domain/remembered';

export interface Run {
  /** An edition is 第N回, 14th or a year; its text is the number alone, marked with #. */
  script: 'edition' | 'digits' | 'latin' | 'japanese';
  text: string;
}

const pairsOf = (pairs: string): [string, string][] =>
  pairs.split(' ').map(([from = '', to = '']) => [from, to]);

/** Old and variant forms that NFKC leaves alone, each followed by its common form. */
const VARIANT_KANJI = new Map(
  pairsOf(
    '龍竜 瀧滝 髙高 﨑崎 嵜崎 碕崎 澤沢 濱浜 濵浜 邊辺 邉辺 嶋島 嶌島 櫻桜 國国 廣広 惠恵 德徳 藏蔵 條条 嶽岳 峯峰 舘館 冨富 ' +
      '齋斎 齊斉 眞真 檜桧 曾曽 藪薮 籠篭 驛駅 萬万 會会 學学 縣県 鐵鉄 寶宝 豐豊 榮栄 壽寿 彌弥 龜亀 關関 靜静 黑黒 橫横 ' +
      '綠緑 瀨瀬 淵渕 桒桑 栁柳 槇槙 﨔欅 鷗鴎 鶯鴬 蘆芦 𠮷吉 塲場 壹壱 圓円 溫温 淺浅 藝芸 鹽塩 諫諌 竈竃 禰祢 總総 驒騨',
  ),
);

const KANA_FOLDS = new Map(
  pairsOf('ぁあ ぃい ぅう ぇえ ぉお っつ ゃや ゅゆ ょよ ゎわ ゕか ゖけ ゐい ゑえ をお ぢじ づず ゔぶ'),
);

const anyKeyOf = (table: Map<string, string>) => new RegExp(`[${[...table.keys()].join('')}]`, 'gu');
const [ANY_VARIANT, ANY_FOLDED_KANA] = [anyKeyOf(VARIANT_KANJI), anyKeyOf(KANA_FOLDS)];

/** For each row of kana, the vowels that only lengthen it. */
const LONG_VOWEL = new RegExp(
  [
    '(?<=[あかがさざただなはばぱまやらわ])あ+',
    '(?<=[いきぎしじちにひびぴみり])い+',
    '(?<=[うくぐすずつぬふぶぷむゆる])う+',
    '(?<=[えけげせぜてでねへべぺめれ])[えい]+',
    '(?<=[おこごそぞとどのほぼぽもよろ])[おう]+',
    '(?<=ん)ん+',
  ].join('|'),
  'g',
);

const HAN = '\\p{Script=Han}〆';
const KANJI = new RegExp(`[${HAN}]`, 'u');
const KANJI_DIGITS = '〇一二三四五六七八九';
const NUMERAL = `[${KANJI_DIGITS}十百]`;
const NUMERALS = new RegExp(`${NUMERAL}+`, 'g');
/** The kana that joins a place's name: 霞ヶ浦, 霞ケ浦, 霞が浦; 一ノ関, 一之関. */
const JOINING_KA = new RegExp(`(?<=[${HAN}])[ヶケヵゖ箇](?=[${HAN}]|$)`, 'gu');

const RUN = new RegExp(
  [
    `第\\s*(?<edition>\\d+|${NUMERAL}+)\\s*回(?:記念|目)?`,
    '第(?<typedEdition>\\d*)\\s*$',
    '(?<ordinal>\\d+)(?:st|nd|rd|th)(?![a-z])',
    '(?<year>(?:19|20)\\d\\d)(?![\\d.]|k?m(?![a-z]))(?:年度?)?',
    '令和(?<reiwa>\\d{1,2})(?:年度?)?',
    '(?<digits>\\d+(?:\\.\\d+)?)',
    '(?<katakana>[ァ-ヺ][ァ-ヺー]*)',
    `(?<mixed>(?:(?!第\\s*(?:\\d|${NUMERAL}+回|$)|令和\\d)[${HAN}ぁ-ゖゝゞー]|(?<=[${HAN}])[ヶケヵノツッガ](?![ァ-ヺー]))+)`,
    `(?<latin>(?:(?![${HAN}ぁ-ヿ])\\p{L})+)`,
  ].join('|'),
  'gu',
);
const YEAR_BEFORE_REIWA = 2018;

export const hasKanji = (text: string): boolean => KANJI.test(text);

/** 五 is 5, 二十三 is 23 and 一〇〇 is 100. */
function arabicNumber(numeral: string): string {
  if (!/[十百]/.test(numeral)) return [...numeral].map((digit) => KANJI_DIGITS.indexOf(digit)).join('');
  let total = 0;
  let digit = 0;
  for (const character of numeral) {
    const unit = { 十: 10, 百: 100 }[character];
    if (unit) total += (digit || 1) * unit;
    digit = unit ? 0 : KANJI_DIGITS.indexOf(character);
  }
  return String(total + digit);
}

const normalised = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]|\p{Variation_Selector}/gu, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/(?<=[ァ-ヺ])[-‐―−~〜](?=[ァ-ヺ])/g, 'ー')
    .replace(ANY_VARIANT, (kanji) => VARIANT_KANJI.get(kanji) ?? kanji);

function runOf(groups: Partial<Record<string, string>>): Run {
  const { digits, latin, katakana, mixed = katakana, reiwa } = groups;
  if (mixed) return { script: 'japanese', text: mixed };
  if (latin) return { script: 'latin', text: latin };
  if (digits) return { script: 'digits', text: digits };
  const number = reiwa ? YEAR_BEFORE_REIWA + Number(reiwa) : Object.values(groups).join('');
  return { script: 'edition', text: `#${number}`.replace(NUMERALS, arabicNumber) };
}

/** Spaces and punctuation only part runs. Kanji and hiragana share a run, since a word may hold both. */
export const runsOf = remembered((text): Run[] =>
  [...normalised(text).matchAll(RUN)].map(({ groups = {} }) => runOf(groups)),
);

const toHiragana = (katakana: string) => String.fromCharCode(katakana.charCodeAt(0) - 0x60);

/** The key of Japanese text: hiragana at full size with no long vowels, kanji as they are, numbers in figures. */
export const keyOf = remembered((text) =>
  text
    .replace(JOINING_KA, 'が')
    .replace(/[之乃]/g, 'の')
    .replace(/(.)[々ゝ]/gu, '$1$1')
    .replace(NUMERALS, arabicNumber)
    .replace(/[ァ-ヶ]/g, toHiragana)
    .replace(/ゔ([ぁぃぇぉ])/g, (_, vowel: string) => 'ばびべぼ'.charAt('ぁぃぇぉ'.indexOf(vowel)))
    .replace(ANY_FOLDED_KANA, (kana) => KANA_FOLDS.get(kana) ?? kana)
    .replaceAll('ー', '')
    .replace(LONG_VOWEL, ''),
);

/** The key of a whole name, without its spaces and punctuation. */
export const foldedKey = (name: string): string => keyOf(normalised(name).replace(/[^\p{L}\p{N}]/gu, ''));
