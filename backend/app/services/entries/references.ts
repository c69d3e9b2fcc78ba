import { randomInt } from 'node:crypto';
import { REFERENCE_ALPHABET, REFERENCE_LENGTH } from '@domain/money/references';

export function newReference(): string {
  let reference = '';
  while (reference.length < REFERENCE_LENGTH)
    reference += REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)];
  return reference;
}
