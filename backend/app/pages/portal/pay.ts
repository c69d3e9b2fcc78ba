import { z } from 'zod';
import { momentInWords } from '@domain/dateWording';
import { yenText } from '@domain/figures';
import { textUpTo } from '@domain/schemas/common';
import type { Entry } from '@domain/schemas/entry';
import type { Bilingual } from '@domain/vocabulary';
import { forGuests, type Routes } from '../../http/routes';
import { readPayPage, type PayPage } from '../../services/money/entryMoney';
import { recordPayment } from '../../services/entries/payments';
import { postForm } from '../kit/forms';
import { html, textLines, type Content } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { sendPage } from '../kit/page';
import { button, card, facts, heading, muted, notice } from '../kit/parts';

const LINK_EXPIRED = {
  ja: 'このリンクは有効期限が切れています。この画面を閉じて、アプリからもう一度開いてください。エントリーには影響ありません。',
  en: 'This link has expired. Close this page and open it again from the app. Your entry is not affected.',
};

const ENDINGS = {
  paid: {
    ja: 'お支払いを確認しました。この画面を閉じてアプリにお戻りください。',
    en: 'Your payment is confirmed. Close this page to go back to the app.',
  },
  expired: {
    ja: '支払期限を過ぎたため、お支払いいただけません。お振込み済みの場合は、確認をお待ちください。受付中で空きがあれば、アプリから再エントリーできます。',
    en: 'The deadline has passed, so do not pay. If you have paid already, wait for it to be seen. While entry is open and a place is left, you can enter again in the app.',
  },
  cancelled: {
    ja: 'この申し込みはキャンセルされています。お支払いは不要です。',
    en: 'This entry is cancelled. There is nothing to pay.',
  },
  called_off: {
    ja: '開催が中止されました。お支払いは不要です。',
    en: 'The organiser has cancelled it. There is nothing to pay.',
  },
  no_place: {
    ja: 'この申し込みには参加枠がないため、お支払いは不要です。',
    en: 'This entry has no place, so there is nothing to pay.',
  },
} satisfies Record<string, Bilingual>;

/** Why nothing is to be paid; null while money is awaited. */
function endingOf({ status, listing, dueYen }: Entry): keyof typeof ENDINGS | null {
  if (listing.disruption === 'cancelled') return 'called_off';
  if (dueYen > 0) return null;
  return status === 'paid' || status === 'expired' || status === 'cancelled' ? status : 'no_place';
}

function summary({ entry, dueInAllYen }: PayPage, say: Say) {
  const { listing, status, feeYen, paidYen, dueYen, refundDueYen, paymentDeadline, paymentReference } = entry;
  const name = say({ ja: listing.name, en: listing.nameEn ?? listing.name });
  const rows: [Bilingual, Content][] = [
    [{ ja: '種目', en: 'Distance' }, listing.distanceLabel],
    [{ ja: '入金済み', en: 'Received so far' }, dueYen > 0 && paidYen > 0 && yenText(paidYen)],
    [
      { ja: '支払期限', en: 'Pay by' },
      status !== 'paid' && paymentDeadline && say(momentInWords(paymentDeadline)),
    ],
    [{ ja: '支払番号', en: 'Payment reference' }, paymentReference],
    [{ ja: '返金予定額', en: 'Refund due' }, refundDueYen > 0 && yenText(refundDueYen)],
  ];
  const inAll = yenText(dueInAllYen);
  return [
    card(
      html`<p>${name}</p>
        <p class="figure">${yenText(dueYen || feeYen)}</p>`,
      facts(rows.filter(([, value]) => value).map(([label, value]) => [say(label), value])),
    ),
    dueYen > 0 &&
      dueInAllYen > dueYen &&
      notice(
        say({
          ja: `この大会の未払いは合計${inAll}です。この支払番号で、まとめて支払えます。`,
          en: `You owe ${inAll} for this race in all. One payment under this reference covers it.`,
        }),
      ),
  ];
}

const howToPay = (instructions: string, say: Say) => [
  heading(say({ ja: 'お支払い方法', en: 'How to pay' })),
  html`<p>${textLines(instructions)}</p>`,
  muted(
    say({
      ja: '銀行振込の場合は、振込人名の前に支払番号を入れてください。運営者が入金を確認すると、アプリの表示が「確定」に変わります。',
      en: 'For a bank transfer, put the payment reference before your name. The app shows the entry as confirmed once the operator has received your payment.',
    }),
  ),
];

const testPayment = (say: Say) =>
  postForm(
    '',
    muted(
      say({ ja: 'これはデモです。実際の請求は発生しません。', en: 'This is a demo. No money is charged.' }),
    ),
    button(say({ ja: 'テスト決済で支払う', en: 'Make a test payment' })),
  );

/** The link's token is the only credential here, and it is for one entry. */
export const payPages: Routes = async (server, { site }) => {
  const options = { config: forGuests, schema: { params: z.object({ token: textUpTo(200) }) } };

  async function pageOf(token: string, language: keyof Bilingual) {
    const entryId = site.portal.payments.entryOfPayToken(token);
    return entryId === undefined ? undefined : readPayPage(site, entryId, language);
  }

  server.get('/pay/:token', options, async ({ params, language }, reply) => {
    const say = sayIn(language);
    const frame = { title: say({ ja: 'お支払い', en: 'Payment' }), isInApp: true };
    const page = await pageOf(params.token, language);
    if (!page) return sendPage(reply.status(410), { ...frame, body: notice(say(LINK_EXPIRED), 'error') });
    const { entry, instructions } = page;
    const ending = endingOf(entry);
    return sendPage(reply, {
      ...frame,
      body: [
        ending && notice(say(ENDINGS[ending]), ending === 'paid' ? 'success' : 'error'),
        entry.listing.notice && notice(textLines(entry.listing.notice)),
        summary(page, say),
        !ending && [howToPay(instructions, say), site.settings.isDemo && testPayment(say)],
      ],
    });
  });

  if (!site.settings.isDemo) return;
  server.post('/pay/:token', options, async ({ params, language }, reply) => {
    const page = await pageOf(params.token, language);
    if (page && !endingOf(page.entry))
      await recordPayment(site, { entryId: page.entry.id, amountYen: page.dueInAllYen, source: 'test' });
    return reply.redirect(`${params.token}?lang=${language}`, 303);
  });
};
