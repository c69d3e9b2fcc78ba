import { defineTexts } from '../textTree';
import { entryStageTexts } from './entryStages';

export const entryTexts = defineTexts({
  ...entryStageTexts,

  // What is worded differently for a race and for an event.
  race: {
    enter: { ja: 'エントリーする', en: 'Enter' },
    again: { ja: '再エントリー', en: 'Enter again' },
    submit: { ja: 'エントリーを確定する', en: 'Submit entry' },
    view: { ja: 'エントリーを確認', en: 'View entry' },
    entered: { ja: 'エントリー済みです', en: 'You have entered' },
    received: { ja: 'エントリーを受け付けました', en: 'Entry received' },
    details: { ja: '大会の詳細', en: 'Race details' },
    cancel: { ja: 'エントリーをキャンセル', en: 'Cancel entry' },
    cancelQuestion: { ja: 'エントリーをキャンセルしますか？', en: 'Cancel this entry?' },
    cancelled: { ja: 'エントリーをキャンセルしました', en: 'Your entry is cancelled' },
    cancelLimit: { ja: 'キャンセルは大会前日まで可能です。', en: 'You can cancel until race day begins.' },
  },
  event: {
    enter: { ja: '申し込む', en: 'Apply' },
    again: { ja: 'もう一度申し込む', en: 'Apply again' },
    submit: { ja: '申し込みを確定する', en: 'Submit application' },
    view: { ja: '申し込みを確認', en: 'View application' },
    entered: { ja: '申し込み済みです', en: 'You have applied' },
    received: { ja: '申し込みを受け付けました', en: 'Application received' },
    details: { ja: 'イベントの詳細', en: 'Event details' },
    cancel: { ja: '申し込みをキャンセル', en: 'Cancel application' },
    cancelQuestion: { ja: '申し込みをキャンセルしますか？', en: 'Cancel this application?' },
    cancelled: { ja: '申し込みをキャンセルしました', en: 'Your application is cancelled' },
    cancelLimit: { ja: 'キャンセルは開始時刻まで可能です。', en: 'You can cancel until the event starts.' },
  },

  barrier: {
    cancelled: { ja: '開催中止のため申し込みできません', en: 'Called off by the organiser' },
    moved: { ja: '日程変更のため受付を停止しています', en: 'Entry is stopped because the date has changed' },
    entered_elsewhere: { ja: '申し込みは主催者が受け付けています', en: 'The organiser takes the entries' },
    no_fee: {
      ja: '参加料が未定のため、アプリからは申し込めません',
      en: 'The fee is not announced, so it cannot be entered here',
    },
    unannounced: { ja: '受付期間はまだ発表されていません', en: 'The entry period has not been announced' },
    closed: { ja: '受付は終了しました', en: 'Entry has closed' },
  },
  disrupted: {
    cancelled: { ja: '開催が中止されました', en: 'The organiser has cancelled it' },
    moved: { ja: '日程が変更されました', en: 'The date has changed' },
  },
  notice: { ja: '主催者からのお知らせ', en: 'Notice from the organiser' },
  organiserSite: { ja: '主催者サイト', en: "Organiser's site" },
  opensIn: { ja: '受付開始まであと{{time}}', en: 'Opens in {{time}}' },
  fullNow: { ja: '現在は満員です', en: 'No places are left at the moment' },
  lapsed: { ja: '前回の申し込みは支払期限切れです', en: 'Your earlier entry expired unpaid' },

  draft: {
    prepare: { ja: '事前入力する', en: 'Prepare entry' },
    resume: { ja: '入力内容を確認', en: 'Review draft' },
    title: { ja: '受付開始前に入力しておけます', en: 'Fill this in before entry opens' },
    lead: {
      ja: '保存するとこの大会をクリップし、受付開始の10分前にお知らせします。自動では送信されません。',
      en: 'Saving clips the race and reminds you 10 minutes before it opens. Nothing is submitted for you.',
    },
    save: { ja: '確認して保存', en: 'Check and save' },
    ready: { ja: '下書きを保存しました（未エントリー）', en: 'Draft saved. You have not entered yet' },
    savedWithProblems: {
      ja: '下書きを保存しました。入力内容をご確認ください',
      en: 'Draft saved. Please check the marked fields',
    },
    discard: { ja: '下書きを削除', en: 'Discard draft' },
    discardYes: { ja: '削除する', en: 'Discard' },
    discardQuestion: { ja: '入力した内容を削除しますか？', en: 'Discard what you have filled in?' },
  },

  form: {
    shirt: { ja: 'Tシャツのサイズ', en: 'T-shirt size' },
    finishTime: { ja: '予想タイム', en: 'Estimated finish time' },
    finishHint: { ja: '制限時間は{{limit}}です', en: 'The time limit is {{limit}}' },
    finishMissing: { ja: '予想タイムを入力してください', en: 'Enter your estimated finish time' },
    runner: { ja: '参加者情報', en: 'Runner details' },
    runnerLead: {
      ja: '入力内容は保存され、次回から自動で入力されます。',
      en: 'These are saved, and filled in for you next time.',
    },
    payment: { ja: 'お支払い', en: 'Payment' },
    terms: { ja: '申込規約', en: 'Entry terms' },
    agree: { ja: '申込規約に同意する', en: 'I agree to the entry terms' },
    deadlineRule: {
      ja: '支払期限を過ぎると、申し込みは無効になります。',
      en: 'If you have not paid by then, you lose the place.',
    },
    confirmedAtOnce: { ja: '申し込みと同時に確定します。', en: 'Your place is confirmed at once.' },
  },
  runner: {
    name: { ja: '氏名', en: 'Full name' },
    nameKana: { ja: 'フリガナ', en: 'Name in kana' },
    birthDate: { ja: '生年月日', en: 'Birth date' },
    sex: { ja: '性別', en: 'Sex' },
    phone: { ja: '電話番号', en: 'Phone' },
    emergencyName: { ja: '緊急連絡先の氏名', en: 'Emergency contact' },
    emergencyPhone: { ja: '緊急連絡先の電話番号', en: "Emergency contact's phone" },
    birthDateHint: { ja: '西暦8桁（例: 19900401）', en: 'Year, month and day, such as 19900401' },
  },
  sex: {
    female: { ja: '女性', en: 'Female' },
    male: { ja: '男性', en: 'Male' },
    other: { ja: 'その他', en: 'Other' },
  },

  sending: {
    busy: { ja: '混み合っています', en: 'The server is busy' },
    silent: { ja: '応答を確認できませんでした', en: 'No answer came back' },
    againIn: {
      ja: '{{seconds}}秒後に再送信します。二重に申し込まれることはありません。',
      en: 'Sending again in {{seconds}} s. You will not be entered twice.',
    },
    stop: { ja: '再送信をやめる', en: 'Stop retrying' },
    unconfirmed: { ja: '申し込みの完了を確認できていません', en: 'Your entry is not confirmed' },
    kept: { ja: '二重に申し込まれることはありません。', en: 'You will not be entered twice.' },
    tryAgain: {
      ja: '入力内容は保存されています。もう一度送信しても、二重に申し込まれることはありません。',
      en: 'Your answers are kept. Submit again: you will not be entered twice.',
    },
  },

  confirmed: { ja: '申し込み確定', en: 'Confirmed' },
  payBy: { ja: '支払期限', en: 'Payment deadline' },
  payByLine: { ja: '支払期限 {{when}}', en: 'Payment due: {{when}}' },
  pay: { ja: 'ポータルで支払う', en: 'Pay on portal' },
  atVenue: { ja: '参加料{{fee}}は当日会場でお支払いください。', en: 'Pay {{fee}} at the venue on the day.' },
  earlierAnswers: {
    ja: '変更前の内容で申し込みが完了していました。内容をご確認ください',
    en: 'Your first submission had gone through, without your later changes. Please check it',
  },
  refundDue: { ja: '返金予定 {{amount}}', en: 'Refund due: {{amount}}' },
  showPass: { ja: '受付パスを表示', en: 'Show check-in pass' },
  bib: { ja: 'ゼッケン番号', en: 'Bib number' },
  reference: { ja: '支払番号', en: 'Payment reference' },
  enteredAt: { ja: '申込日時', en: 'Submitted' },
  answers: { ja: '申し込み内容', en: 'What you submitted' },
  agreedTerms: { ja: '同意した規約', en: 'Terms you agreed to' },
  cancelWarning: {
    ja: '確保している枠は解放されます。定員に達すると、申し込み直すことはできません。',
    en: 'Your place goes to somebody else, and you may not get it back.',
  },
  cancelYes: { ja: 'キャンセルする', en: 'Yes, cancel it' },
  cancelNo: { ja: 'キャンセルしない', en: 'Keep it' },
  missing: { ja: '申し込みが見つかりません', en: 'This entry was not found' },
  allEntries: { ja: '参加予定の一覧', en: 'All upcoming entries' },
  none: { ja: 'エントリーはまだありません', en: 'No entries yet' },
  noneComing: { ja: '参加予定はありません', en: 'Nothing coming up' },
  noneLead: { ja: '次に走る大会を見つけましょう。', en: 'Find your next race.' },
  ended: { ja: '終了した申し込み', en: 'Cancelled, expired and not drawn' },
});
