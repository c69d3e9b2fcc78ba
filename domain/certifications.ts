import type { Bilingual } from './vocabulary';

const CERTIFIERS = new Map<string, Bilingual>([
  ['JAAF', { ja: '日本陸連', en: 'JAAF' }],
  ['WA', { ja: '世界陸連', en: 'World Athletics' }],
  ['WMM', { ja: 'ワールドマラソンメジャーズ', en: 'World Marathon Majors' }],
]);

/** The body that sheets name by its initials. */
export const certifierOf = (certification: string): Bilingual | undefined =>
  CERTIFIERS.get(certification.toUpperCase());
