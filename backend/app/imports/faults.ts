import type { Bilingual } from '@domain/vocabulary';
import { inMegabytes } from './limits';

/** A fault of the file as a whole. Nothing of such a file is imported. */
export class FileFault extends Error {
  constructor(
    readonly messages: Bilingual,
    readonly row: number | null = null,
  ) {
    super(messages.en);
  }
}

export const tooLarge = (maxBytes: number) =>
  new FileFault({
    ja: `ファイルが大きすぎます（上限は${inMegabytes(maxBytes)}）`,
    en: `The file is larger than the limit of ${inMegabytes(maxBytes)}`,
  });
