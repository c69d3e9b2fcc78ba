import type { Bilingual } from '@domain/vocabulary';
import type { DeskVerdict } from '../../../services/raceDay/desk';

export type Outcome = DeskVerdict | 'undone';

export const OUTCOMES: Record<Outcome, Bilingual> = {
  valid: { ja: '有効です。受付しました。', en: 'Valid. The runner is checked in.' },
  undone: { ja: '受付を取り消しました。', en: 'The check-in is undone.' },
  already_used: { ja: 'このパスは使用済みです。', en: 'This pass is already used.' },
  unpaid: { ja: '入金が確認されていません。', en: 'This entry is not paid.' },
  cancelled: { ja: 'この申し込みはキャンセルされています。', en: 'This entry is cancelled.' },
  called_off: {
    ja: 'この大会は中止されたため、パスは無効です。',
    en: 'This race is cancelled, so its passes are void.',
  },
  other_race: {
    ja: '別の大会のパスです。使用済みにはしていません。',
    en: 'This pass is for another race. It has not been used up.',
  },
  unknown: { ja: 'このコードは有効なパスではありません。', en: 'This code is not one of our passes.' },
};

export const OUTCOME_NAMES = Object.keys(OUTCOMES) as Outcome[];

export const WORDS = {
  choose: { ja: '受付する大会を選んでください。', en: 'Choose the race that this desk is for.' },
  noRaces: { ja: '申込のある、これからの大会はありません。', en: 'No coming race has entries.' },
  race: { ja: '大会', en: 'Race' },
  date: { ja: '開催日', en: 'Date' },
  cancelled: { ja: '中止', en: 'Cancelled' },
  code: {
    ja: 'パスのコード、氏名、フリガナ、ゼッケン、支払番号',
    en: 'Pass code, name, kana, bib or reference',
  },
  check: { ja: '確認する', en: 'Check' },
  camera: { ja: 'カメラで読む', en: 'Use the camera' },
  noCamera: {
    ja: 'カメラを使えません。ブラウザでカメラを許可し、https のアドレスで開いてください。氏名やゼッケンでも探せます。',
    en: 'The camera cannot be used. Allow it in the browser, and open this page by its https address. A name or a bib works too.',
  },
  noMatch: { ja: 'この大会に、該当する参加者はいません。', en: 'Nobody in this race matches.' },
  come: { ja: '受付済み', en: 'Checked in:' },
  otherRace: { ja: '別の大会を選ぶ', en: 'Choose another race' },
  checkIn: { ja: '受付する', en: 'Check in' },
  undo: { ja: '受付を取り消す', en: 'Undo check-in' },
  open: { ja: '申込を開く', en: 'Open the entry' },
};

export const DESK_HELP = [
  {
    ja: 'パスのQRコードをカメラかスキャナーで読むと、すぐに受付済みになります。同じパスは、別の窓口でも2回目から「使用済み」と出ます。',
    en: "Reading a pass's QR code, by camera or scanner, checks its runner in at once. From then on every desk is told that it is used.",
  },
  {
    ja: 'パスがない人は、氏名、フリガナ、ゼッケン、支払番号で探して「受付する」を押します。間違えたら取り消せます。',
    en: 'Find a runner without a pass by name, kana, bib or reference, and press Check in. A mistake can be undone.',
  },
];
