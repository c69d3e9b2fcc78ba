import { z } from 'zod';
import { idParams, textUpTo } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { TICKED } from '../../services/listings/cells/choices';
import { findListings } from '../../services/listings/editing';
import { importFile } from '../../imports/importFile';
import { writeSheet } from '../../imports/spreadsheets/writeSheet';
import { logChange } from '../../services/office/changeLog';
import type { Site } from '../../services/site';
import { postForm, SEARCH, searchForm } from '../kit/forms';
import { html } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { button, link, notice, row, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { help, officePath, sectionName, sendOfficePage } from './frame';
import { nameOf, refuseOnError, storedRows } from './storedListing';

const MOVES = {
  first: { ja: '先頭へ', en: 'To the top' },
  up: { ja: '上へ', en: 'Up' },
  down: { ja: '下へ', en: 'Down' },
  remove: { ja: '外す', en: 'Remove' },
  add: { ja: 'おすすめに追加', en: 'Feature' },
};
type Move = keyof typeof MOVES;

const WORDS = {
  order: { ja: '順番', en: 'Order' },
  course: { ja: 'コース', en: 'Course' },
  reason: { ja: 'おすすめ理由', en: 'Why it is featured' },
  action: { ja: '操作', en: 'Action' },
  find: { ja: '追加するコースを探す', en: 'Find a course to add' },
  noMatch: { ja: '追加できるコースは見つかりませんでした。', en: 'No other course matches.' },
  none: { ja: 'おすすめコースはまだありません。', en: 'No course is featured yet.' },
};

async function featuredCourses(site: Site) {
  const { items, pageCount } = await findListings(site, 'courses', { featured: true });
  for (let page = 2; page <= pageCount; page += 1) {
    items.push(...(await findListings(site, 'courses', { featured: true, page })).items);
  }
  return items;
}

function reordered(ids: string[], id: string, move: Move): string[] {
  const others = ids.filter((other) => other !== id);
  if (move === 'remove') return others;
  const from = ids.includes(id) ? ids.indexOf(id) : ids.length;
  return others.toSpliced({ first: 0, up: Math.max(from - 1, 0), down: from + 1, add: from }[move], 0, id);
}

const moveButtons = (say: Say, id: string, moves: Move[]) =>
  postForm(
    officePath('featured', { id }),
    row(moves.map((move) => button(say(MOVES[move]), 'quiet', { name: 'move', value: move }))),
  );

const courseLink = ({ id, name }: { id: string; name: string }) =>
  link(officePath('courses/edit', { id }), name);

export const featuredPages: Routes = async (server, { site }) => {
  server.get(
    '/featured',
    { config: forEditors, schema: { querystring: z.object({ q: textUpTo(200).default('') }) } },
    async ({ query: { q }, language }, reply) => {
      const say = sayIn(language);
      const collection = (await featuredCourses(site)).map((course, index) => [
        index + 1,
        courseLink(course),
        html`<span class="muted"
          >${course.cells[language === 'ja' ? 'featuredReason' : 'featuredReasonEn']}</span
        >`,
        moveButtons(say, course.id, ['first', 'up', 'down', 'remove']),
      ]);
      const matches = q ? (await findListings(site, 'courses', { q })).items : [];
      const candidates = matches
        .filter(({ cells }) => !cells.featured)
        .map((course) => [courseLink(course), moveButtons(say, course.id, ['add'])]);
      return sendOfficePage(reply, 'featured', [
        searchForm({ name: 'q', label: say(WORDS.find), value: q }, say(SEARCH)),
        candidates.length > 0
          ? table(say(WORDS.find), [WORDS.course, WORDS.action].map(say), candidates)
          : q && notice(say(WORDS.noMatch)),
        collection.length > 0
          ? table(
              sectionName(say, 'featured'),
              [WORDS.order, WORDS.course, WORDS.reason, WORDS.action].map(say),
              collection,
            )
          : notice(say(WORDS.none)),
        help(say, {
          ja: 'アプリの「おすすめコース」に、この順で表示されます。おすすめ理由は、各コースのページで書きます。',
          en: "The app's featured collection shows these, in this order. The reason for each is on the course's own page.",
        }),
      ]);
    },
  );

  const body = z.object({ move: z.enum(['first', 'up', 'down', 'remove', 'add']) });
  server.post(
    '/featured',
    { config: forEditors, schema: { querystring: idParams, body } },
    async (request, reply) => {
      const { query, userId, language } = request;
      const name = nameOf('courses', await storedRows(site, 'courses', query.id));
      const ids = reordered(
        (await featuredCourses(site)).map(({ id }) => id),
        query.id,
        request.body.move,
      );

      // As one sheet, so that the whole order changes at once.
      const rows = [
        ['コースID', 'おすすめ', 'おすすめ順'],
        ...ids.map((id, index) => [id, TICKED, String(index + 1)]),
      ];
      if (!ids.includes(query.id)) rows.push([query.id, '', '']);
      const sheet = { name: 'featured.csv', bytes: await writeSheet(rows, 'csv') };
      const detail = `${name} → ${ids.indexOf(query.id) + 1 || '—'}`;
      const change = { action: 'update', section: 'featured', subject: query.id, detail } as const;
      refuseOnError(
        await importFile(site, 'courses', sheet, {
          language,
          beforeCommit: (inTransaction) => logChange(inTransaction, userId, change),
        }),
      );
      return reply.redirect(officePath('featured', { done: 'saved' }), 303);
    },
  );
};
