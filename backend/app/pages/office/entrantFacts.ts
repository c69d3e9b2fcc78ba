import type { Entrant } from '../../services/entries/entrants';
import { timestampText, yen } from '../kit/format';
import type { Say } from '../kit/language';
import { facts } from '../kit/parts';
import { AT_VENUE, DELETED_ACCOUNT, STATUSES } from './entryWords';

type Reader = (entrant: Entrant, say: Say) => string | null | undefined;

const fact = (ja: string, en: string, read: Reader) => ({
  label: { ja, en },
  of: (entrant: Entrant, say: Say) => read(entrant, say) ?? '',
});

/** What the pages about money say of an entry. */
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
  kana: fact('フリガナ', 'Name in kana', ({ runner }) => runner?.nameKana),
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
