import { hoursAndMinutes } from '@domain/entryForm';
import type { Bilingual, EntryStatus } from '@domain/vocabulary';
import type { Entrant } from '../../services/entries/entrants';
import { timestampText, yen } from '../kit/format';
import type { Say } from '../kit/language';
import { facts } from '../kit/parts';

const STATUSES: Record<EntryStatus, Bilingual> = {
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
const DELETED_ACCOUNT = { ja: '（退会済み）', en: '(account deleted)' };

const SEXES: Record<string, Bilingual> = {
  female: { ja: '女性', en: 'Female' },
  male: { ja: '男性', en: 'Male' },
  other: { ja: 'その他', en: 'Other' },
};

type Reader = (entrant: Entrant, say: Say) => string | null | undefined;

const fact = (ja: string, en: string, read: Reader) => ({
  label: { ja, en },
  of: (entrant: Entrant, say: Say) => read(entrant, say) ?? '',
});

/** What the back office can say about an entrant. The export has them all, and each page takes some. */
export const ENTRANT_FACTS = {
  reference: fact('支払番号', 'Payment reference', (entrant) => entrant.paymentReference),
  listing: fact('大会・イベント', 'Race or event', ({ listing }) => listing.name),
  distance: fact('種目', 'Distance', ({ listing }) => listing.distanceLabel),
  bib: fact('ゼッケン', 'Bib', (entrant) => entrant.bibNumber),
  name: fact(
    '氏名',
    'Name',
    ({ runner, memberName }, say) => runner?.name ?? memberName ?? say(DELETED_ACCOUNT),
  ),
  email: fact('会員メール', 'Email', (entrant) => entrant.memberEmail),
  status: fact('状態', 'Status', ({ status, paysAtVenue }, say) =>
    say(status === 'paid' && paysAtVenue ? AT_VENUE : STATUSES[status]),
  ),
  fee: fact('参加料', 'Fee', ({ feeYen }) => yen(feeYen)),
  deadline: fact(
    '支払期限',
    'Pay by',
    ({ paymentDeadline }) => paymentDeadline && timestampText(paymentDeadline),
  ),
  refund: fact('返金予定額', 'Refund due', ({ refundDueYen }) =>
    refundDueYen > 0 ? yen(refundDueYen) : null,
  ),
  entered: fact('申込日時', 'Entered', ({ createdAt }) => timestampText(createdAt)),
  checkedIn: fact('受付日時', 'Checked in', ({ checkedInAt }) => checkedInAt && timestampText(checkedInAt)),
  shirt: fact('Tシャツ', 'T-shirt', ({ answers }) => answers.tshirtSize),
  estimate: fact('予想タイム', 'Estimated time', ({ answers: { estimatedFinishMin } }) =>
    estimatedFinishMin ? hoursAndMinutes(estimatedFinishMin) : null,
  ),
  kana: fact('フリガナ', 'Name in kana', ({ runner }) => runner?.nameKana),
  birthDate: fact('生年月日', 'Date of birth', ({ runner }) => runner?.birthDate),
  sex: fact('性別', 'Sex', ({ runner }, say) => {
    const name = SEXES[runner?.sex ?? ''];
    return name && say(name);
  }),
  phone: fact('電話番号', 'Phone', ({ runner }) => runner?.phone),
  emergencyName: fact('緊急連絡先', 'Emergency contact', ({ runner }) => runner?.emergencyName),
  emergencyPhone: fact('緊急連絡先の電話番号', 'Emergency phone', ({ runner }) => runner?.emergencyPhone),
};

export type EntrantFact = keyof typeof ENTRANT_FACTS;

export const factLabels = (say: Say, keys: readonly EntrantFact[]) =>
  keys.map((key) => say(ENTRANT_FACTS[key].label));

export const factValues = (say: Say, keys: readonly EntrantFact[], entrant: Entrant) =>
  keys.map((key) => ENTRANT_FACTS[key].of(entrant, say));

/** Leaves out what the entrant does not have. */
export const entrantFacts = (say: Say, keys: readonly EntrantFact[], entrant: Entrant) =>
  facts(
    keys
      .map((key) => [say(ENTRANT_FACTS[key].label), ENTRANT_FACTS[key].of(entrant, say)] as const)
      .filter(([, value]) => value),
  );
