// What the back office can say about one participant. The export has all of it, and each page takes some.
import { dueYen, refundDueYen } from '@domain/entries/balance';
import { findPool, findRound, type Guidelines } from '@domain/entries/guidelines';
import { sixtieths, yenText } from '@domain/figures';
import { addressLine } from '@domain/form/address';
import { ageOn } from '@domain/form/age';
import { prefectureOf } from '@domain/prefectures';
import { startBlockOf } from '@domain/raceDay/startBlocks';
import type { Bilingual } from '@domain/vocabulary';
import type { Runner } from '../../../services/raceDay/runners';
import { timestampText } from '../../kit/format';
import type { Say } from '../../kit/language';
import { facts } from '../../kit/parts';
import { DELETED_ACCOUNT, SEXES, statusName } from '../entryWords';

interface Context extends Runner {
  say: Say;
  guidelines: Guidelines;
}

export interface Fact {
  label: Bilingual;
  read(context: Context): string | number | false | null | undefined;
}

const fact = (ja: string, en: string, read: Fact['read']): Fact => ({ label: { ja, en }, read });

const poolOf = ({ guidelines, entry }: Context) => findPool(guidelines, entry.poolId);

/** With hyphens a spreadsheet keeps it as text, and so keeps its first zero. */
const phoneText = (phone?: string) => phone?.replace(/^(0[36](?=\d{8}$)|0\d\d)(\d{3,4})(\d{4})$/, '$1-$2-$3');

/** A sum is the entry's, so it stands on its first participant only, and a column of them adds up. */
const sum = (ja: string, en: string, amount: (entry: Runner['entry']) => number | null) =>
  fact(ja, en, ({ entry, participant }) => {
    const amountYen = entry.participants[0]?.id === participant.id ? amount(entry) : null;
    return amountYen !== null && yenText(amountYen);
  });

export const FACTS = {
  reference: fact('支払番号', 'Payment reference', ({ entry }) => entry.paymentReference),
  listing: fact('大会・イベント', 'Race or event', (context) => poolOf(context)?.listing.name),
  distance: fact('種目', 'Distance', (context) => poolOf(context)?.distance?.label),
  bib: fact('ゼッケン', 'Bib', ({ participant }) => participant.bibNumber),
  name: fact('氏名', 'Name', ({ name, say }) => name ?? say(DELETED_ACCOUNT)),
  email: fact('会員メール', 'Email', ({ memberEmail }) => memberEmail),
  status: fact('状態', 'Status', ({ entry, say }) => say(statusName(entry))),
  fee: sum('参加料', 'Fee', ({ feeYen }) => feeYen),
  deadline: fact(
    '支払期限',
    'Pay by',
    ({ entry }) => entry.paymentDeadline && timestampText(entry.paymentDeadline),
  ),
  refund: sum('返金予定額', 'Refund due', (entry) => refundDueYen(entry) || null),
  entered: fact('申込日時', 'Entered', ({ entry }) => timestampText(entry.createdAt)),
  checkedIn: fact(
    '受付日時',
    'Checked in',
    ({ participant: { checkedInAt } }) => checkedInAt && timestampText(checkedInAt),
  ),
  shirt: fact('Tシャツ', 'T-shirt', ({ participant }) => participant.answers.tshirtSize),
  estimate: fact('予想タイム', 'Estimated time', ({ participant: { answers } }) =>
    answers.estimatedFinishMin ? sixtieths(answers.estimatedFinishMin) : null,
  ),
  kana: fact('フリガナ', 'Name in kana', ({ participant }) => participant.runner?.nameKana),
  birthDate: fact('生年月日', 'Date of birth', ({ participant }) => participant.runner?.birthDate),
  sex: fact('性別', 'Sex', ({ participant, say }) => {
    const name = SEXES[participant.runner?.sex ?? ''];
    return name && say(name);
  }),
  phone: fact('電話番号', 'Phone', ({ participant }) => phoneText(participant.runner?.phone)),
  emergencyName: fact(
    '緊急連絡先',
    'Emergency contact',
    ({ participant }) => participant.runner?.emergencyName,
  ),
  emergencyPhone: fact('緊急連絡先の電話番号', 'Emergency phone', ({ participant }) =>
    phoneText(participant.runner?.emergencyPhone),
  ),
  age: fact('年齢', 'Age on race day', (context) => {
    const [birthDate, day] = [context.participant.runner?.birthDate, poolOf(context)?.listing.date];
    return birthDate && day && ageOn(birthDate, day);
  }),
  division: fact('部門', 'Division', ({ participant }) => participant.divisionLabel),
  block: fact('スタートブロック', 'Start block', (context) =>
    startBlockOf(context.participant, poolOf(context)?.distance?.startBlocks ?? []),
  ),
  team: fact('チーム名', 'Team', ({ entry }) => entry.teamName),
  order: fact(
    '走順',
    'Running order',
    ({ entry: { participants }, participant }) =>
      participants.length > 1 && participants.findIndex(({ id }) => id === participant.id) + 1,
  ),
  enteredBy: fact(
    '申込者',
    'Entered by',
    ({ participant, memberName }) => !participant.isMember && memberName,
  ),
  guardian: fact('保護者の同意', "Guardian's consent", ({ entry }) => entry.guardianConsent && '○'),
  postalCode: fact('郵便番号', 'Postal code', ({ entry }) => entry.address?.postalCode),
  prefecture: fact('都道府県', 'Prefecture', ({ entry: { address } }) =>
    address?.prefectureCode ? prefectureOf(address.prefectureCode).ja : null,
  ),
  city: fact('市区町村', 'City', ({ entry }) => entry.address?.city),
  street: fact('番地', 'Street', ({ entry }) => entry.address?.street),
  country: fact('国・地域', 'Country', ({ entry }) => entry.address?.country),
  address: fact('住所', 'Address', ({ entry }) => entry.address && addressLine(entry.address)),
  round: fact(
    '受付名',
    'Round',
    ({ guidelines, entry }) => guidelines.rounds.length > 1 && findRound(guidelines, entry.roundId)?.label,
  ),
  application: fact('申込番号', 'Application number', ({ entry }) => entry.applicationNumber),
  due: sum('未払額', 'Still to pay', (entry) => dueYen(entry) || null),
  participantId: fact('参加者ID', 'Participant ID', ({ participant }) => participant.id),
};

export const factsNamed = (...names: (keyof typeof FACTS)[]): Fact[] => names.map((name) => FACTS[name]);

/** One for each of the race's own questions. */
export const answerFacts = ({ race }: Guidelines, { onlyOptions = false } = {}): Fact[] =>
  (race?.questions ?? [])
    .filter(({ options }) => !onlyOptions || options.length > 0)
    .map(({ id, label }) => fact(label, label, ({ participant }) => participant.answers.questions?.[id]));

export function factReader(say: Say, guidelines: Guidelines) {
  const textOf = ({ read }: Fact, runner: Runner) => {
    const value = read({ ...runner, say, guidelines });
    return value || value === 0 ? String(value) : '';
  };
  return {
    textOf,
    labels: (some: Fact[]) => some.map(({ label }) => say(label)),
    texts: (some: Fact[], runner: Runner) => some.map((each) => textOf(each, runner)),
    /** Leaves out what the runner does not have. */
    list: (some: Fact[], runner: Runner) =>
      facts(some.map((each) => [say(each.label), textOf(each, runner)] as const).filter(([, text]) => text)),
  };
}
