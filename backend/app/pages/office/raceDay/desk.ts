import { z } from 'zod';
import { idSchema, textUpTo } from '@domain/schemas/common';
import { orNotFound } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { looksLikePass, participantOfPass } from '../../../services/entries/passes';
import { readRaceBook } from '../../../services/office/books';
import { actAsEditor } from '../../../services/office/changeLog';
import { checkInRunner, undoRunnerCheckIn } from '../../../services/raceDay/desk';
import { html } from '../../kit/html';
import { sayIn } from '../../kit/language';
import { link } from '../../kit/parts';
import { sendPage } from '../../kit/page';
import { forEditors } from '../../kit/servePages';
import { help, officePath } from '../frame';
import { DESK_HELP, OUTCOME_NAMES, WORDS, type Outcome } from './deskWords';
import { arrivals, matchesView, outcomeView, scanForm, showRaces, warningAbout } from './deskViews';

const deskQuery = z.object({
  race: idSchema.optional(),
  q: textUpTo(200).optional(),
  runner: textUpTo(200).optional(),
  outcome: z.enum(OUTCOME_NAMES).optional().catch(undefined),
});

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
