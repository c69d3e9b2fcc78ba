import type { FastifyReply } from 'fastify';
import { amend } from '@domain/entries/amend';
import type { EntryBook } from '@domain/entries/book';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { Rejection } from '@domain/entries/rejection';
import { isLive } from '@domain/entryRules';
import { idParams } from '@domain/schemas/common';
import { entryPatchSchema } from '@domain/schemas/entry';
import { orNotFound } from '../../../core/refusal';
import type { Runtime } from '../../../db/runtime';
import type { Routes } from '../../../http/routes';
import { changeEntry } from '../../../services/entries/changeBook';
import { refusalOf } from '../../../services/entries/refusals';
import { readBook } from '../../../services/office/books';
import { actAsEditor } from '../../../services/office/changeLog';
import { correctBib } from '../../../services/raceDay/bibs';
import { runnersOfEntry } from '../../../services/raceDay/runners';
import type { Site } from '../../../services/site';
import { field, postForm } from '../../kit/forms';
import { html } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { button, card, fold, grid, heading, linkButton, row } from '../../kit/parts';
import { keepBothChanges, openedField, openedForm } from '../../kit/sharedEditing';
import {
  actOrShow,
  RefusedForm,
  refusalNotice,
  stateOf,
  type FormState,
  type FormValues,
} from '../../kit/submission';
import { help, LONG_FORM, officePath, SAVE } from '../frame';
import { sendListingPart } from '../listingPage';
import { correctionFields, fieldOfProblem, patchOf, type CorrectedField } from './correctionForm';
import { answerFacts, factReader, FACTS, factsNamed } from './runnerFacts';

const OF_ENTRY = factsNamed(
  'status',
  'distance',
  'round',
  'team',
  'application',
  'reference',
  'fee',
  'due',
  'refund',
  'deadline',
  'email',
  'address',
  'entered',
);
const OF_RUNNER = factsNamed(
  'kana',
  'bib',
  'block',
  'division',
  'birthDate',
  'age',
  'sex',
  'phone',
  'emergencyName',
  'emergencyPhone',
  'shirt',
  'estimate',
  'enteredBy',
  'checkedIn',
);

const WORDS = {
  correct: { ja: '内容を訂正する', en: 'Correct this entry' },
  money: { ja: '入金・返金', en: 'Its payments' },
  tooLong: {
    ja: '長すぎるか、使えない文字があります',
    en: 'Something is too long, or holds characters that cannot be kept',
  },
};

const HELP = [
  {
    ja: '編集者は変更期限の後でも訂正できますが、定員と数量は超えられません。訂正は申込者に通知されます。',
    en: 'An editor can correct an entry after the change deadline too, within capacity and stock. The member is told.',
  },
  {
    ja: '種目やオプションを変えると、差額が請求または返金になります。種目を変えるとゼッケンも変わります。',
    en: 'Changing the distance or an option charges or refunds the difference. A new distance brings a new bib.',
  },
];

const IS_FOR_RACE_DAY = /\.(bibNumber|startBlock)$/;

async function showEntry(site: Site, reply: FastifyReply, id: string, refused?: FormState) {
  const say = sayIn(reply.request.language);
  const runners = await runnersOfEntry(site, id);
  const first = orNotFound(runners[0]);
  const { entry } = first;
  const { guidelines } = await readBook(site, entry.bookId);
  const read = factReader(say, guidelines);
  const { ofEntry, ofParticipants, values } = correctionFields(say, guidelines, entry);
  const form = refused ?? openedForm(values);
  const fields = (some: CorrectedField[]) =>
    grid(some.map((each) => field({ ...each, ...stateOf(form, each.name) })));
  const names = runners.map((runner) => read.textOf(FACTS.name, runner));
  const canCorrect = guidelines.race && isLive(entry.status) && guidelines.disruption !== 'cancelled';

  const listing = entry.raceId
    ? ({ kind: 'races', id: entry.raceId } as const)
    : ({ kind: 'events', id: entry.eventId ?? '' } as const);
  return sendListingPart(site, reply, { ...listing, part: 'entrants' }, [
    heading(names.join(' / ')),
    refusalNotice(form),
    row(linkButton(officePath('payments', { reference: entry.paymentReference }), say(WORDS.money), 'quiet')),
    canCorrect &&
      fold(
        say(WORDS.correct),
        postForm(
          '',
          openedField(form),
          fields(ofEntry),
          ofParticipants.map(
            (some, position) =>
              html`<fieldset class="card">
                <legend>${names[position]}</legend>
                ${fields(some)}
              </fieldset>`,
          ),
          row(button(say(SAVE))),
        ),
        Boolean(refused),
      ),
    html`<div class="cards">
      ${card(read.list(OF_ENTRY, first))}
      ${guidelines.race && runners.map((runner) => card(read.list([FACTS.name, ...OF_RUNNER, ...answerFacts(guidelines)], runner)))}
    </div>`,
    help(say, ...HELP),
  ]);
}

/** Returns whether anything was changed. A bib alone is set without judging the whole form again. */
async function correct(
  storage: Runtime,
  say: Say,
  book: EntryBook,
  entry: EntryRecord,
  merge: (stored: FormValues) => FormValues,
) {
  const stored = correctionFields(say, book.guidelines, entry).values;
  const values = merge(stored);
  const changed = Object.keys(stored).filter((name) => values[name] !== stored[name]);
  function refuse(name: string, message: string): never {
    throw new RefusedForm(
      400,
      name in stored ? { values, errors: { [name]: message } } : { values, errors: {}, message },
    );
  }

  if (changed.some((name) => !IS_FOR_RACE_DAY.test(name))) {
    const patch = entryPatchSchema.safeParse(patchOf(entry, values)).data ?? refuse('', say(WORDS.tooLong));
    const amended = amend(book, entry, patch, { asEditor: true });
    if (amended instanceof Rejection)
      refuse(fieldOfProblem(entry, amended.field ?? ''), say(refusalOf(amended).messages));
  }
  for (const name of changed.filter((name) => IS_FOR_RACE_DAY.test(name))) {
    const key = name.endsWith('bibNumber') ? 'bibNumber' : 'startBlock';
    const fault = await correctBib(storage, book, name.replace(IS_FOR_RACE_DAY, ''), key, values[name] ?? '');
    if (fault) refuse(name, say(fault));
  }
  return changed.length > 0;
}

export const entryPages: Routes = async (server, { site }) => {
  const options = { ...LONG_FORM, schema: { querystring: idParams } };

  server.get('/entry', options, ({ query }, reply) => showEntry(site, reply, query.id));

  server.post('/entry', options, ({ query: { id }, userId, language }, reply) =>
    actOrShow(
      reply,
      (form) => showEntry(site, reply, id, form),
      async (typed) => {
        let isChanged = false;
        await actAsEditor(
          site,
          userId,
          (inTransaction) =>
            changeEntry(inTransaction, id, async (book, entry, { tx }) => {
              const merge = (stored: FormValues) => keepBothChanges(typed, stored, language);
              isChanged = await correct({ ...inTransaction, db: tx }, sayIn(language), book, entry, merge);
            }),
          ({ paymentReference }) =>
            isChanged && { action: 'update', section: 'entrants', subject: paymentReference },
        );
        return reply.redirect(officePath('entry', { id, done: 'saved' }), 303);
      },
    ),
  );
};
