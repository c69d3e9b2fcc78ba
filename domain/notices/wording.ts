import { dateInWords, momentInWords } from '../dateWording';
import { yenText } from '../figures';
import type { Bilingual, Language } from '../vocabulary';
import type { Notice } from './notice';

/** The result in a few words, then the sentences that explain it. */
type Lines = [headline: Bilingual, ...sentences: (Bilingual | false)[]];

const say = (ja: string, en: string): Bilingual => ({ ja, en });

const CONFIRMED = say('エントリーは確定しています。', 'Your place is confirmed.');

function pleasePay({ dueYen, payBy = null }: { dueYen: number; payBy?: string | null }): Bilingual | false {
  if (dueYen <= 0) return false;
  const sum = yenText(dueYen);
  if (!payBy) return say(`${sum}をお支払いください。`, `Please pay ${sum}.`);
  const when = momentInWords(payBy);
  return say(`${when.ja}までに${sum}をお支払いください。`, `Pay ${sum} by ${when.en} to keep your place.`);
}

const owedBack = ({ refundDueYen }: { refundDueYen: number }): Bilingual | false =>
  refundDueYen > 0 &&
  say(
    `${yenText(refundDueYen)}を返金します。アプリのエントリー詳細で返金先の口座を登録してください。`,
    `You are owed ${yenText(refundDueYen)}. Give your bank account on the entry in the app.`,
  );

const ranOut = ({ soldOut = [] }: { soldOut?: string[] }): Bilingual | false =>
  soldOut.length > 0 &&
  say(
    `「${soldOut.join('」「')}」は残りがないため、お申し込みと料金から外しました。`,
    `Sold out, and taken off your entry and its total: ${soldOut.join(', ')}.`,
  );

const AFTER_LOSING = {
  none: false,
  waiting: say(
    '抽選の順でキャンセル待ちに登録しました。',
    'You are on the waiting list, in the drawn order.',
  ),
  next_round: say('お申し込みは次の抽選に引き継がれます。', 'Your application goes into the next draw.'),
} as const;

function linesOf(notice: Exclude<Notice, { kind: 'message' }>): Lines {
  switch (notice.kind) {
    case 'entered':
      return [say('エントリー受付', 'Entry received'), pleasePay(notice) || CONFIRMED];
    case 'applied': {
      const when = notice.resultAt && momentInWords(notice.resultAt);
      return [
        say('抽選申込受付', 'Application received'),
        when
          ? say(`抽選結果は${when.ja}にお知らせします。`, `The result comes on ${when.en}.`)
          : say('抽選結果は決まり次第お知らせします。', 'We will tell you the result after the draw.'),
      ];
    }
    case 'won':
      return [
        say('当選', 'Selected'),
        say('抽選の結果、当選しました。', 'You were selected in the draw.'),
        ranOut(notice),
        pleasePay(notice) || CONFIRMED,
      ];
    case 'lost':
      return [
        say('落選', 'Not selected'),
        say('抽選の結果、残念ながら落選となりました。', 'We are sorry: you were not selected in the draw.'),
        AFTER_LOSING[notice.next],
      ];
    case 'waitlisted':
      return [
        say('キャンセル待ち受付', 'On the waiting list'),
        say('空きが出て順番が来たらお知らせします。', 'We will tell you when a place comes to you.'),
      ];
    case 'offered': {
      const until = momentInWords(notice.until);
      return [
        say('空きが出ました', 'A place is offered to you'),
        say(
          `${until.ja}までにアプリで申し込んでください。過ぎると次の方にご案内します。`,
          `Accept it in the app by ${until.en}. After that it goes to the next who waits.`,
        ),
        ranOut(notice),
      ];
    }
    case 'offer_lapsed':
      return [
        say('ご案内の期限切れ', 'Offer lapsed'),
        say(
          '期限までにお申し込みがなかったため、ご案内を終了しました。',
          'The offer was not accepted in time.',
        ),
      ];
    case 'offer_withdrawn':
      return [
        say('ご案内の取り消し', 'Offer withdrawn'),
        say(
          '出走権の譲渡が取り消されたため、キャンセル待ちの元の順番に戻りました。お支払いは不要です。',
          'The runner who had released the place has kept it. You are back where you were in the queue, with nothing to pay.',
        ),
      ];
    case 'waiting_ended':
      return [
        say('キャンセル待ち終了', 'Waiting list closed'),
        say('期限までに空きをご案内できませんでした。', 'No place came free in time.'),
      ];
    case 'paid':
      return [say('入金確認', 'Payment received'), CONFIRMED, owedBack(notice)];
    case 'short':
      return [
        say('入金額不足', 'Payment short'),
        say('ご入金を確認しましたが、金額が不足しています。', 'Your payment arrived, but it was too little.'),
        pleasePay(notice),
      ];
    case 'payment_corrected':
      return [
        say('入金記録の訂正', 'Payment record corrected'),
        say('運営者が入金の記録を訂正しました。', 'The operator has corrected the record of a payment.'),
        pleasePay(notice),
        owedBack(notice),
      ];
    case 'payment_reminder':
      return [
        say('お支払い期限が近づいています', 'Payment due soon'),
        pleasePay(notice),
        say('お振込み済みの場合はご容赦ください。', 'If you have just paid, there is nothing to do.'),
      ];
    case 'expired':
      return [
        say('支払期限切れ', 'Entry expired'),
        say('期限までに入金を確認できませんでした。', 'We did not see your payment by the deadline.'),
        say(
          'お振込み済みの場合は、もう一度支払わずに確認をお待ちください。',
          'If you have made the transfer, do not pay again: we will tell you when it is seen.',
        ),
      ];
    case 'cancelled':
      return [
        say('キャンセル完了', 'Entry cancelled'),
        say('エントリーをキャンセルしました。', 'Your entry is cancelled.'),
        owedBack(notice),
      ];
    case 'changed':
      return [
        say('エントリー内容の変更', 'Entry changed'),
        say('変更後の内容はアプリで確認できます。', 'The app shows it as it now stands.'),
        pleasePay(notice),
        owedBack(notice),
      ];
    case 'released':
      return [
        say('出走権の譲渡を受付', 'Place released'),
        say(
          'キャンセル待ちの方のお支払いが済むまで、出走権はあなたのものです。',
          'The place stays yours until somebody who waited has paid for it.',
        ),
      ];
    case 'release_taken_back':
      return [say('譲渡の取り消し', 'Release taken back'), CONFIRMED];
    case 'release_ended':
      return [
        say('譲渡不成立', 'Place not handed on'),
        say('期限までに譲渡先が決まりませんでした。', 'Nobody took your place in time.'),
        CONFIRMED,
      ];
    case 'handed_on':
      return [
        say('譲渡成立', 'Place handed on'),
        say(
          '出走権をお譲りしました。パスは使えません。',
          'Somebody has taken your place. Your pass is void.',
        ),
        owedBack(notice),
      ];
    case 'refund_due':
      return [say('返金のご案内', 'Refund due'), owedBack(notice)];
    case 'refund_paid':
      return [
        say('返金完了', 'Refund paid'),
        say(`${yenText(notice.yen)}を返金しました。`, `We have paid back ${yenText(notice.yen)}.`),
      ];
    case 'called_off':
      return [
        say('開催中止', 'Called off'),
        say('主催者が開催を中止しました。', 'The organiser has called it off.'),
        owedBack(notice),
      ];
    case 'reinstated':
      return [
        say('中止の取り消し', 'Going ahead'),
        say(
          '開催の中止は取り消されました。お申し込みは元どおり有効です。',
          'It is no longer called off, and your entry stands again.',
        ),
        pleasePay(notice),
      ];
    case 'moved': {
      const day = dateInWords(notice.date);
      return [
        say('開催の変更', 'Moved'),
        say(
          `主催者が開催を変更しました。現在の開催日は${day.ja}です。エントリーはそのまま有効です。`,
          `The organiser has moved it. It is now listed for ${day.en}. Your entry stands.`,
        ),
      ];
    }
  }
}

export interface NoticeWords {
  title: string;
  body: string;
}

export interface NoticeSubject {
  /** Of the race or event. */
  name: string;
  /** For a notice of the kind `message`. */
  message: NoticeWords | null;
}

/** The title gives the result itself and the race, so that a mail's subject says it all. */
export function wordNotice(
  notice: Notice,
  { name, message }: NoticeSubject,
  language: Language,
): NoticeWords {
  const titled = (headline: string) =>
    language === 'ja' ? `【${headline}】${name}` : `${headline}: ${name}`;
  if (notice.kind === 'message') return { title: titled(message?.title ?? ''), body: message?.body ?? '' };
  const [headline, ...sentences] = linesOf(notice);
  return {
    title: titled(headline[language]),
    body: sentences
      .flatMap((sentence) => (sentence ? sentence[language] : []))
      .join(language === 'ja' ? '' : ' '),
  };
}
