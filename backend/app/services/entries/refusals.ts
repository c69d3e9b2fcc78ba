import { rejected, type Rejection } from '@domain/entries/rejection';
import { invalidInput, Refusal } from '../../core/refusal';

const STATUSES: Partial<Record<string, number>> = { invalid: 400, not_found: 404 };

export const refusalOf = ({ code, messages, field }: Rejection): Refusal =>
  new Refusal(STATUSES[code] ?? 409, code, messages, { field });

export const conflict = (code: Parameters<typeof rejected>[0]): Refusal => refusalOf(rejected(code));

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

export const noPass = () =>
  new Refusal(404, 'no_pass', { ja: 'このエントリーに受付パスはありません', en: 'This entry has no pass' });
