// A payment reference is ten characters of Crockford's base 32, which has no letter that looks like a digit.
import { randomInt } from 'node:crypto';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 10;

/** It has no separator, because banks refuse some in a transfer's sender name. */
export function newReference(): string {
  let reference = '';
  while (reference.length < LENGTH) reference += ALPHABET[randomInt(ALPHABET.length)];
  return reference;
}

/** Reads one as it is typed or as a bank statement prints it: any width and case, spaced, beside a kana name. */
export const readReference = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
