import type { Language } from '@domain/vocabulary';

/** The first of our languages that an Accept-Language header lists; English where it lists neither. */
export const preferredLanguage = (header = ''): Language =>
  header.match(/(?:^|,)\s*(ja|en)\b/i)?.[1]?.toLowerCase() === 'ja' ? 'ja' : 'en';
