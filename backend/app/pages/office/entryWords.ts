import type { Bilingual, EntryStatus } from '@domain/vocabulary';

export const STATUSES: Record<EntryStatus, Bilingual> = {
  pending_payment: { ja: '入金待ち', en: 'Awaiting payment' },
  paid: { ja: '支払済み', en: 'Paid' },
  cancelled: { ja: 'キャンセル', en: 'Cancelled' },
  expired: { ja: '期限切れ', en: 'Expired' },
  applied: { ja: '抽選待ち', en: 'Applied' },
  not_selected: { ja: '落選', en: 'Not selected' },
  waitlisted: { ja: 'キャンセル待ち', en: 'Waiting' },
  offered: { ja: '繰り上げ案内中', en: 'Offered a place' },
};
const AT_VENUE = { ja: '当日払い', en: 'Pays at the venue' };

export const statusName = ({ status, paysAtVenue }: { status: EntryStatus; paysAtVenue: boolean }) =>
  status === 'paid' && paysAtVenue ? AT_VENUE : STATUSES[status];

export const DELETED_ACCOUNT = { ja: '（退会済み）', en: '(account deleted)' };

export const SEXES: Record<string, Bilingual> = {
  female: { ja: '女性', en: 'Female' },
  male: { ja: '男性', en: 'Male' },
  other: { ja: 'その他', en: 'Other' },
};
