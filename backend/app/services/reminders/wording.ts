import { momentInWords } from '@domain/dateWording';
import { DRAFT_OFFSET_MIN, type DeadlineTopic } from '@domain/reminders';
import type { Language } from '@domain/vocabulary';
import type { MemberDeadline } from './clipDeadlines';

// No text says "tomorrow" or "in 3 days": an overdue reminder is shown later than planned.
const WORDINGS: Record<DeadlineTopic | 'draft' | 'event', Record<Language, (when: string) => string>> = {
  clip_entry_open: {
    ja: (when) => `エントリーは${when}に始まります。`,
    en: (when) => `Entry opens on ${when}.`,
  },
  draft: {
    ja: (when) => `エントリーは${when}に始まります。下書きからすぐに申し込めます。`,
    en: (when) => `Entry opens on ${when}. Your draft is waiting.`,
  },
  clip_entry_close: {
    ja: (when) => `エントリーの締切は${when}です。`,
    en: (when) => `Entry closes on ${when}.`,
  },
  event: {
    ja: (when) => `申込の締切は${when}です。`,
    en: (when) => `Applications close on ${when}.`,
  },
  payment_deadline: {
    ja: (when) => `参加料のお支払い期限は${when}です。`,
    en: (when) => `Pay by ${when} to keep your place.`,
  },
};

const BRACKETS: Record<Language, (names: string[]) => string> = {
  ja: (names) => `【${names.join('／')}】`,
  en: (names) => `[${names.join(' / ')}] `,
};

export function wordReminder(
  { type, name, at, roundNames = [], eventId }: MemberDeadline,
  offsetMin: number,
  language: Language,
) {
  const wording = WORDINGS[offsetMin === DRAFT_OFFSET_MIN ? 'draft' : eventId ? 'event' : type];
  const rounds = roundNames.length > 0 ? BRACKETS[language](roundNames) : '';
  return { title: name[language], body: rounds + wording[language](momentInWords(at)[language]) };
}
