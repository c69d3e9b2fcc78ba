import { defineTexts } from '../textTree';

/** Lotteries, waiting and handing a place on. */
export const entryStageTexts = defineTexts({
  stage: {
    won: { ja: '当選・支払い待ち', en: 'Selected: payment pending' },
    released: { ja: '譲渡先を募集中', en: 'Released' },
    handed_on: { ja: '譲渡済み', en: 'Handed on' },
    offer_lapsed: { ja: '案内の期限切れ', en: 'Offer lapsed' },
    waiting_ended: { ja: 'キャンセル待ち終了', en: 'Waiting ended' },
    called_off: { ja: '開催中止', en: 'Called off' },
  },
  lead: {
    pending_payment: {
      ja: '期限までにお支払いいただくと確定します。',
      en: 'Pay by the deadline to keep your place.',
    },
    won: {
      ja: '期限までにお支払いいただくと、参加が確定します。',
      en: 'Pay by the deadline to take your place.',
    },
    paid: { ja: '参加が確定しています。', en: 'Your place is confirmed. See you on the day.' },
    applied: {
      ja: '結果はお知らせとメールでご連絡します。それまでお手続きは不要です。',
      en: 'We will send you the result as a notice and by mail. There is nothing to do until then.',
    },
    not_selected: {
      ja: '残念ながら、今回は落選となりました。ほかの受付があれば、そちらに申し込めます。',
      en: 'You were not drawn this time. If the race has a later round, you can enter that.',
    },
    waitlisted: {
      ja: '空きが出ると順番にご案内します。ご案内から24時間以内にお手続きください。',
      en: 'Freed places are offered in turn. You will have up to 24 hours to accept one.',
    },
    offered: {
      ja: '期限を過ぎると、枠は次の方へ移ります。',
      en: 'The place is kept for you until then, and then goes to the next who waits.',
    },
    offer_lapsed: {
      ja: '期限までにお手続きがなかったため、枠は次の方へ移りました。',
      en: 'The offer was not accepted in time, so the place has passed on.',
    },
    waiting_ended: {
      ja: '空きが出ないまま、キャンセル待ちの期間が終了しました。',
      en: 'No place came free before the waiting list closed.',
    },
    released: {
      ja: 'キャンセル待ちの方の支払いが済むまでは、あなたの枠のままです。譲渡が成立すると、参加料は返金されます。',
      en: 'The place is yours until somebody who waits has paid for it. Then your fee is refunded.',
    },
    handed_on: {
      ja: '枠はキャンセル待ちの方に引き継がれました。受付パスは使えません。',
      en: 'Somebody who waited has taken your place, so your pass is no longer valid.',
    },
    expired: {
      ja: '期限までにお支払いが確認できなかったため、申し込みは無効になりました。',
      en: 'No payment arrived by the deadline, so the entry has expired.',
    },
    cancelled: { ja: 'この申し込みはキャンセルされました。', en: 'This entry was cancelled.' },
    called_off: {
      ja: '開催中止のため、これ以上のお支払いは不要です。',
      en: 'It will not take place, so there is nothing more to pay.',
    },
  },
  keptUntil: {
    ja: '振込済みの方のために、{{when}}まで枠を確保しています',
    en: 'In case your transfer is on its way, the place is kept until {{when}}',
  },
  lottery: {
    apply: { ja: '抽選に申し込む', en: 'Apply for the draw' },
    received: { ja: '抽選の申し込みを受け付けました', en: 'You are in the draw' },
    won: { ja: '当選しました', en: 'You have been drawn' },
    odds: { ja: '現在の倍率', en: 'Applicants per place' },
    ratio: { ja: '{{ratio}}倍', en: '{{ratio}}' },
    soFar: { ja: '申込状況', en: 'So far' },
    counts: { ja: '募集 {{places}}・申込 {{applied}}', en: '{{applied}} applied for {{places}}' },
    drawing: {
      ja: '抽選中です。まもなく結果が出ます',
      en: 'The draw is being made. The result follows shortly',
    },
    passedOn: {
      ja: '先の抽選は落選となり、次の抽選に進んでいます。',
      en: 'You were not drawn in the earlier round, and are in this one now.',
    },
    waitsOn: {
      ja: '抽選は落選となり、抽選順でキャンセル待ちをしています。',
      en: 'You were not drawn, and wait in the drawn order.',
    },
    ifNotDrawn: { ja: '落選した場合', en: 'If not drawn' },
    willWait: { ja: 'キャンセル待ちをする', en: 'You wait for a place' },
  },
  draw: {
    title: { ja: '抽選のしくみと検証', en: 'Check the draw' },
    method: {
      ja: '抽選順は、ランダムな値（シード）と申込番号だけで決まります。シードのSHA-256は受付開始から、シードは抽選後に公開します。「シード:申込番号」のSHA-256が小さい順に当選となり、どなたでも同じ計算で確かめられます。',
      en: 'A random seed and the application numbers alone decide the order. The SHA-256 of the seed is public from the opening, and the seed after the draw. Places go in the order of the SHA-256 of SEED:NUMBER, lowest first, which anybody can work out again.',
    },
    number: { ja: '申込番号', en: 'Application number' },
    position: { ja: '抽選順位', en: 'Drawn position' },
    positionOf: { ja: '{{all}}件中 {{position}}番目', en: '{{position}} of {{all}}' },
    drawnAt: { ja: '抽選日時', en: 'Drawn' },
    seedHash: { ja: 'シードのSHA-256', en: 'SHA-256 of the seed' },
    seed: { ja: 'シード', en: 'Seed' },
    afterDraw: { ja: '抽選後に公開します', en: 'Published after the draw' },
    wholeOrder: { ja: 'すべての抽選順（JSON）', en: 'The whole order (JSON)' },
    agrees: {
      ja: 'この端末で検算しました。シードは公開されたSHA-256と一致します。',
      en: 'Checked on this device: the seed matches its published hash.',
    },
    ownAgrees: {
      ja: 'この端末で検算しました。シードは公開されたSHA-256と一致し、あなたと前後の方の順番も正しく並んでいます。',
      en: 'Checked on this device: the seed matches its published hash, and you stand in the right order with those next to you.',
    },
    disagrees: {
      ja: '検算の結果が公開内容と一致しません。運営者にお問い合わせください。',
      en: 'What was published does not agree with the seed. Please tell the operator.',
    },
    byOrganiser: {
      ja: 'この抽選は主催者が行い、その当選者名簿を反映しています。',
      en: 'The organiser made this draw and supplied the list of winners.',
    },
  },
  waiting: {
    available: { ja: '満員・キャンセル待ちできます', en: 'Full; you can join the waiting list' },
    received: { ja: 'キャンセル待ちに登録しました', en: 'You are on the waiting list' },
    position: { ja: '現在の順番', en: 'Your position' },
    number: { ja: '{{position}}番目', en: 'No. {{position}}' },
    line: { ja: 'キャンセル待ち {{position}}番目', en: 'No. {{position}} on the waiting list' },
    until: { ja: 'キャンセル待ちは{{when}}まで', en: 'The list closes: {{when}}' },
  },
  offer: {
    title: { ja: '空きが出ました', en: 'A place has come free' },
    answerBy: { ja: '回答期限 {{when}}', en: 'Answer by: {{when}}' },
    accept: { ja: 'この枠で参加する', en: 'Accept the place' },
  },
  wayOut: {
    applied: {
      label: { ja: '抽選の申し込みを取り消す', en: 'Withdraw from the draw' },
      question: { ja: '抽選の申し込みを取り消しますか？', en: 'Withdraw from the draw?' },
      message: {
        ja: '受付期間中であれば、もう一度申し込めます。',
        en: 'You can apply again while the round is open.',
      },
      confirm: { ja: '取り消す', en: 'Withdraw' },
      done: { ja: '抽選の申し込みを取り消しました', en: 'You have withdrawn from the draw' },
    },
    waitlisted: {
      label: { ja: 'キャンセル待ちをやめる', en: 'Leave the waiting list' },
      question: { ja: 'キャンセル待ちをやめますか？', en: 'Leave the waiting list?' },
      message: { ja: '今の順番には戻れません。', en: 'You cannot get this position back.' },
      confirm: { ja: 'やめる', en: 'Leave' },
      done: { ja: 'キャンセル待ちをやめました', en: 'You have left the waiting list' },
    },
    offered: {
      label: { ja: '辞退する', en: 'Decline the place' },
      question: { ja: 'この枠を辞退しますか？', en: 'Decline this place?' },
      message: { ja: '枠はすぐに次の方へ移ります。', en: 'It goes to the next who waits at once.' },
      confirm: { ja: '辞退を確定する', en: 'Decline' },
      done: { ja: '辞退しました', en: 'You have declined the place' },
    },
    release: {
      label: { ja: '枠を譲る', en: 'Release my place' },
      question: { ja: 'キャンセル待ちの方に枠を譲りますか？', en: 'Release your place to those who wait?' },
      message: {
        ja: '次の方の支払いが済むまでは、あなたの枠のままで、取り消すこともできます。譲渡が成立すると受付パスは無効になり、{{fee}}が返金されます。',
        en: 'It stays yours, and you can take this back, until the next runner has paid. Then your pass is void and you are refunded {{fee}}.',
      },
      confirm: { ja: '譲る', en: 'Release it' },
      done: { ja: '譲渡先の募集を始めました', en: 'Your place is on offer' },
    },
    takeBack: {
      label: { ja: '譲渡を取り消す', en: 'Take the release back' },
      question: { ja: '譲渡を取り消しますか？', en: 'Take the release back?' },
      message: {
        ja: '枠はあなたのままになり、どなたにも案内されません。',
        en: 'You keep your place, and it is offered to nobody.',
      },
      confirm: { ja: '取り消す', en: 'Take it back' },
      done: { ja: '譲渡を取り消しました', en: 'The place is no longer on offer' },
    },
    notNow: { ja: '戻る', en: 'Not now' },
    releaseUntil: {
      ja: '走れなくなったら、{{when}}までキャンセル待ちの方に譲れます。',
      en: 'If you cannot run, you can hand it to somebody who waits until {{when}}.',
    },
  },
  warning: {
    clashes: {
      ja: '同じ日または前後の日に予定があります',
      en: 'You have another entry on or next to this day',
    },
    dueBeforeResult: {
      ja: '結果より先に別の支払期限があります',
      en: "Another payment falls due before this draw's result",
    },
    drawnAfterPayment: {
      ja: '抽選結果より先に支払期限が来ます',
      en: "This payment falls due before a draw's result",
    },
  },
  enterAnother: { ja: 'ほかの人もエントリー', en: 'Enter somebody else' },
});
