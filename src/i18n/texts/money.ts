import { defineTexts } from '../textTree';

export const moneyTexts = defineTexts({
  title: { ja: 'お支払い', en: 'Payment' },
  paid: { ja: '入金額', en: 'Received' },
  due: { ja: '未払い額', en: 'To pay' },
  owedBack: { ja: '返金予定額', en: 'Owed to you' },
  repaid: { ja: '返金済み', en: 'Paid back' },
  payTogether: {
    ja: 'この大会の未払いは合計{{sum}}です。どれか1つの支払番号で、まとめて支払えます。',
    en: 'You owe {{sum}} for this race in all. One payment under any of your references covers it.',
  },
  howToPay: { ja: 'お支払い方法', en: 'How to pay' },
  copy: { ja: '{{label}}をコピー', en: 'Copy: {{label}}' },
  copied: { ja: '{{label}}をコピーしました', en: 'Copied: {{label}}' },
  notCopied: {
    ja: 'コピーできませんでした。長押しで選択してください',
    en: 'It could not be copied. Select the text instead',
  },
  saveReceipt: { ja: '領収書を保存', en: 'Save the receipt' },
  receiptName: { ja: '領収書', en: 'Receipt' },
  terms: {
    theFee: { ja: '参加料', en: 'the fee' },
    always: {
      ja: 'お支払い後にキャンセルした場合は、{{sum}}を全額返金します。',
      en: 'If you cancel after paying, you get {{sum}} back in full.',
    },
    until: {
      ja: '{{when}}までのキャンセルは、{{sum}}を全額返金します。それ以降は返金されません。',
      en: 'Cancel by {{when}} and you get {{sum}} back in full. After that nothing is refunded.',
    },
    never: {
      ja: 'お支払い後にキャンセルしても、{{sum}}は返金されません。',
      en: 'If you cancel after paying, {{sum}} is not refunded.',
    },
  },
  cancelling: {
    refunded: { ja: '{{sum}}を返金します。', en: 'You will get {{sum}} back.' },
    kept: { ja: 'お支払い済みの{{sum}}は返金されません。', en: 'The {{sum}} that you paid is not refunded.' },
  },
  refund: {
    needsAccount: {
      ja: '返金先の口座を登録してください。',
      en: 'Tell us which bank account to pay it into.',
    },
    onItsWay: { ja: '登録した口座に振り込みます。', en: 'It will be paid into the account that you gave.' },
    goesTo: {
      ja: '{{bank}}の口座（下4桁 {{digits}}）に振り込みます。',
      en: 'It will be paid into your {{bank}} account ending in {{digits}}.',
    },
    giveAccount: { ja: '返金先を登録する', en: 'Give a bank account' },
    changeAccount: { ja: '返金先を変更する', en: 'Change the account' },
    onLeaving: {
      ja: '{{sum}}の返金があります。返金が済むまで、お名前・メールアドレス・返金先の口座を保管します。口座が未登録の場合は、運営者からメールでご連絡します。',
      en: 'You are owed {{sum}}. We keep your name, email address and refund account until it is paid. If you gave no account, the operator will write to you.',
    },
  },
  account: {
    title: { ja: '返金先の口座', en: 'Refund account' },
    lead: {
      ja: '口座の情報は運営者だけが確認でき、返金が済むと消去します。',
      en: 'Only the operator sees this, and it is erased once you have been paid.',
    },
    bankName: { ja: '金融機関名', en: 'Bank' },
    bankCode: { ja: '金融機関コード（4桁）', en: 'Bank code (4 digits)' },
    codeHint: {
      ja: 'キャッシュカードや銀行のアプリで確認できます',
      en: "It is on your cash card, or in your bank's app",
    },
    branchCode: { ja: '店番号（3桁）', en: 'Branch code (3 digits)' },
    type: { ja: '預金種目', en: 'Account type' },
    types: {
      ordinary: { ja: '普通', en: 'Ordinary' },
      current: { ja: '当座', en: 'Current' },
      savings: { ja: '貯蓄', en: 'Savings' },
    },
    number: { ja: '口座番号', en: 'Account number' },
    holder: { ja: '口座名義（カナ）', en: 'Account holder (kana or A to Z)' },
    save: { ja: '登録する', en: 'Save the account' },
    saved: { ja: '返金先を登録しました', en: 'The account is saved' },
  },
  pinned: {
    offered: {
      ja: '空きが出ました。{{when}}までにお申し込みください',
      en: 'A place is offered. Accept by {{when}}',
    },
    pay: { ja: '{{sum}}を{{when}}までにお支払いください', en: 'Pay {{sum}} by {{when}}' },
    payRest: { ja: '差額の{{sum}}をお支払いください', en: '{{sum}} is still to pay' },
    expired: {
      ja: '支払期限切れです。{{when}}まで枠を確保しています',
      en: 'Expired. Your place is kept until {{when}}',
    },
    account: { ja: '{{sum}}の返金先を登録してください', en: 'Give an account for your refund of {{sum}}' },
    calledOff: { ja: '開催中止', en: 'Called off' },
    calledOffOwed: { ja: '開催中止。{{sum}}を返金します', en: 'Called off. You are owed {{sum}}' },
    calledOffAccount: {
      ja: '開催中止。{{sum}}の返金先を登録してください',
      en: 'Called off. Give an account for your refund of {{sum}}',
    },
    moved: { ja: '開催変更。現在の開催日は{{date}}です', en: 'Moved. Now listed for {{date}}' },
    more: { ja: 'ほか{{count}}件', en: '{{count}} more' },
  },
});
