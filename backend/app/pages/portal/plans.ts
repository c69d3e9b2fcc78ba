import { dateInWords } from '@domain/dateWording';
import { prefectureOf } from '@domain/prefectures';
import { clippedRaceSchema } from '@domain/schemas/member';
import type { Race } from '@domain/schemas/race';
import { keywordQuery } from '@domain/schemas/search';
import type { Language } from '@domain/vocabulary';
import type { Routes } from '../../http/routes';
import { searchRaces } from '../../services/catalogue/searches';
import { clipRace, clipsOf } from '../../services/clips';
import { field, hidden, postForm, SEARCH } from '../kit/forms';
import { html, type Content } from '../kit/html';
import { sayIn } from '../kit/language';
import { sendPage } from '../kit/page';
import { button, card, link, notice, tag } from '../kit/parts';
import { forVisitors } from '../kit/servePages';
import { ACCOUNT_PAGE } from './destination';

const PLANS_PAGE = '/portal/plans';
const MATCHES_SHOWN = 10;

const TEXTS = {
  title: { ja: 'エントリー予定', en: 'Planned races' },
  intro: { ja: 'アプリのクリップと連動しています。', en: 'These are also your clips in the app.' },
  keyword: { ja: '追加する大会を探す', en: 'Find a race to add' },
  matches: { ja: '検索結果', en: 'Matches' },
  nearMatches: { ja: '名前の近い大会', en: 'Races with a similar name' },
  noMatches: {
    ja: '該当する大会がありません。別のキーワードをお試しください。',
    en: 'No matches. Try other words.',
  },
  add: { ja: '予定に追加', en: 'Add to plans' },
  added: { ja: '追加済み', en: 'Planned' },
  yours: { ja: '予定している大会', en: 'Your plans' },
  none: { ja: '予定している大会はまだありません。', en: 'No planned races yet.' },
  remove: { ja: '予定から外す', en: 'Remove' },
  back: { ja: 'アカウントに戻る', en: 'Back to your account' },
};

const raceCard = (race: Race, language: Language, action: Content) =>
  card(
    html`<p><strong>${(language === 'en' && race.nameEn) || race.name}</strong></p>
      <p class="muted">
        ${dateInWords(race.raceDate)[language]} · ${prefectureOf(race.prefectureCode)[language]}
      </p>`,
    action,
  );

const raceForm = (action: 'add' | 'remove', race: Race, language: Language) =>
  postForm(`${PLANS_PAGE}/${action}`, hidden('raceId', race.id), button(TEXTS[action][language], 'quiet'));

export const planPages: Routes = async (server, { site }) => {
  server.get(
    '/plans',
    { config: forVisitors, schema: { querystring: keywordQuery.pick({ q: true }) } },
    async ({ userId, language, query: { q } }, reply) => {
      const say = sayIn(language);
      const planned = (await clipsOf(site, userId)).map(({ race }) => race);
      const found = q ? await searchRaces(site, { q, limit: MATCHES_SHOWN }) : undefined;
      const offer = (race: Race) =>
        planned.some(({ id }) => id === race.id)
          ? tag(say(TEXTS.added), 'success')
          : raceForm('add', race, language);

      return sendPage(reply, {
        title: say(TEXTS.title),
        body: [
          html`<p class="muted">${say(TEXTS.intro)}</p>
            <form role="search">
              ${field({ name: 'q', label: say(TEXTS.keyword), value: q, input: { type: 'search', maxlength: 100 } })}
              ${button(say(SEARCH))}
            </form>`,
          found && [
            html`<h2>${say(found.approximate ? TEXTS.nearMatches : TEXTS.matches)}</h2>`,
            found.items.length === 0 && notice(say(TEXTS.noMatches)),
            found.items.map((race) => raceCard(race, language, offer(race))),
          ],
          html`<h2>${say(TEXTS.yours)}</h2>`,
          planned.length === 0 && notice(say(TEXTS.none)),
          planned.map((race) => raceCard(race, language, raceForm('remove', race, language))),
          link(ACCOUNT_PAGE, say(TEXTS.back)),
        ],
      });
    },
  );

  const raceFormPost = { config: forVisitors, schema: { body: clippedRaceSchema } };

  server.post('/plans/add', raceFormPost, async ({ userId, body }, reply) => {
    await clipRace(site, userId, body, 'portal_plan');
    return reply.redirect(PLANS_PAGE, 303);
  });

  server.post('/plans/remove', raceFormPost, async ({ userId, body }, reply) => {
    await site.portal.plans.remove(userId, body.raceId);
    return reply.redirect(PLANS_PAGE, 303);
  });
};
