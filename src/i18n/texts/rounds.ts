import { defineTexts } from '../textTree';

export const roundTexts = defineTexts({
  title: { ja: 'エントリー受付', en: 'Entry rounds' },
  method: {
    first_come: { ja: '先着', en: 'First come' },
    lottery: { ja: '抽選', en: 'Lottery' },
    elsewhere: { ja: '主催者受付', en: 'With the organiser' },
  },
  window: { ja: '{{opens}} 〜 {{closes}}', en: '{{opens}} – {{closes}}' },
  untilFull: { ja: '定員になり次第締切', en: 'Open until full' },
  anybody: { ja: 'どなたでも', en: 'Anybody' },
  residents: { ja: '{{prefectures}}にお住まいの方', en: 'Residents of {{prefectures}}' },
  fee: { ja: '参加料 {{fee}}', en: 'Fee: {{fee}}' },
  quota: { ja: '募集 {{quota}}', en: '{{quota}} places' },
  quotaEach: { ja: '募集 各種目{{quota}}', en: '{{quota}} places a distance' },
  result: { ja: '抽選結果 {{when}}', en: 'Result: {{when}}' },
  odds: { ja: '現在の倍率 {{ratio}}倍', en: '{{ratio}} applicants per place so far' },
  losers: { ja: '落選時は「{{round}}」の抽選へ', en: 'Those not drawn go on to {{round}}' },
  enter: { ja: 'この枠でエントリー', en: 'Enter in this round' },
  apply: { ja: 'この抽選に申し込む', en: 'Apply for this draw' },
});
