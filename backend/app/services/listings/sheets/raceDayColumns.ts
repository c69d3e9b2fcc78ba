import { sixtieths } from '@domain/figures';
import { MAX_BIB_NUMBER, rangesOverlap, type BibRange } from '@domain/raceDay/bibNumbers';
import type { StartBlock } from '@domain/raceDay/startBlocks';
import type { Bilingual } from '@domain/vocabulary';
import { unreadable, type CellType } from '../cells/cellType';
import { wholeNumber } from '../cells/numbers';
import { splitList } from '../cells/text';
import { minutes } from '../cells/times';
import { column, type ColumnsOf } from '../column';

const BLOCKS_EXAMPLE = 'A 3:00; B 4:00; C';
const MAX_BLOCK_LABEL = 20;

function parseBlock(text: string): StartBlock {
  const [, label = '', limit] = /^(.+?)(?:[ =]+~?(\d.*?)(?:まで)?)?$/.exec(text.normalize('NFKC')) ?? [];
  if (label.length <= MAX_BLOCK_LABEL) return { label, upToMin: limit ? minutes.parse(limit) : null };
  unreadable(`「${BLOCKS_EXAMPLE}」のように書いてください`, `Write these as in "${BLOCKS_EXAMPLE}"`);
}

export const startBlocks: CellType<StartBlock[]> = {
  control: 'text',
  hint: {
    ja: `ブロック名と予想タイムの上限を、速い順に（例: ${BLOCKS_EXAMPLE}）`,
    en: `Each block and its slowest estimated time, fastest first, as in ${BLOCKS_EXAMPLE}`,
  },
  blank: [],
  parse(text) {
    const blocks = splitList(text, /[;；、,，/／\n]/, parseBlock);
    const limits = blocks.map(({ upToMin }) => upToMin ?? Infinity);
    if (limits.every((limit, index) => limit > (limits[index - 1] ?? 0))) return blocks;
    unreadable(
      `速い順に並べ、最後以外のブロックには上限を付けてください（例: ${BLOCKS_EXAMPLE}）`,
      `List the blocks fastest first, each but the last with its time, as in ${BLOCKS_EXAMPLE}`,
    );
  },
  format: (blocks) =>
    blocks.map(({ label, upToMin }) => (upToMin ? `${label} ${sixtieths(upToMin)}` : label)).join('; '),
};

const bibNumber = wholeNumber(MAX_BIB_NUMBER, /番$/);

/** A distance's columns for race day. */
export const RACE_DAY_COLUMNS: ColumnsOf<BibRange & { startBlocks: StartBlock[] }> = {
  bibFrom: column('ゼッケン開始番号', 'First bib', bibNumber),
  bibTo: column('ゼッケン終了番号', 'Last bib', bibNumber),
  startBlocks: column('スタートブロック', 'Start blocks', startBlocks),
};

export function bibRangeProblem(
  distance: BibRange,
  distances: readonly (BibRange & { label: string })[],
): [key: keyof BibRange, Bilingual] | null {
  const { bibFrom, bibTo } = distance;
  if (bibFrom === null && bibTo === null) return null;
  if (!bibFrom || !bibTo || bibTo < bibFrom) {
    return [
      bibFrom ? 'bibTo' : 'bibFrom',
      {
        ja: '開始番号（1以上）と、それ以上の終了番号を、両方入れてください',
        en: 'Give both a first bib, of 1 or more, and a last one that is not below it',
      },
    ];
  }
  const other = distances.find((each) => each !== distance && rangesOverlap(each, distance));
  if (!other) return null;
  return [
    'bibFrom',
    { ja: `「${other.label}」の番号と重なっています`, en: `These numbers overlap those of ${other.label}` },
  ];
}
