import { yenText } from '@domain/figures';
import type { Entrant } from '../../services/entries/entrants';
import { timestampText } from '../kit/format';
import type { Say } from '../kit/language';
import { facts } from '../kit/parts';
import { DELETED_ACCOUNT, statusName } from './entryWords';

type Reader = (entrant: Entrant, say: Say) => string | null | undefined;

const fact = (ja: string, en: string, read: Reader) => ({
  label: { ja, en },
  of: (entrant: Entrant, say: Say) => read(entrant, say) ?? '',
});

/** What the pages about money say of an entry. */
const ENTRANT_FACTS = {
  reference: fact('支払番号', 'Payment reference', (entrant) => entrant.paymentReference),
  listing: fact('大会・イベント', 'Race or event', ({ listing }) => listing.name),
  distance: fact('種目', 'Distance', ({ listing }) => listing.distanceLabel),
  bib: fact('ゼッケン', 'Bib', (entrant) => entrant.bibNumber),
  name: fact(
    '氏名',
    'Name',
    ({ runner, memberName }, say) => runner?.name ?? memberName ?? say(DELETED_ACCOUNT),
  ),
  kana: fact('フリガナ', 'Name in kana', ({ runner }) => runner?.nameKana),
  email: fact('会員メール', 'Email', (entrant) => entrant.memberEmail),
  status: fact('状態', 'Status', (entrant, say) => say(statusName(entrant))),
  fee: fact('参加料', 'Fee', ({ feeYen }) => yenText(feeYen)),
  paid: fact('入金額', 'Received', ({ paidYen }) => (paidYen > 0 ? yenText(paidYen) : null)),
  due: fact('未払い額', 'Still due', ({ paidYen, dueYen }) =>
    paidYen > 0 && dueYen > 0 ? yenText(dueYen) : null,
  ),
  deadline: fact(
    '支払期限',
    'Pay by',
    ({ paymentDeadline }) => paymentDeadline && timestampText(paymentDeadline),
  ),
  refund: fact('返金予定額', 'Refund due', ({ refundDueYen }) =>
    refundDueYen > 0 ? yenText(refundDueYen) : null,
  ),
};

/** Leaves out what the entrant does not have. */
export const entrantFacts = (say: Say, entrant: Entrant) =>
  facts(
    Object.values(ENTRANT_FACTS)
      .map(({ label, of }) => [say(label), of(entrant, say)] as const)
      .filter(([, value]) => value),
  );
