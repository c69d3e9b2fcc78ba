import { createRequire } from 'node:module';
import type * as Lindera from 'lindera-wasm-nodejs-ipadic';
import { remembered } from './memo';
import { hasKanji } from './spelling';

export interface Word {
  written: string;
  /** In kana, the likeliest first. A word that the dictionary lacks stands for its own reading. */
  readings: string[];
  /** 県, 市, 駅 and the like. */
  isSuffix: boolean;
}

interface Token {
  surface: string;
  reading?: string;
  partOfSpeechSubcategory1?: string;
}

let tokenizer: Lindera.Tokenizer | undefined;

/** The dictionary takes about 120 MB, so a command that never searches does not load it. */
function loadTokenizer(): Lindera.Tokenizer {
  const { TokenizerBuilder } = createRequire(import.meta.url)('lindera-wasm-nodejs-ipadic') as typeof Lindera;
  const builder = new TokenizerBuilder();
  builder.setDictionary('embedded://ipadic');
  return builder.build();
}

const tokensOf = (text: string): Token[] => (tokenizer ??= loadTokenizer()).tokenize(text) as Token[];

const readingOf = ({ surface, reading }: Token): string => (reading && reading !== '*' ? reading : surface);

const readAlone = remembered((text) => tokensOf(text).map(readingOf).join(''));

/** Out of context 大分 is read だいぶ and 古河 ふるかわ. Before 市 or 町 each gets its reading as a place. */
const readAsPlace = remembered((word) =>
  ['市', '町'].flatMap((suffix) => {
    const [token] = tokensOf(word + suffix);
    const ending = token?.surface === word + suffix ? /(シ|マチ|チョウ)$/ : /$/;
    return token?.surface.startsWith(word) ? [readingOf(token).replace(ending, '')] : [];
  }),
);

/** The dictionary holds 姫路城 and 水戸黄門 whole. They part where the first half, read alone, begins the reading. */
function partsOfCompound(word: Word): Word[] {
  const { written, readings: [reading = ''] = [] } = word;
  for (let cut = written.length - 1; cut >= 2; cut -= 1) {
    const head = written.slice(0, cut);
    const headReading = readAlone(head);
    if (reading.startsWith(headReading) && reading !== headReading && tokensOf(head).length === 1) {
      return [
        { written: head, readings: [headReading], isSuffix: false },
        { written: written.slice(cut), readings: [reading.slice(headReading.length)], isSuffix: true },
      ];
    }
  }
  return [word];
}

const rememberedParts = remembered((writtenAndReading) => {
  const [written = '', reading = ''] = writtenAndReading.split(' ');
  return partsOfCompound({ written, readings: [reading], isSuffix: false });
});

function wordsOfToken(token: Token): Word[] {
  const { surface: written } = token;
  const reading = readingOf(token);
  const isSuffix = token.partOfSpeechSubcategory1 === '接尾';
  if (written.length === 1) return [{ written, readings: [reading], isSuffix }];
  const parts = rememberedParts(`${written} ${reading}`);
  if (parts.length > 1) return parts;
  return [{ written, readings: [...new Set([reading, ...readAsPlace(written)])], isSuffix }];
}

/** The words of a Japanese run. Kana in a row stay one word, since the analyser cuts names in kana at random. */
export const wordsOf = remembered((run): Word[] => {
  const words: Word[] = [];
  for (const token of hasKanji(run) ? tokensOf(run) : [{ surface: run }]) {
    const last = words.at(-1);
    if (hasKanji(token.surface)) words.push(...wordsOfToken(token));
    else {
      const written = (last && !hasKanji(last.written) ? words.pop()?.written : '') + token.surface;
      words.push({ written, readings: [written], isSuffix: false });
    }
  }
  return words;
});
