import { defineTexts } from '../textTree';

export const myTexts = defineTexts({
  clips: {
    toggle: { ja: '{{name}}をクリップ', en: 'Clip {{name}}' },
  },
});
