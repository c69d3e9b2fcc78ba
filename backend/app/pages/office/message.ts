// A message to the entrants of a race or event. It is previewed, with its count, before it can be sent.
import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { groupedDigits } from '@domain/figures';
import { wordNotice } from '@domain/notices/wording';
import { idParams, textUpTo } from '@domain/schemas/common';
import { ENTRY_STATUSES, type Bilingual, type Language } from '@domain/vocabulary';
import { invalidInput } from '../../core/refusal';
import type { Routes } from '../../http/routes';
import {
  recipientsOf,
  sendMessage,
  sentMessages,
  type AudienceStatus,
} from '../../services/notices/messages';
import { actAsEditor } from '../../services/office/changeLog';
import { timestampText } from '../kit/format';
import { checkbox, field, hidden, postForm } from '../kit/forms';
import { html, textLines, type Content } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { button, card, fold, grid, heading, notice, row } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import {
  refusalNotice,
  stateOf,
  submit,
  typedValues,
  type FormState,
  type FormValues,
} from '../kit/submission';
import { STATUSES } from './entryWords';
import { help, LONG_FORM, officePath } from './frame';
import { ENTERED_KINDS, sendListingPart, type EnteredKind } from './listingPage';
import { listingOfKind } from './money/takings';
import { nameOf, storedRows } from './storedListing';

const TICK = 'on';
const AUDIENCE_NAMES: Record<AudienceStatus, Bilingual> = {
  ...STATUSES,
  called_off: { ja: '中止により終了', en: 'Ended by the call-off' },
};
const AUDIENCE_STATUSES: AudienceStatus[] = [...ENTRY_STATUSES, 'called_off'];
const USUAL_AUDIENCE = { 'status.paid': TICK, 'status.pending_payment': TICK, 'status.called_off': TICK };

const oneLine = z
  .string()
  .trim()
  .pipe(textUpTo(80).regex(/^\P{Cc}*$/u));
const prose = z
  .string()
  .transform((text) => text.replaceAll('\r\n', '\n').trim())
  .pipe(textUpTo(5000));
const filled = z.string().min(1);
const messageForm = z.object({
  title: oneLine.pipe(filled),
  body: prose.pipe(filled),
  titleEn: oneLine.default(''),
  bodyEn: prose.default(''),
});

const TITLE_FAULT = { ja: '件名を1〜80文字で入力してください', en: 'Enter a subject of 1 to 80 characters' };
const BODY_FAULT = {
  ja: '本文を1〜5,000文字で入力してください',
  en: 'Enter a text of 1 to 5,000 characters',
};
const FAULTS = { title: TITLE_FAULT, body: BODY_FAULT, titleEn: TITLE_FAULT, bodyEn: BODY_FAULT };

const HELP = [
  {
    ja: 'アプリの「お知らせ」にすぐ表示され、メールは順に送信されます。申し込みが複数ある会員にも1通だけ届きます。送信後は取り消せません。',
    en: 'It shows at once under Notices in the app, and the mails go out in turn. A member with several entries gets it once. It cannot be taken back.',
  },
];

const tickedIn = (values: FormValues, group: string) =>
  Object.keys(values).flatMap((name) =>
    name.startsWith(`${group}.`) && values[name] === TICK ? name.slice(group.length + 1) : [],
  );

const choices = (legend: string, group: string, options: [string, string][], form: FormState) =>
  html`<fieldset class="card">
    <legend>${legend}</legend>
    ${grid(options.map(([value, label]) => checkbox({ ...stateOf(form, `${group}.${value}`), label }, TICK)))}
  </fieldset>`;

const wordFields = (say: Say, form: FormState, suffix: '' | 'En') => [
  field({
    ...stateOf(form, `title${suffix}`),
    label: say(suffix ? { ja: '件名（英語）', en: 'Subject in English' } : { ja: '件名', en: 'Subject' }),
  }),
  field({
    ...stateOf(form, `body${suffix}`),
    label: say(suffix ? { ja: '本文（英語）', en: 'Text in English' } : { ja: '本文', en: 'Text' }),
    lines: 8,
  }),
];

const letterCard = (name: string, message: { title: string; body: string }, language: Language) => {
  const { title, body } = wordNotice({ kind: 'message', messageId: '' }, { name, message }, language);
  return card(
    html`<p><strong>${title}</strong></p>
      <p>${textLines(body)}</p>`,
  );
};

export const messagePages: Routes = async (server, { site }) => {
  async function show(
    reply: FastifyReply,
    kind: EnteredKind,
    id: string,
    form: FormState,
    preview?: Content,
  ) {
    const say = sayIn(reply.request.language);
    const rows = await storedRows(site, kind, id);
    const distances = rows.flatMap(({ distanceId, label }): [string, string][] =>
      distanceId && label ? [[distanceId, label]] : [],
    );
    const sent = await sentMessages(site.db, listingOfKind(kind, id));
    return sendListingPart(site, reply, { kind, id, part: 'message' }, [
      postForm(
        '',
        refusalNotice(form),
        preview,
        choices(
          say({ ja: '申し込みの状態', en: 'Status' }),
          'status',
          AUDIENCE_STATUSES.map((status) => [status, say(AUDIENCE_NAMES[status])]),
          form,
        ),
        distances.length > 1 &&
          choices(
            say({ ja: '種目（選ばなければ全種目）', en: 'Distances (all, if none is ticked)' }),
            'distance',
            [...new Map(distances)],
            form,
          ),
        wordFields(say, form, ''),
        fold(
          say({ ja: '英語版（任意）', en: 'In English (optional)' }),
          wordFields(say, form, 'En'),
          Boolean(form.values.titleEn || form.values.bodyEn),
        ),
        button(say({ ja: '内容と人数を確認する', en: 'Preview' }), preview ? 'quiet' : 'primary'),
      ),
      sent.length > 0 && heading(say({ ja: '送信済み', en: 'Sent' })),
      sent.map(({ words, recipients, sentAt }) =>
        fold(
          `${timestampText(sentAt)} ${words.title} (${groupedDigits(recipients)})`,
          html`<p>${textLines(words.body)}</p>`,
        ),
      ),
      help(say, ...HELP),
    ]);
  }

  for (const kind of ENTERED_KINDS) {
    const schema = { querystring: idParams };

    server.get(`/${kind}/message`, { config: forEditors, schema }, ({ query }, reply) =>
      show(reply, kind, query.id, { values: USUAL_AUDIENCE, errors: {} }),
    );

    server.post(`/${kind}/message`, { ...LONG_FORM, schema }, (request, reply) => {
      const { id } = request.query;
      const say = sayIn(request.language);
      const values = typedValues(request);
      return submit(reply, {
        schema: messageForm,
        faults: FAULTS,
        show: (form) => show(reply, kind, id, form),
        async act({ title, body, titleEn, bodyEn }) {
          if (!titleEn !== !bodyEn)
            throw titleEn ? invalidInput('bodyEn', BODY_FAULT) : invalidInput('titleEn', TITLE_FAULT);
          const rows = await storedRows(site, kind, id);
          const audience = {
            ...listingOfKind(kind, id),
            statuses: AUDIENCE_STATUSES.filter((status) => tickedIn(values, 'status').includes(status)),
            distanceIds: tickedIn(values, 'distance').filter((ticked) => !ticked.includes('\0')),
          };
          const wording = {
            words: { title, body },
            wordsEn: titleEn ? { title: titleEn, body: bodyEn } : null,
          };
          // What is sent is what was previewed: an edit made since then leads to another preview.
          const previewed = createHash('sha256')
            .update(JSON.stringify([audience, wording]))
            .digest('base64url');
          if (values.send && values.previewed === previewed) {
            await actAsEditor(
              site,
              request.userId,
              (inTransaction) => sendMessage(inTransaction, audience, wording),
              (count) => ({ action: 'message', section: kind, subject: id, detail: `${title} (${count})` }),
            );
            return reply.redirect(officePath(`${kind}/message`, { id, done: 'sent' }), 303);
          }

          const count = (await recipientsOf(site, audience)).length;
          const name = nameOf(kind, rows);
          return show(reply, kind, id, { values, errors: {} }, [
            count > 0
              ? notice(
                  say({
                    ja: `${groupedDigits(count)}人に送信します。まだ送信していません。`,
                    en: `Members who will get this: ${groupedDigits(count)}. Nothing is sent yet.`,
                  }),
                )
              : notice(
                  say({ ja: '条件に合う申込者がいません。', en: 'No entrant fits this choice.' }),
                  'error',
                ),
            letterCard(name, wording.words, 'ja'),
            wording.wordsEn && letterCard(rows[0]?.nameEn || rows[0]?.titleEn || name, wording.wordsEn, 'en'),
            hidden('previewed', previewed),
            // Enter in a field presses a form's first button, which must not be Send.
            html`<button hidden></button>`,
            count > 0 &&
              row(button(say({ ja: '送信する', en: 'Send' }), 'primary', { name: 'send', value: 'yes' })),
          ]);
        },
      });
    });
  }
};
