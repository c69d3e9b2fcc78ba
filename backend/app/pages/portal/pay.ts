import { z } from 'zod';
import { momentInWords } from '@domain/dateWording';
import { textUpTo } from '@domain/schemas/common';
import type { Entry } from '@domain/schemas/entry';
import type { Bilingual, EntryStatus } from '@domain/vocabulary';
import { Refusal } from '../../core/refusal';
import { forGuests, type Routes } from '../../http/routes';
import { recordPayment } from '../../services/entries/payments';
import { findEntry } from '../../services/entries/readEntries';
import { readOperatorTexts } from '../../services/operatorTexts';
import { yen } from '../kit/format';
import { postForm } from '../kit/forms';
import { html, textLines, type Content } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { sendPage } from '../kit/page';
import { button, card, facts, notice } from '../kit/parts';

const linkExpired = () =>
  new Refusal(404, 'link_expired', {
    ja: 'このリンクは有効期限が切れています。アプリからもう一度開いてください',
    en: 'This link has expired. Open it again from the app',
  });

const NO_PLACE = {
  ja: '出走枠が決まっていないため、お支払いは不要です。',
  en: 'This entry has no place, so there is nothing to pay.',
};

const ENDINGS: Record<Exclude<EntryStatus, 'pending_payment'> | 'called_off', Bilingual> = {
  paid: {
    ja: 'お支払いを確認しました。この画面を閉じてアプリにお戻りください。',
    en: 'Your payment is confirmed. Close this page to go back to the app.',
  },
  expired: {
    ja: '支払期限を過ぎたため、お支払いいただけません。受付中で空きがあれば、アプリから再エントリーできます。',
    en: 'The deadline has passed, so do not pay. While entry is open and a place is left, you can enter again in the app.',
  },
  cancelled: {
    ja: 'この申し込みはキャンセルされています。お支払いは不要です。',
    en: 'This entry is cancelled. There is nothing to pay.',
  },
  applied: NO_PLACE,
  not_selected: NO_PLACE,
  waitlisted: NO_PLACE,
  offered: NO_PLACE,
  called_off: {
    ja: '開催が中止されました。お支払いは不要です。',
    en: 'The organiser has cancelled it. There is nothing to pay.',
  },
};

/** Why nothing is to be paid; null while the payment is awaited. */
function endingOf({ status, listing }: Entry) {
  if (status !== 'pending_payment') return status;
  return listing.disruption === 'cancelled' ? 'called_off' : null;
}

function summary({ listing, feeYen, paymentDeadline, paymentReference, refundDueYen }: Entry, say: Say) {
  const name = say({ ja: listing.name, en: listing.nameEn ?? listing.name });
  const rows: [Bilingual, Content][] = [
    [{ ja: '種目', en: 'Distance' }, listing.distanceLabel],
    [{ ja: '支払期限', en: 'Pay by' }, paymentDeadline && say(momentInWords(paymentDeadline))],
    [{ ja: '支払番号', en: 'Payment reference' }, paymentReference],
    [{ ja: '返金予定額', en: 'Refund due' }, refundDueYen > 0 && yen(refundDueYen)],
  ];
  return card(
    html`<p>${name}</p>
      <p class="figure">${yen(feeYen)}</p>`,
    facts(rows.filter(([, value]) => value).map(([label, value]) => [say(label), value])),
  );
}

const howToPay = (instructions: Bilingual, say: Say) =>
  html`<h2>${say({ ja: 'お支払い方法', en: 'How to pay' })}</h2>
    <p>${textLines(say(instructions))}</p>
    <p class="muted">
      ${say({
        ja: '運営者が入金を確認すると、アプリの表示が「確定」に変わります。',
        en: 'The app shows the entry as confirmed once the operator has received your payment.',
      })}
    </p>`;

const testPayment = (say: Say) =>
  postForm(
    '',
    html`<p class="muted">
      ${say({ ja: 'これはデモです。実際の請求は発生しません。', en: 'This is a demo. No money is charged.' })}
    </p>`,
    button(say({ ja: 'テスト決済で支払う', en: 'Make a test payment' })),
  );

/** The link's token is the only credential here, and it is for one entry. */
export const payPages: Routes = async (server, { site }) => {
  const options = { config: forGuests, schema: { params: z.object({ token: textUpTo(200) }) } };

  async function entryOf(token: string): Promise<Entry> {
    const entryId = site.portal.payments.entryOfPayToken(token);
    const entry = entryId && (await findEntry(site, entryId));
    if (!entry) throw linkExpired();
    return entry;
  }

  server.get('/pay/:token', options, async ({ params, language }, reply) => {
    const say = sayIn(language);
    const entry = await entryOf(params.token);
    const { paymentInstructions } = await readOperatorTexts(site.db);
    const ending = endingOf(entry);
    return sendPage(reply, {
      title: say({ ja: 'お支払い', en: 'Payment' }),
      isInApp: true,
      body: [
        ending && notice(say(ENDINGS[ending]), ending === 'paid' ? 'success' : 'error'),
        entry.listing.notice && notice(textLines(entry.listing.notice)),
        summary(entry, say),
        !ending && [howToPay(paymentInstructions, say), site.settings.isDemo && testPayment(say)],
      ],
    });
  });

  if (!site.settings.isDemo) return;
  server.post('/pay/:token', options, async ({ params, language }, reply) => {
    const entry = await entryOf(params.token);
    if (!endingOf(entry)) await recordPayment(site, { entryId: entry.id });
    return reply.redirect(`${params.token}?lang=${language}`, 303);
  });
};
