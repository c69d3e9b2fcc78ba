import type { FastifyReply } from 'fastify';
import { bookIdOf } from '@domain/entries/entryRecord';
import { groupedDigits, yenText } from '@domain/figures';
import { idParams } from '@domain/schemas/common';
import { invalidInput } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { callOffEntries } from '../../../services/entries/listingChanges';
import { TICKED } from '../../../services/listings/cells/choices';
import { yen as yenCell } from '../../../services/listings/cells/numbers';
import { saveCells } from '../../../services/listings/editing';
import { readTakings } from '../../../services/money/takings';
import { actAsEditor } from '../../../services/office/changeLog';
import { checkbox, field, postForm } from '../../kit/forms';
import { sayIn } from '../../kit/language';
import { button, grid, notice } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { actOrShow, refusalNotice, stateOf, type FormState, type FormValues } from '../../kit/submission';
import { help, officePath } from '../frame';
import { ENTERED_KINDS, sendListingPart, type EnteredKind } from '../listingPage';
import { refuseOnError, storedRows } from '../storedListing';
import { readField } from './moneyParts';
import { listingOfKind } from './takings';

const CHOICES = {
  full: { ja: '全額を返金する', en: 'A full refund' },
  fixed: { ja: '一定額を返金する', en: 'A fixed refund' },
  none: { ja: '返金しない', en: 'No refund' },
};

const HELP = [
  {
    ja: '保存すると、すべての申し込みが終了し、パスは無効になります。申込者には、中止と返金額をすぐにお知らせします。',
    en: 'Saving ends every entry and voids every pass. Each entrant is told at once that it is off, and what they are owed.',
  },
  {
    ja: '返金方法は後から変更できます。中止を取り消すと、申し込みは元に戻ります。どちらも申込者にお知らせします。',
    en: 'You can change the refund later. Taking the cancellation back restores the entries. Entrants are told of either.',
  },
];

function refundIn(values: FormValues): number | null {
  if (values.sure !== TICKED)
    throw invalidInput('sure', { ja: '確認してチェックを入れてください', en: 'Tick this to go on' });
  if (values.refund === 'fixed') return readField(values, 'fixedYen', yenCell);
  if (values.refund === 'full') return null;
  if (values.refund === 'none') return 0;
  throw invalidInput('refund', { ja: '返金方法を選んでください', en: 'Choose a refund' });
}

export const callOffPages: Routes = async (server, { site }) => {
  async function show(reply: FastifyReply, kind: EnteredKind, id: string, form: FormState) {
    const say = sayIn(reply.request.language);
    const { books, keptYen } = await readTakings(site.db, bookIdOf(listingOfKind(kind, id)));
    const count = groupedDigits(books[0]?.paidEntries ?? 0);
    const options = [
      { value: '', label: '' },
      ...Object.entries(CHOICES).map(([value, label]) => ({ value, label: say(label) })),
    ];
    return sendListingPart(site, reply, { kind, id, part: 'takings' }, [
      notice(
        say({
          ja: `支払済みの申し込みは${count}件、収入は${yenText(keptYen)}です。`,
          en: `Paid entries: ${count}. Money kept: ${yenText(keptYen)}.`,
        }),
      ),
      postForm(
        '',
        refusalNotice(form),
        grid(
          field({
            ...stateOf(form, 'refund'),
            label: say({ ja: '返金方法', en: 'Refund' }),
            options,
            input: { required: true },
          }),
          field({
            ...stateOf(form, 'fixedYen'),
            label: say({ ja: '一定額の場合の金額（円）', en: 'The fixed sum (yen)' }),
            hint: say({
              ja: '1人（ペア・リレーは1組）あたり。支払額が上限です。',
              en: 'For each runner, or each pair or relay. Never more than was paid.',
            }),
            input: { inputmode: 'numeric' },
          }),
        ),
        field({
          ...stateOf(form, 'notice'),
          label: say({ ja: '参加者へのお知らせ', en: 'Notice to runners' }),
          lines: 3,
        }),
        checkbox(
          {
            ...stateOf(form, 'sure'),
            label: say({ ja: '中止し、申込者全員に知らせます', en: 'Call it off, and tell every entrant' }),
            input: { required: true },
          },
          TICKED,
        ),
        button(say({ ja: '中止する', en: 'Call it off' }), 'danger'),
      ),
      help(say, ...HELP),
    ]);
  }

  for (const kind of ENTERED_KINDS) {
    const options = { config: forEditors, schema: { querystring: idParams } };

    server.get(`/${kind}/call-off`, options, async ({ query: { id } }, reply) => {
      const [{ notice: text = '', callOffRefundYen: fixedYen = '' } = {}] = await storedRows(site, kind, id);
      const refund = fixedYen === '' ? '' : fixedYen === '0' ? 'none' : 'fixed';
      return show(reply, kind, id, { values: { notice: text, refund, fixedYen }, errors: {} });
    });

    server.post(`/${kind}/call-off`, options, ({ query: { id }, userId, language }, reply) =>
      actOrShow(
        reply,
        (form) => show(reply, kind, id, form),
        async (values) => {
          await storedRows(site, kind, id);
          const refundYen = refundIn(values);
          const cells = {
            id,
            disruption: 'cancelled',
            callOffRefundYen: String(refundYen ?? ''),
            notice: values.notice ?? '',
          };
          refuseOnError(await saveCells(site, kind, [cells], { language, isConfirmed: true }));
          // Saving has done this, unless the listing was cancelled before refunds could be chosen.
          await actAsEditor(
            site,
            userId,
            (inTransaction) => callOffEntries(inTransaction, bookIdOf(listingOfKind(kind, id))),
            () => ({
              action: 'call_off',
              section: kind,
              subject: id,
              detail: refundYen ? yenText(refundYen) : CHOICES[refundYen === null ? 'full' : 'none'],
            }),
          );
          return reply.redirect(officePath(`${kind}/takings`, { id, done: 'saved' }), 303);
        },
      ),
    );
  }
};
