export const DISTANCE_HELP = [
  {
    ja: '年齢や性別の区分は、種目ではなく「部門」にします。部門は種目の定員を共有し、申込時に自動で選ばれます。',
    en: "Make age and sex classes divisions, not distances. Divisions share their distance's capacity, and the entry form picks the one that fits.",
  },
  {
    ja: 'ペアやリレーは「人数」を 2 や 4-10 とします。定員は組の数です。時間走は、距離を空欄にして制限時間を入れます。',
    en: 'For a pair or a relay, give a party size such as 2 or 4-10. Its capacity counts parties. For a timed run, leave the length blank and give the time limit.',
  },
  {
    ja: '定員は、確保済みの枠より少なくできません。申込のある種目は削除できず、距離の変更には確認が必要です。',
    en: 'A capacity cannot go below the places that are held. A distance with entries cannot be removed, and changing its length asks first.',
  },
];

export const ROUND_HELP = [
  {
    ja: '受付が1回の先着順なら、ここへの登録は不要です。「基本情報」の受付開始・受付終了が使われます。',
    en: 'A race with one first-come window needs no round: the opening and closing under Details apply.',
  },
  {
    ja: '先行受付、地元枠、抽選などがあるときは、一般の受付も含めてすべて登録します。募集人数は種目ごとの枠で、締切後の残りは他の受付に回ります。',
    en: 'With an early round, a local one or a lottery, list every round, the general one too. A quota is for each distance, and what it leaves goes to the other rounds.',
  },
  {
    ja: '抽選は、抽選結果日時に自動で行われます。空欄なら、締切後に「今すぐ抽選」するか、主催者の当選者リストを取り込みます。',
    en: "A lottery is drawn at its result time. Without one, draw it after it closes, or upload the organiser's own list of winners.",
  },
];

export const QUESTION_HELP = [
  {
    ja: '申込画面で、参加者ひとりずつに尋ねます。選択肢がなければ自由記入です。回答は申込者の書き出しに入ります。',
    en: "The entry form asks each participant. A question without options takes free text. The answers are in the entrants' export.",
  },
  {
    ja: 'シャトルバスや駐車場は、選択肢に料金と数量を付けます。数量を超えて売れることはありません。',
    en: 'For a shuttle or parking, give an option a price and a stock. A stock is never oversold.',
  },
];
