import type { FormProblem } from '@domain/runnerDetails';
import type { Bilingual } from '@domain/vocabulary';
import { invalidInput, Refusal } from '../../core/refusal';

const CONFLICTS = {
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
  nothing_to_pay: { ja: 'この申し込みに事前のお支払いはありません', en: 'This entry is not paid in advance' },
  payment_id_reused: {
    ja: 'この入金IDは別のエントリーに記録済みです',
    en: 'This payment id is already recorded for another entry',
  },
} satisfies Record<string, Bilingual>;

export const conflict = (code: keyof typeof CONFLICTS) => new Refusal(409, code, CONFLICTS[code]);

const NOT_OPEN = {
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
} satisfies Record<string, Bilingual>;
export type NotOpenCause = keyof typeof NOT_OPEN;

export const notOpen = (cause: NotOpenCause) => new Refusal(409, 'not_open', NOT_OPEN[cause]);

export const formRefusal = ({ field, message }: FormProblem) => invalidInput(field, message);

export const noTarget = (field: string) =>
  invalidInput(field, {
    ja: '大会と種目、またはイベントのどちらかを指定してください',
    en: 'Give either raceId and distanceId, or eventId',
  });

export const keyReused = () =>
  new Refusal(422, 'key_reused', {
    ja: '変更前の内容ですでに申し込みが完了しています。エントリー一覧をご確認ください',
    en: 'This request was already accepted with other details. Check your entries',
  });

export const wrongAmount = (feeYen: number) =>
  new Refusal(409, 'wrong_amount', {
    ja: `金額が参加料（${feeYen.toLocaleString('ja')}円）と一致しません`,
    en: `The amount is not the fee of ¥${feeYen.toLocaleString('en')}`,
  });

export const noPass = () =>
  new Refusal(404, 'no_pass', { ja: 'このエントリーに受付パスはありません', en: 'This entry has no pass' });
