import type { PayLink } from '@domain/schemas/entry';
import { isoInstant, MINUTE_MS } from '@domain/time';
import type { Language } from '@domain/vocabulary';
import { seal, unseal } from '../core/seals';
import type { Runtime } from '../db/runtime';

const PAY_LINK_LIFE_MS = 30 * MINUTE_MS;

export interface PortalPayments {
  /** The address of one entry's pay page. It grants nothing else, so no bearer token goes into a web view. */
  payLink(entryId: string, language: Language): PayLink;
  /** The entry that the token in a pay link stands for, until the link expires. */
  entryOfPayToken(token: string): string | undefined;
}

export const createPayments = ({ settings, secret, clock }: Runtime): PortalPayments => ({
  payLink(entryId, language) {
    const expiresAt = Math.floor(clock.now() + PAY_LINK_LIFE_MS);
    const token = seal(secret, 'pay', `${entryId}.${expiresAt}`);
    return {
      url: `${settings.publicUrl}/portal/pay/${token}?lang=${language}`,
      expiresAt: isoInstant(expiresAt),
    };
  },
  entryOfPayToken(token) {
    const [entryId, expiresAt] = unseal(secret, 'pay', token)?.split('.') ?? [];
    return clock.now() <= Number(expiresAt) ? entryId : undefined;
  },
});
