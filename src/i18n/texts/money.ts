import { defineTexts } from '../textTree';

export const moneyTexts = defineTexts({
  title: { ja: 'お支払い', en: 'Payment' },
});
