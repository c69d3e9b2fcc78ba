// kuromoji's own loader leaves 250 MB: three copies of each file, their padding, and an array for each of 320,000
// words. This hands its classes the same files in 80 MB.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { IpadicFeatures, Tokenizer } from 'kuromoji';

const require = createRequire(import.meta.url);

/** The files for unknown words are megabytes of zeros after their first bytes. */
const UNPADDED_BYTES = 4096;

async function unpack(name: string): Promise<Uint8Array> {
  const packed = await readFile(require.resolve(`kuromoji/dict/${name}.dat.gz`));
  // A gzip file ends with its unpacked size. One chunk of that size needs no joining.
  return promisify(gunzip)(packed, { chunkSize: packed.readUInt32LE(packed.length - 4) + 1 });
}

const unpadded = async (name: string) => Uint8Array.from((await unpack(name)).subarray(0, UNPADDED_BYTES));

async function integers(name: string): Promise<Int32Array> {
  const { buffer, byteOffset, length } = await unpack(name);
  return new Int32Array(buffer, byteOffset, length / 4);
}

/** The file has a count of words, then for each its id, its count of entries and those entries. */
function entriesByWord(file: Int32Array): Record<number, Int32Array> {
  const starts = new Int32Array(file.length);
  for (let at = 1, left = file[0] ?? 0; left > 0; left -= 1, at += 2 + (file[at + 1] ?? 0))
    starts[file[at] ?? 0] = at + 2;
  const entriesAt = (start = 0) => file.subarray(start, start + (file[start - 1] ?? 0));
  return new Proxy({}, { get: (_none, id) => entriesAt(starts[Number(id)]) });
}

export async function loadTokenizer(): Promise<Tokenizer<IpadicFeatures>> {
  const dictionaries = new (require('kuromoji/src/dict/DynamicDictionaries.js'))();
  dictionaries.loadTrie(await integers('base'), await integers('check'));
  const words = dictionaries.token_info_dictionary;
  words.loadDictionary(await unpack('tid')).loadPosVector(await unpack('tid_pos'));
  words.target_map = entriesByWord(await integers('tid_map'));

  const costs = await unpack('cc');
  dictionaries.loadConnectionCosts(new Int16Array(costs.buffer, costs.byteOffset, costs.length / 2));
  dictionaries.loadUnknownDictionaries(
    ...(await Promise.all(['unk', 'unk_pos', 'unk_map'].map(unpadded))),
    await unpack('unk_char'),
    await integers('unk_compat'),
    await unpadded('unk_invoke'),
  );
  return new (require('kuromoji/src/Tokenizer.js'))(dictionaries);
}
