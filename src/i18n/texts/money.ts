import { defineTexts } from '../textTree';

export const moneyTexts = defineTexts({
  title: { ja: 'お支払い', en: 'Payment' },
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
});
