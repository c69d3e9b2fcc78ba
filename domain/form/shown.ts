// An editor may change a listing while its form is open. The form says what it showed, and the server compares.
import type { Bilingual } from '../vocabulary';

export interface ShownListing {
  /** The distance's own day, where it has one. */
  date: string;
  startTime: string | null;
  venue: string | null;
  termsChecksum: number;
}

/** Notices an edit without the whole wording being sent back. It is no defence against forgery, and needs none. */
export function checksumOf(text: string): number {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1)
    sum = (Math.imul(sum, 31) + text.charCodeAt(index)) | 0;
  return sum;
}

const NAMES: Record<keyof ShownListing, Bilingual> = {
  date: { ja: '開催日', en: 'The date has' },
  startTime: { ja: '開始時刻', en: 'The start time has' },
  venue: { ja: '会場', en: 'The venue has' },
  termsChecksum: { ja: '申込規約', en: 'The entry terms have' },
};
const FACTS = Object.keys(NAMES) as (keyof ShownListing)[];

/** What to tell a runner who was shown something else; null where all that they name still holds. */
export function changeSinceShown(
  shown: Partial<ShownListing> | undefined,
  now: ShownListing,
): Bilingual | null {
  const changed = shown && FACTS.find((fact) => shown[fact] !== undefined && shown[fact] !== now[fact]);
  if (!changed) return null;
  return {
    ja: `${NAMES[changed].ja}が変更されました。内容を確認して、もう一度お申し込みください`,
    en: `${NAMES[changed].en} changed. Check the form and submit again`,
  };
}
