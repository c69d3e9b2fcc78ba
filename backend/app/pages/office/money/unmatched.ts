import { yenText } from '@domain/figures';
import type { Likeness } from '@domain/money/matching';
import { idParams } from '@domain/schemas/common';
import { tokyoDate } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import type { Routes } from '../../../http/routes';
import { OUTCOME_WORDS } from '../../../imports/statements/importStatement';
import { alreadyDealtWith, isUnmatched } from '../../../services/money/correcting';
import { listUnmatched } from '../../../services/money/queue';
import { hidden, postForm } from '../../kit/forms';
import { html } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { button, card, linkButton, muted, notice, row, table } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { typedValues } from '../../kit/submission';
import { help, nextPageLink, officePath, pageQuery, sendOfficePage } from '../frame';
import { correctAsEditor, entryIdOfReference, markForm } from './corrections';
import { entryLink, MONEY, sliceOf } from './moneyParts';

const CARDS_A_PAGE = 25;

const LIKENESSES: Record<Likeness, Bilingual> = {
  reference: { ja: '支払番号が近い', en: 'a similar reference' },
  name: { ja: '名前が同じ', en: 'the same name' },
  amount: { ja: '金額が同じ', en: 'the same amount' },
};

const HEADINGS = [
  MONEY.reference,
  MONEY.name,
  MONEY.listing,
  { ja: '未払い額', en: 'Due' },
  { ja: '理由', en: 'Why' },
  MONEY.action,
];

const HELP = [
  {
    ja: 'だれの入金か確実でないものは、推測せずにここに残します。候補から選ぶか、支払番号を入力してください。',
    en: 'Money waits here when it is not certain whose it is. Choose one of the likely entries, or type a reference.',
  },
  {
    ja: '利息など参加料でない入金は「参加料ではない」にします。どの操作も「入金確認」の一覧から元に戻せます。',
    en: 'Interest and other money that is no entry fee is set aside with "Not an entry fee". Each of these can be undone from the list under Payments.',
  },
];

function waitingCard(say: Say, { payment, likely }: Awaited<ReturnType<typeof listUnmatched>>[number]) {
  const { id, amountYen, paidAt, payerText, queueReason } = payment;
  const rows = likely.map(({ bill, likenesses }) => [
    entryLink(bill.reference),
    bill.runnerName,
    bill.listingName,
    yenText(bill.neededYen),
    likenesses.map((likeness) => say(LIKENESSES[likeness])).join(say({ ja: '、', en: ', ' })),
    postForm(
      officePath('unmatched', { id }),
      hidden('reference', bill.reference),
      button(say({ ja: 'この申し込みに充てる', en: 'It is this one' }), 'quiet'),
    ),
  ]);
  return card(
    html`<p class="figure">${yenText(amountYen)}</p>
      <p>${tokyoDate(paidAt)} ${payerText}</p>`,
    queueReason && muted(say(OUTCOME_WORDS[queueReason])),
    rows.length > 0 && table(say({ ja: '候補', en: 'Likely entries' }), HEADINGS.map(say), rows),
    row(
      linkButton(
        officePath('payment', { id }),
        say({ ja: '支払番号を入力', en: 'Type a reference' }),
        'quiet',
      ),
      markForm(say, id, 'returned'),
      markForm(say, id, 'void', { ja: '参加料ではない', en: 'Not an entry fee' }),
    ),
  );
}

export const unmatchedPages: Routes = async (server, { site }) => {
  server.get(
    '/unmatched',
    { config: forEditors, schema: { querystring: pageQuery } },
    async ({ query: { page }, language }, reply) => {
      const say = sayIn(language);
      const waiting = await listUnmatched(site.db, sliceOf(page, CARDS_A_PAGE));
      return sendOfficePage(reply, 'unmatched', [
        waiting.length === 0 &&
          notice(say({ ja: '未照合の入金はありません。', en: 'No money is unmatched.' })),
        waiting.slice(0, CARDS_A_PAGE).map((each) => waitingCard(say, each)),
        waiting.length > CARDS_A_PAGE && nextPageLink(say, officePath('unmatched', { page: page + 1 })),
        help(say, ...HELP),
      ]);
    },
  );

  server.post(
    '/unmatched',
    { config: forEditors, schema: { querystring: idParams } },
    async (request, reply) => {
      await correctAsEditor(site, request.userId, request.query.id, async (payment, storage) => {
        if (!isUnmatched(payment)) throw alreadyDealtWith();
        return { entryId: await entryIdOfReference(storage, typedValues(request).reference ?? '') };
      });
      return reply.redirect(officePath('unmatched', { done: 'saved' }), 303);
    },
  );
};
