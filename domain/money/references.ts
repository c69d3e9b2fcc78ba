// A payment reference is ten characters of Crockford's base 32, which has no letter that looks like a digit. It has
// no separator, because banks refuse some in a transfer's sender name.

export const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const REFERENCE_LENGTH = 10;

/** Reads one as it is typed or as a bank statement prints it: any width and case, spaced, beside a kana name. */
export const readReference = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');

/** Whatever in a payer's text could be a reference. A bank's own digits or a name in Latin letters may adjoin it. */
export function referencesIn(payerText: string): string[] {
  const letters = readReference(payerText);
  const count = Math.max(0, letters.length - REFERENCE_LENGTH + 1);
  return [...new Set(Array.from({ length: count }, (_, at) => letters.slice(at, at + REFERENCE_LENGTH)))];
}

/** Whether two differ by no more than a slip of the finger: two characters mistyped or swapped. */
export function isNearReference(typed: string, reference: string): boolean {
  let slips = 0;
  for (let at = 0; at < REFERENCE_LENGTH && slips <= 2; at += 1) if (typed[at] !== reference[at]) slips += 1;
  return slips <= 2;
}
