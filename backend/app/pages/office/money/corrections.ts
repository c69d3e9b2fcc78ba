// One recorded payment: correcting it, voiding it, and saying whose it is.
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { yenText } from '@domain/figures';
import { idParams } from '@domain/schemas/common';
import { isoInstant, tokyoDate } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import { invalidInput } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { findByReference } from '../../../services/entries/entrants';
import { findEntry, type Storage } from '../../../services/entries/readEntries';
import {
  alreadyDealtWith,
  correctPayment,
  isUnmatched,
  readPayment,
  type Correction,
} from '../../../services/money/correcting';
import type { Payment } from '../../../services/money/receiving';
import { actAsEditor } from '../../../services/office/changeLog';
import type { Site } from '../../../services/site';
import { field, postForm } from '../../kit/forms';
import { sayIn } from '../../kit/language';
import { button, card, facts, row } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { keepBothChanges, openedField, openedForm } from '../../kit/sharedEditing';
import { actOrShow, refusalNotice, stateOf, type FormState, type FormValues } from '../../kit/submission';
import { help, officePath, SAVE, sendOfficePage } from '../frame';
import { entryLink, MONEY, moneyFields, paymentState, readMoney } from './moneyParts';

const HELP = [
  {
    ja: '訂正や取り消しは変更履歴に残り、申し込みの状態を判定し直します。支払済みでなくなった申込者には、新しい支払期限をお知らせします。',
    en: 'A correction is logged, and the entry is judged again. A runner who is no longer paid up is told, and gets a new deadline.',
  },
  {
    ja: '無効にした入金は集計から外れます。同じ明細をもう一度取り込んでも、元には戻りません。',
    en: 'A void payment counts for nothing. Importing its statement again does not bring it back.',
  },
];

const MARKS = {
  void: { ja: '無効にする', en: 'Void it' },
  returned: { ja: '振込人に返金済みにする', en: 'Mark as sent back' },
  restore: { ja: '元に戻す', en: 'Undo' },
} satisfies Record<string, Bilingual>;

export const markForm = (
  say: (text: Bilingual) => string,
  id: string,
  mark: keyof typeof MARKS,
  label = MARKS[mark],
) =>
  postForm(officePath(`payment/${mark}`, { id }), button(say(label), mark === 'void' ? 'danger' : 'quiet'));

async function valuesOf(storage: Storage, { entryId, amountYen, paidAt }: Payment) {
  const entry = entryId === null ? undefined : await findEntry(storage, entryId);
  return {
    amountYen: String(amountYen),
    paidOn: tokyoDate(paidAt),
    reference: entry?.paymentReference ?? '',
  };
}

export async function entryIdOfReference(storage: Storage, reference: string): Promise<string> {
  const entrant = await findByReference(storage, reference);
  if (entrant) return entrant.id;
  throw invalidInput('reference', {
    ja: 'この支払番号の申し込みはありません',
    en: 'No entry has this payment reference',
  });
}

async function summaryOf(storage: Storage, payment: Payment): Promise<string> {
  const { paidOn, reference } = await valuesOf(storage, payment);
  const state = payment.voidedAt ? '無効/void' : payment.returnedAt && '返金済み/sent back';
  return [yenText(payment.amountYen), paidOn, reference, state].filter(Boolean).join(' ');
}

/** Changes a payment and logs it as it was and as it is. `correct` gets the transaction. */
export const correctAsEditor = (
  site: Site,
  editorId: string,
  id: string,
  correct: (payment: Payment, storage: Storage) => Correction | Promise<Correction>,
) =>
  actAsEditor(
    site,
    editorId,
    async (inTransaction) => {
      const { before, after } = await correctPayment(inTransaction, id, (payment) =>
        correct(payment, inTransaction),
      );
      return { before: await summaryOf(inTransaction, before), after: await summaryOf(inTransaction, after) };
    },
    ({ before, after }) =>
      before !== after && {
        action: 'correct_payment',
        section: 'payments',
        subject: id,
        detail: `${before} → ${after}`,
      },
  );

export const correctionPages: Routes = async (server, { site }) => {
  const options = { config: forEditors, schema: { querystring: idParams } };

  async function show(reply: FastifyReply, id: string, refused?: FormState) {
    const say = sayIn(reply.request.language);
    const payment = await readPayment(site.db, id);
    const stored = await valuesOf(site, payment);
    const form = refused ?? openedForm(stored);
    const isSetAside = payment.voidedAt !== null || payment.returnedAt !== null;
    const hint = say({
      ja: '空欄にすると「未照合の入金」に戻ります。',
      en: 'Blank puts it back among the unmatched.',
    });
    const body = [
      card(
        paymentState(say, payment),
        facts([
          [say(MONEY.amount), yenText(payment.amountYen)],
          [say(MONEY.paidOn), stored.paidOn],
          [say(MONEY.payer), payment.payerText ?? '—'],
          [say(MONEY.reference), stored.reference ? entryLink(stored.reference) : '—'],
        ]),
      ),
      refusalNotice(form),
      !isSetAside &&
        postForm(
          '',
          openedField(form),
          moneyFields(say, form),
          field({ ...stateOf(form, 'reference'), label: say(MONEY.reference), hint }),
          row(button(say(SAVE))),
        ),
      row(
        isSetAside ? markForm(say, id, 'restore') : markForm(say, id, 'void'),
        isUnmatched(payment) && markForm(say, id, 'returned'),
      ),
      help(say, ...HELP),
    ];
    return sendOfficePage(reply, 'payments', body, say({ ja: '入金の訂正', en: 'Correct a payment' }));
  }

  async function correctionIn(typed: FormValues, reply: FastifyReply, payment: Payment, storage: Storage) {
    if (payment.voidedAt !== null || payment.returnedAt !== null) throw alreadyDealtWith();
    const stored = await valuesOf(storage, payment);
    const values = keepBothChanges(typed, stored, reply.request.language);
    // A bank may date a line ahead, and a portal gives the time of day too. Neither is lost by correcting the rest.
    const keepsDay = values.paidOn === stored.paidOn;
    const { amountYen, paidAt } = readMoney(values, keepsDay ? Date.parse(payment.paidAt) : site.clock.now());
    const reference = values.reference?.trim();
    const entryId = reference ? await entryIdOfReference(storage, reference) : null;
    return { amountYen, paidAt: keepsDay ? payment.paidAt : paidAt, entryId };
  }

  server.get('/payment', options, ({ query }, reply) => show(reply, query.id));

  server.post('/payment', options, ({ query: { id }, userId }, reply) =>
    actOrShow(
      reply,
      (form) => show(reply, id, form),
      async (typed) => {
        await correctAsEditor(site, userId, id, (payment, storage) =>
          correctionIn(typed, reply, payment, storage),
        );
        return reply.redirect(officePath('payments', { reference: typed.reference, done: 'saved' }), 303);
      },
    ),
  );

  server.post(
    '/payment/:mark',
    {
      config: forEditors,
      schema: { querystring: idParams, params: z.object({ mark: z.enum(['void', 'returned', 'restore']) }) },
    },
    async ({ query: { id }, params: { mark }, userId }, reply) => {
      const now = isoInstant(site.clock.now());
      let wasQueued = false;
      await correctAsEditor(site, userId, id, (payment) => {
        wasQueued = isUnmatched(payment);
        if (mark === 'restore') return { voidedAt: null, returnedAt: null };
        if (mark === 'returned' ? !wasQueued : payment.returnedAt) throw alreadyDealtWith();
        return mark === 'void' ? { voidedAt: payment.voidedAt ?? now } : { returnedAt: now };
      });
      return reply.redirect(officePath(wasQueued ? 'unmatched' : 'payments', { done: 'saved' }), 303);
    },
  );
};
