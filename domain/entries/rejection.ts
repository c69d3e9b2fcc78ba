import type { EntryBarrier } from '../entryBarrier';
import type { FormProblem } from '../form/typing';
import type { Bilingual } from '../vocabulary';

/** A decision's no. Nothing has been recorded. */
export class Rejection {
  constructor(
    readonly code: string,
    readonly messages: Bilingual,
    /** The input at fault, as a dotted path. */
    readonly field?: string,
  ) {}
}

const REASONS = {
  not_found: { ja: '見つかりませんでした', en: 'Not found' },
  already_entered: { ja: 'すでに申し込み済みです', en: 'You have already entered' },
  entry_expired: {
    ja: '支払期限を過ぎたエントリーがあります。「再エントリー」からお申し込みください',
    en: 'Your earlier entry expired unpaid. Choose "Enter again"',
  },
  full: { ja: '定員に達しました', en: 'Full' },
  fee_changed: {
    ja: '参加料が変更されました。内容を確認して、もう一度お申し込みください',
    en: 'The fee has changed. Check it and submit again',
  },
  too_late: { ja: 'キャンセルできる期間を過ぎています', en: 'It is too late to cancel' },
  checked_in: { ja: '受付が済んでいるため、手続きできません', en: 'This cannot be done after checking in' },
  no_offer: {
    ja: '繰り上げのご案内はないか、回答期限を過ぎています',
    en: 'No place is on offer, or the offer has run out',
  },
  cannot_release: {
    ja: '出走権を譲れるのは、キャンセル待ちを受け付けている大会・イベントの支払い済みエントリーだけです',
    en: 'Only a paid place can be released, and only where there is a waiting list',
  },
  cannot_change: {
    ja: '終了したエントリーは変更できません',
    en: 'An entry that has ended cannot be changed',
  },
  being_handed_on: {
    ja: '出走権の譲渡中は、種目と人数を変更できません',
    en: 'The distance and the number of runners cannot change while the place is being handed on',
  },
  nothing_to_pay: { ja: 'この申し込みに事前のお支払いはありません', en: 'This entry is not paid in advance' },
  payment_id_reused: {
    ja: 'この入金IDは別のエントリーに記録済みです',
    en: 'This payment id is already recorded for another entry',
  },
  already_drawn: { ja: 'この受付は抽選済みです', en: 'This round has already been drawn' },
  still_open: { ja: '受付が終わるまでは抽選できません', en: 'A round cannot be drawn until it has closed' },
  cannot_draw: {
    ja: '中止された大会や開催日を過ぎた大会は抽選できません',
    en: 'A race that is cancelled or has begun cannot be drawn',
  },
} satisfies Record<string, Bilingual>;

export const rejected = (code: keyof typeof REASONS) => new Rejection(code, REASONS[code]);

export const invalid = ({ field, message }: FormProblem) => new Rejection('invalid', message, field);

export const pastChangeDeadline = () =>
  new Rejection('too_late', { ja: '変更期限を過ぎています', en: 'The deadline for changes has passed' });

export const companionEntered = (position: number, name = '') =>
  new Rejection(
    'already_entered',
    { ja: `${name}さんはすでに申し込み済みです`, en: `${name} is already entered` },
    `participants.${position}.runner.name`,
  );

export const soldOut = (field: string, option: string) =>
  new Rejection('sold_out', { ja: `「${option}」は残りがありません`, en: `"${option}" is sold out` }, field);

const NOT_OPEN: Record<EntryBarrier | 'withdrawn', Bilingual> = {
  cancelled: { ja: '開催が中止されたため、申し込みできません', en: 'This has been cancelled' },
  moved: {
    ja: '開催が延期・変更されたため、申し込みできません',
    en: 'This has been moved. Entry is stopped',
  },
  withdrawn: { ja: '掲載が終了しています', en: 'This is no longer listed' },
  entered_elsewhere: { ja: '主催者のサイトからお申し込みください', en: "Enter on the organiser's site" },
  no_fee: {
    ja: '参加料が未定のため、ここでは申し込みできません',
    en: 'The fee is not announced, so it cannot be entered here',
  },
  unannounced: { ja: '受付期間は未定です', en: 'The entry period has not been announced' },
  opening_soon: { ja: 'まだ受付が始まっていません', en: 'Entry has not opened yet' },
  closed: { ja: '受付は終了しました', en: 'Entry has closed' },
};

export const notOpen = (cause: keyof typeof NOT_OPEN) => new Rejection('not_open', NOT_OPEN[cause]);
