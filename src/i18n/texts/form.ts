import { defineTexts } from '../textTree';

/** Who runs: companions, and the parts of the entry form that only some races use. */
export const formTexts = defineTexts({
  companions: {
    lead: {
      ja: '家族や仲間を登録しておくと、エントリーのときに選ぶだけで申し込めます。',
      en: 'Save the family and friends you enter, and choose them with a tap in the entry form.',
    },
    none: { ja: 'まだ登録がありません', en: 'No companions yet' },
    add: { ja: '家族・仲間を追加', en: 'Add a companion' },
    missing: { ja: '登録が見つかりません', en: 'This companion was not found' },
    needed: {
      ja: '氏名と生年月日は必須です。ほかの項目は、大会が求めるときに入力できます。ご本人の了承を得て登録してください。',
      en: 'A name and a birth date are needed; the rest can wait until a race asks. Save them with their permission.',
    },
    save: { ja: '保存する', en: 'Save' },
    saved: { ja: '保存しました', en: 'Saved' },
    remove: { ja: 'この登録を削除', en: 'Remove this companion' },
    removeQuestion: { ja: '{{name}}さんの登録を削除しますか？', en: 'Remove {{name}}?' },
    removeLead: {
      ja: '申し込み済みのエントリーはそのまま残ります。',
      en: 'Entries that are already made stay as they are.',
    },
    removeYes: { ja: '削除する', en: 'Remove' },
  },
  phoneHint: { ja: '18歳未満の方は空欄でもかまいません', en: 'May be left empty for somebody under 18' },
  age: { ja: '{{age}}歳', en: 'Age {{age}}' },
});
