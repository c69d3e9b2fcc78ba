import { createHmac, timingSafeEqual } from 'node:crypto';

const SIGNATURE_LENGTH = 22;

/** Adds a signature to a value that leaves the server. One made for a purpose is worthless for any other. */
export function seal(secret: string, purpose: string, value: string): string {
  const signature = createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');
  return `${value}.${signature.slice(0, SIGNATURE_LENGTH)}`;
}

/** The value, if it was sealed here for this purpose. */
export function unseal(secret: string, purpose: string, sealed: string): string | undefined {
  const value = sealed.slice(0, -SIGNATURE_LENGTH - 1);
  const given = Buffer.from(sealed);
  const expected = Buffer.from(seal(secret, purpose, value));
  return given.length === expected.length && timingSafeEqual(given, expected) ? value : undefined;
}
