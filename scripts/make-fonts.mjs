// Cuts Noto Sans JP to Latin and JIS X 0208 (kanji levels 1 and 2) and writes it to assets/fonts.
import { Buffer } from 'node:buffer';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const source = new URL('../node_modules/@expo-google-fonts/noto-sans-jp/', import.meta.url);
const target = new URL('../assets/fonts/', import.meta.url);

const WEIGHTS = { Regular: '400Regular', ExtraBold: '800ExtraBold' };
const FORMATS = { ttf: 'sfnt', woff2: 'woff2' };

const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

// EUC-JP spells row r, cell c of the JIS table as the bytes 0xA0 + r, 0xA0 + c.
const jisTable = new TextDecoder('euc-jp').decode(
  Buffer.from(span(0xa1, 0xf4).flatMap((row) => span(0xa1, 0xfe).flatMap((cell) => [row, cell]))),
);
const latinAndPunctuation = String.fromCodePoint(
  ...span(0x20, 0x17f),
  ...span(0x2010, 0x203b),
  ...span(0xff61, 0xff9f),
);
// Forms that people's and places' names use, and the marks that decoders disagree on.
const extras = '髙﨑𠮷德濵栁〜～−';

for (const [weight, folder] of Object.entries(WEIGHTS)) {
  const font = await readFile(new URL(`${folder}/NotoSansJP_${folder}.ttf`, source));
  for (const [extension, targetFormat] of Object.entries(FORMATS)) {
    const cut = await subsetFont(font, jisTable + latinAndPunctuation + extras, { targetFormat });
    await writeFile(new URL(`NotoSansJP-${weight}.${extension}`, target), cut);
  }
}
await copyFile(new URL('LICENSE_FONT', source), new URL('OFL.txt', target));
