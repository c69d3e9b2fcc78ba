import type { Language } from '@domain/vocabulary';

/** The first of our languages that an Accept-Language header lists. */
export const namedLanguage = (header = '') =>
  header.match(/(?:^|,)\s*(ja|en)\b/i)?.[1]?.toLowerCase() as Language | undefined;

export const preferredLanguage = (header?: string): Language => namedLanguage(header) ?? 'en';
