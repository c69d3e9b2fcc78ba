import { expect, test } from 'vitest';
import { READING_CAPS } from '@backend/imports/limits';
import { readGrids } from '@backend/imports/spreadsheets/readGrids';
import { writeSheet } from '@backend/imports/spreadsheets/writeSheet';
import { inWorker } from '@backend/imports/worker/inWorker';

const small = (word: string) => Buffer.from(`a,b\n${word},2\n`);

test.each([
  [
    'memory',
    { ...READING_CAPS, memoryMb: 48 },
    Buffer.from(`${'ab,'.repeat(99)}ab\n`.repeat(90_000)),
    '48 MB of memory',
  ],
  ['time', { ...READING_CAPS, seconds: 0 }, small('x'), '0 seconds'],
])('a file past the cap on %s is refused, and the next is read', async (_what, caps, bytes, cause) => {
  await expect(inWorker('grids', [bytes, []], caps)).rejects.toThrow(cause);
  expect((await readGrids(small('next')))[0].rows[1]).toEqual(['next', '2']);
});

test('files that come together each get their own answer', async () => {
  const read = await Promise.allSettled(
    [small('one'), Buffer.from('"open'), small('two')].map((bytes) => readGrids(bytes)),
  );
  expect(read.map(({ value }) => value?.[0].rows[1][0])).toEqual(['one', undefined, 'two']);
});

test('a small workbook whose rows share one long text is refused before that is copied', async () => {
  const workbook = await writeSheet(Array(3000).fill(['長'.repeat(30_000)]), 'xlsx');
  await expect(readGrids(workbook)).rejects.toThrow('64,000,000 characters');
});
