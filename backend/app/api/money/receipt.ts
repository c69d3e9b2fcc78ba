import { dateInWords } from '@domain/dateWording';
import { entryAt } from '@domain/entries/expire';
import { yenText } from '@domain/figures';
import { keptYen } from '@domain/money/ledger';
import { tokyoDate } from '@domain/time';
import type { Bilingual, Language } from '@domain/vocabulary';
import { Refusal } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { html } from '../../pages/kit/html';
import { sayIn } from '../../pages/kit/language';
import { facts } from '../../pages/kit/parts';
import type { EntryRow } from '../../services/entries/readEntries';
import { describeMoney } from '../../services/money/entryMoney';

const nothingPaid = () =>
  new Refusal(404, 'no_receipt', {
    ja: '領収書を発行できるお支払いがありません',
    en: 'Nothing has been paid that a receipt could be given for',
  });

/** A page that stands alone, since it is saved as a file. It is for the money that the operator keeps. */
export async function receiptOf(
  { db, clock, settings }: Runtime,
  row: EntryRow,
  language: Language,
): Promise<string> {
  const say = sayIn(language);
  const { entry, stored, memberName } = row;
  const { listing, participants, charges, feeYen } = entry;
  const amountYen = keptYen(entryAt(stored, clock.now()));
  if (amountYen <= 0) throw nothingPaid();

  const { payments } = await describeMoney(db, row, language);
  const paidAt = payments.at(-1)?.at ?? stored.confirmedAt;
  const payer = participants.find(({ isMember }) => isMember)?.runner?.name ?? memberName;
  const what = [say({ ja: listing.name, en: listing.nameEn ?? listing.name }), listing.distanceLabel]
    .filter(Boolean)
    .join(' ');
  const lines: [Bilingual, string | null | false][] = [
    [{ ja: '但し', en: 'For' }, say({ ja: `${what} の参加料として`, en: `The entry fee of ${what}` })],
    [{ ja: '開催日', en: 'Held on' }, say(dateInWords(listing.date))],
    [{ ja: '入金日', en: 'Paid on' }, paidAt && say(dateInWords(tokyoDate(paidAt)))],
    [{ ja: '支払番号', en: 'Payment reference' }, entry.paymentReference],
    [{ ja: '発行日', en: 'Issued on' }, say(dateInWords(tokyoDate(clock.now())))],
    [{ ja: '発行元', en: 'Issued by' }, `Race Entry (${new URL(settings.publicUrl).host})`],
  ];
  const title = say({ ja: '領収書', en: 'Receipt' });
  const isItemised = amountYen === feeYen && charges.length > 1;

  return String(
    await html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>${title} ${entry.paymentReference}</title>
          <style>
            body {
              max-width: 36em;
              margin: 2em auto;
              padding: 0 1.5em;
              font: 16px/1.6 sans-serif;
            }
            dl div {
              display: flex;
              justify-content: space-between;
              gap: 2em;
              padding: 0.5em 0;
              border-top: 1px solid;
            }
            dt {
              flex: none;
            }
            dd {
              margin: 0;
              text-align: right;
            }
            strong {
              font-size: 2.5em;
            }
          </style>
        </head>
        <body>
          <h1>${title}</h1>
          ${listing.isSample && html`<p>${say({ ja: 'サンプルです。実際のお支払いではありません。', en: 'This is a sample. No money was paid.' })}</p>`}
          <p>${say({ ja: `${payer} 様`, en: `Received from ${payer}` })}</p>
          <p><strong>${yenText(amountYen)}</strong></p>
          ${isItemised && facts(charges.map((charge) => [charge.label ?? say({ ja: '参加料', en: 'Entry fee' }), yenText(charge.amountYen)]))}
          ${facts(lines.flatMap(([label, value]) => (value ? [[say(label), value] as const] : [])))}
        </body>
      </html>`,
  );
}
