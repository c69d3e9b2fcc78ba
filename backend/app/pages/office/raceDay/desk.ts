import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { dateInWords } from '@domain/dateWording';
import { entryIdOf } from '@domain/entries/entryRecord';
import type { Guidelines } from '@domain/entries/guidelines';
import { idSchema, textUpTo } from '@domain/schemas/common';
import { daysBetween, tokyoDate } from '@domain/time';
import { orNotFound } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { looksLikePass, participantOfPass } from '../../../services/entries/passes';
import { readBook, readRaceBook } from '../../../services/office/books';
import { actAsEditor } from '../../../services/office/changeLog';
import { checkInRunner, racesToCheckIn, undoRunnerCheckIn } from '../../../services/raceDay/desk';
import { countArrivals, findRunners, readRunners, runnersOfEntry } from '../../../services/raceDay/runners';
import type { Site } from '../../../services/site';
import { grouped } from '../../kit/format';
import { field, postForm, SEARCH, searchForm } from '../../kit/forms';
import { html, type Content } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { button, facts, fold, link, muted, notice, row, table, tag } from '../../kit/parts';
import { sendPage } from '../../kit/page';
import { script } from '../../kit/scripts';
import { forEditors } from '../../kit/servePages';
import { help, officePath, sendOfficePage } from '../frame';
import { DESK_HELP, OUTCOME_NAMES, OUTCOMES, WORDS, type Outcome } from './deskWords';
import { runnerCard } from './runnerCard';

const RACES_OFFERED = 30;
const MATCHES_SHOWN = 10;
/** Bibs are handed out up to a few days before a race. */
const DAYS_OF_PICKUP = 7;

const deskQuery = z.object({
  race: idSchema.optional(),
  q: textUpTo(200).optional(),
  runner: textUpTo(200).optional(),
  outcome: z.enum(OUTCOME_NAMES).optional().catch(undefined),
});

async function showRaces(site: Site, reply: FastifyReply, q = '') {
  const say = sayIn(reply.request.language);
  const rows = (await racesToCheckIn(site, q, RACES_OFFERED)).map(({ id, name, raceDate, disruption }) => [
    html`${link(officePath('passes', { race: id }), name)}
    ${disruption === 'cancelled' && tag(say(WORDS.cancelled), 'error')}`,
    say(dateInWords(raceDate)),
  ]);
  return sendOfficePage(reply, 'passes', [
    html`<p>${say(WORDS.choose)}</p>`,
    (q || rows.length === RACES_OFFERED) &&
      searchForm({ name: 'q', label: say(WORDS.race), value: q }, say(SEARCH)),
    rows.length > 0
      ? table(say(WORDS.choose), [WORDS.race, WORDS.date].map(say), rows)
      : notice(say(WORDS.noRaces)),
    help(say, ...DESK_HELP),
  ]);
}

function warningAbout(say: Say, { race, disruption }: Guidelines, now: number): Content {
  if (disruption === 'cancelled') return notice(say(OUTCOMES.called_off), 'error');
  const days = daysBetween(tokyoDate(now), race?.raceDate ?? '');
  const early = {
    ja: `この大会は${days}日後です。大会の選択を確認してください。`,
    en: `This race is ${days} days away. Check that it is the right one.`,
  };
  return days > DAYS_OF_PICKUP && notice(say(early), 'error');
}

async function arrivals(site: Site, say: Say, { bookId, race }: Guidelines): Promise<Content> {
  const counts = await countArrivals(site.db, bookId);
  const tally = (some: typeof counts) =>
    (['come', 'expected'] as const)
      .map((key) => grouped(some.reduce((sum, each) => sum + each[key], 0)))
      .join(' / ');
  const byDistance = (race?.distances ?? []).map(
    ({ id, label }) => [label, tally(counts.filter(({ distanceId }) => distanceId === id))] as const,
  );
  return fold(`${say(WORDS.come)} ${tally(counts)}`, facts(byDistance));
}

/** A scanner types the code and Enter, so the field has the focus again after each check. */
const scanForm = (say: Say, race: string) => [
  postForm(
    officePath('passes', { race }),
    row(
      field({
        name: 'code',
        label: say(WORDS.code),
        input: { autofocus: true, autocomplete: 'off', autocapitalize: 'none', required: true },
      }),
      button(say(WORDS.check)),
      html`<button type="button" class="button quiet" id="camera-switch" aria-pressed="false" hidden>
        ${say(WORDS.camera)}
      </button>`,
    ),
  ),
  html`<div id="camera-refused" hidden>${notice(say(WORDS.noCamera), 'error')}</div>`,
  script('scanPass'),
];

/** The scanned runner comes first, with the others on their entry, since a family comes to the desk together. */
async function outcomeView(
  site: Site,
  say: Say,
  guidelines: Guidelines,
  outcome: Outcome,
  participantId = '',
) {
  const runners = await runnersOfEntry(site, entryIdOf(participantId));
  const verdict = notice(
    say(OUTCOMES[outcome]),
    outcome === 'valid' ? 'success' : outcome === 'undone' ? 'plain' : 'error',
  );
  const bookId = runners[0]?.entry.bookId ?? guidelines.bookId;
  if (bookId !== guidelines.bookId)
    return [verdict, muted((await readBook(site, bookId)).guidelines.race?.name)];
  const inOrder = runners.toSorted(
    (a, b) => Number(b.participant.id === participantId) - Number(a.participant.id === participantId),
  );
  return [verdict, inOrder.map((runner) => runnerCard(say, guidelines, runner))];
}

async function matchesView(site: Site, say: Say, guidelines: Guidelines, q: string) {
  const { ids, total } = await findRunners(
    site.db,
    guidelines.bookId,
    { q },
    { limit: MATCHES_SHOWN, offset: 0 },
  );
  const tooMany = {
    ja: `「${q}」に${grouped(total)}人が該当します。続けて入力して絞り込んでください。`,
    en: `${grouped(total)} runners match ${q}. Type more of the name.`,
  };
  return [
    total === 0 && notice(say(WORDS.noMatch), 'error'),
    total > MATCHES_SHOWN && notice(say(tooMany)),
    (await readRunners(site, ids)).map((runner) => runnerCard(say, guidelines, runner)),
  ];
}

export const deskPages: Routes = async (server, { site }) => {
  server.get(
    '/passes',
    { config: forEditors, schema: { querystring: deskQuery } },
    async ({ query, language }, reply) => {
      const { race, q, runner, outcome } = query;
      if (!race) return showRaces(site, reply, q);
      const say = sayIn(language);
      const { guidelines, now } = await readRaceBook(site, race);
      const body = [
        warningAbout(say, guidelines, now),
        scanForm(say, race),
        html`<video id="camera" class="camera" playsinline muted hidden></video>`,
        outcome
          ? await outcomeView(site, say, guidelines, outcome, runner)
          : q && (await matchesView(site, say, guidelines, q)),
        await arrivals(site, say, guidelines),
        help(say, ...DESK_HELP),
      ];
      // On a phone the whole menu would push the verdict out of view.
      const menu = link(officePath('passes'), say(WORDS.otherRace));
      return sendPage(reply, { title: orNotFound(guidelines.race).name, menu, body });
    },
  );

  const body = z.object({
    code: textUpTo(5000).default(''),
    runner: textUpTo(200).optional(),
    undo: z.string().optional(),
  });

  server.post(
    '/passes',
    { config: forEditors, schema: { querystring: z.object({ race: idSchema }), body } },
    async (request, reply) => {
      const { race } = request.query;
      const { code, undo } = request.body;
      const runner = request.body.runner ?? participantOfPass(site, code);
      if (!runner) {
        const asked = looksLikePass(code)
          ? { outcome: 'unknown' }
          : { q: code.trim().slice(0, 200).toWellFormed() };
        return reply.redirect(officePath('passes', { race, ...asked }), 303);
      }
      const outcome = await actAsEditor<Outcome | 'unchanged'>(
        site,
        request.userId,
        async (inTransaction) => {
          if (!undo) return checkInRunner(inTransaction, race, runner);
          return (await undoRunnerCheckIn(inTransaction, race, runner)) ? 'undone' : 'unchanged';
        },
        (done) =>
          (done === 'valid' || done === 'undone') && {
            action: undo ? 'undo_check_in' : 'check_in',
            section: 'passes',
            subject: runner,
          },
      );
      return reply.redirect(officePath('passes', { race, runner, outcome: undo ? 'undone' : outcome }), 303);
    },
  );
};
