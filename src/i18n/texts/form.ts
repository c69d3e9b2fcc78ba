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

  me: { ja: '自分', en: 'Me' },
  newRunner: { ja: '新しい参加者', en: 'New runner' },
  whoRuns: { ja: '参加する人', en: 'Who runs' },
  enterOthers: { ja: '家族・仲間も申し込む', en: 'Enter family or friends too' },
  addRunner: { ja: '追加', en: 'Add somebody' },
  editDetails: { ja: '{{name}}さんの情報を変更', en: 'Edit the details of {{name}}' },
  addEntry: { ja: '別の種目も申し込む', en: 'Add another distance' },
  entryNumber: { ja: 'エントリー{{number}}', en: 'Entry {{number}}' },
  entryMade: { ja: '{{title}}は受け付けました', en: '{{title}} has gone through' },
  alreadyIn: { ja: 'ほかの人の分も、ここから申し込めます。', en: 'You can enter somebody else here.' },
  guardian: {
    ja: '18歳未満の参加者について、保護者が参加に同意している',
    en: 'A guardian consents for each runner under 18',
  },

  party: {
    person: { ja: '{{heads}}人1組（料金は1人分）', en: '{{heads}} runners, fee for each' },
    party: { ja: '{{heads}}人1組（料金は1組分）', en: '{{heads}} runners, one fee for all' },
  },
  partyHint: { ja: '{{heads}}人を走る順に選んでください', en: 'Choose {{heads}} runners, in running order' },
  partiesLeft: { ja: '残り{{left}}組', en: 'Room for {{left}} more' },
  runningOrder: { ja: '走順', en: 'Running order' },
  runEarlier: { ja: '{{name}}の走順を上げる', en: 'Move {{name}} earlier' },
  teamName: { ja: 'チーム名', en: 'Team name' },
  optionalTeamName: { ja: 'チーム名（任意）', en: 'Team name (optional)' },
  wholeParty: { ja: '1組分', en: 'For the whole party' },

  division: { ja: '部門', en: 'Division' },
  divisionHint: { ja: '生年月日と性別から決まります', en: 'Follows from the birth date and sex' },
  ageOnRaceDay: { ja: '大会当日は{{age}}歳です', en: 'Age {{age}} on race day' },

  optional: { ja: '{{label}}（任意）', en: '{{label}} (optional)' },
  noOption: { ja: '選択しない', en: 'None' },
  stockLeft: { ja: '残り{{left}}', en: '{{left}} available' },
  soldOut: { ja: '完売', en: 'Sold out' },

  address: {
    title: { ja: '住所', en: 'Address' },
    japan: {
      name: { ja: '日本国内', en: 'In Japan' },
      country: { ja: '国・地域', en: 'Country' },
      postalCode: { ja: '郵便番号', en: 'Postal code' },
      city: { ja: '市区町村・町名', en: 'City and district' },
      street: { ja: '番地・建物名', en: 'Number and building' },
    },
    abroad: {
      name: { ja: '海外', en: 'Abroad' },
      country: { ja: '国・地域', en: 'Country' },
      postalCode: { ja: '郵便番号（任意）', en: 'Postal code (optional)' },
      city: { ja: '都市・州', en: 'City and state' },
      street: { ja: '番地・通り・建物名', en: 'Street address' },
    },
    prefecture: { ja: '都道府県', en: 'Prefecture' },
    choosePrefecture: { ja: '都道府県を選ぶ', en: 'Choose the prefecture' },
    lookup: { ja: '7桁を入力すると、町名まで入ります', en: 'Its 7 digits fill in the prefecture and town' },
    unknownCode: {
      ja: 'この郵便番号は見つかりませんでした。正しければ、住所を入力してください',
      en: 'We do not know this code. If it is right, type the address',
    },
    lookupFailed: {
      ja: '住所を検索できませんでした。入力してください',
      en: 'It could not be looked up. Type the address',
    },
  },

  round: { ja: '受付', en: 'Round' },
  method: { first_come: { ja: '先着', en: 'First come' }, lottery: { ja: '抽選', en: 'Lottery' } },
  eligible: { ja: 'この受付の対象者です', en: 'I may enter in this round' },
  lottery: {
    submit: { ja: '抽選に申し込む', en: 'Apply for the draw' },
    fee: { ja: '当選した場合の参加料', en: 'Fee if you are drawn' },
    result: { ja: '抽選結果', en: 'Result' },
    lead: {
      ja: '抽選のため、申し込んでも参加できるとは限りません。参加料がかかるのは当選した場合だけです。',
      en: 'This is a lottery: applying gives you no place, and costs nothing unless you are drawn.',
    },
    wait: { ja: '落選したらキャンセル待ちをする', en: 'Join the waiting list if I am not drawn' },
    waitHint: {
      ja: '空きが出たら、抽選の順にご案内します',
      en: 'Freed places are offered in the drawn order',
    },
  },
  full: {
    mayWait: {
      ja: '現在は満員です。送信した時点でも空きがなければ、キャンセル待ちを選べます。',
      en: 'It is full. If it still is when you submit, you can join the waiting list.',
    },
    noWaiting: {
      ja: '現在は満員です。空きが出ていなければ、申し込みは受け付けられません。',
      en: 'It is full. Unless a place has come free, your submission will be refused.',
    },
    offer: {
      ja: '空きが出たら先着順にお知らせします。待っている間、料金はかかりません。',
      en: 'You can wait for a place to come free. Waiting costs nothing.',
    },
    join: { ja: 'キャンセル待ちに登録する', en: 'Join the waiting list' },
  },

  feeFrom: { ja: '{{fee}}〜', en: 'from {{fee}}' },
  feeBy: {
    distance: { ja: '種目によって異なります', en: 'Depends on the distance' },
    runners: { ja: '参加する人によって異なります', en: 'Depends on who runs' },
    division: { ja: '部門によって異なります', en: 'Depends on the division' },
    organiser: { ja: '未定', en: 'TBA' },
  },
  total: { ja: '合計', en: 'Total' },

  change: {
    open: { ja: '申し込み内容を変更', en: 'Change this entry' },
    until: { ja: '{{when}}まで変更できます', en: 'Until {{when}}' },
    save: { ja: '変更を保存する', en: 'Save changes' },
    saved: { ja: '変更を保存しました', en: 'Your entry has been changed' },
    undo: { ja: '変更前の内容に戻す', en: 'Start again from the entry' },
    unsaved: { ja: 'エントリーは変更されていません。', en: 'Your entry is as it was.' },
    closed: { ja: 'このエントリーは変更できません', en: 'This entry can no longer be changed' },
    dearer: {
      ja: '変更前（{{agreed}}）より{{difference}}高くなります',
      en: '{{difference}} more than before ({{agreed}})',
    },
    cheaper: {
      ja: '変更前（{{agreed}}）より{{difference}}安くなります',
      en: '{{difference}} less than before ({{agreed}})',
    },
    owes: { ja: '保存後に差額をお支払いください。', en: 'You pay the difference after saving.' },
    isOwed: { ja: '差額は返金されます。', en: 'The difference is refunded.' },
  },
  alsoEntered: { ja: '同じ大会の申し込み: {{distance}}', en: 'Also entered: {{distance}}' },
  question: { ja: '主催者の質問', en: "Organiser's question" },
  guardianConsent: { ja: '保護者の同意', en: "Guardian's consent" },
  consentGiven: { ja: '同意済み', en: 'Given' },

  pass: {
    swipe: {
      ja: '左右にスワイプすると、ほかの人のパスを表示します',
      en: "Swipe sideways for the others' passes",
    },
    startBlock: { ja: 'スタートブロック', en: 'Start block' },
  },
});
