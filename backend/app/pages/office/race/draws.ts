import { groupedDigits } from '@domain/figures';
import { idParams, idSchema } from '@domain/schemas/common';
import { whyNotDraw } from '@domain/entries/draw';
import { findRound } from '@domain/entries/guidelines';
import { orNotFound } from '../../../core/refusal';
import type { Routes } from '../../../http/routes';
import { describeDraw, drawRound } from '../../../services/entries/drawing';
import { refusalOf } from '../../../services/entries/refusals';
import { actAsEditor } from '../../../services/office/changeLog';
import { readRaceBook } from '../../../services/office/books';
import { drawsDue, roundFigures } from '../../../services/office/lotteries';
import { timestampText } from '../../kit/format';
import { sayIn } from '../../kit/language';
import { card, facts, fold, heading, link, notice, table } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { help, officePath, sectionName, sendOfficePage } from '../frame';
import { sureBody, sureForm } from '../listingActions';
import { sendListingPart } from '../listingPage';
import { uploadFor } from '../sheets';

const WORDS = {
  race: { ja: '大会', en: 'Race' },
  round: { ja: '受付名', en: 'Round' },
  closed: { ja: '受付終了', en: 'Closed' },
  noneDue: { ja: '編集者を待っている抽選はありません。', en: 'No draw waits for an editor.' },
  resultAt: { ja: '抽選結果日時', en: 'Result at' },
  drawnAt: { ja: '抽選日時', en: 'Drawn at' },
  seedHash: { ja: '乱数のSHA-256', en: "The seed's SHA-256" },
  seed: { ja: '乱数', en: 'Seed' },
  drawn: { ja: '抽選は済んでいます。', en: 'The draw has been made.' },
  drawnByList: { ja: '主催者の当選者リストで抽選済みです。', en: "It was decided by the organiser's list." },
  sure: {
    ja: '結果はすぐに全員へ通知され、取り消せないことを確認しました',
    en: 'I know that everybody is told at once, and that it cannot be undone',
  },
  drawNow: { ja: '今すぐ抽選する', en: 'Draw now' },
  byList: { ja: '主催者の当選者リストを使う', en: "Use the organiser's list of winners" },
  listHint: {
    ja: '「申込番号」の列があるファイル。申込者の書き出しから、当選者の行だけを残しても作れます。',
    en: "A file with the column Application number. The entrants' export with only the winners' rows left will do.",
  },
};

const FIGURES = [
  { ja: '種目', en: 'Distance' },
  { ja: '抽選待ち', en: 'Applied' },
  { ja: '残りの枠', en: 'Places free' },
  { ja: '確保済み', en: 'Places held' },
  { ja: 'キャンセル待ち', en: 'Waiting' },
];

const HELP = [
  {
    ja: '抽選は1回だけです。当選者には支払期限が付き、落選者は次の受付かキャンセル待ちに回ります。',
    en: 'A draw is made once. Winners get a deadline to pay by, and the others pass to the next round or the waiting list, where there is one.',
  },
  {
    ja: '抽選結果日時がある受付は、その日時に自動で抽選されます。主催者のリストを使うなら、日時を空欄にしておいてください。',
    en: "A round with a result time is drawn then by itself. To use the organiser's list, leave that time blank.",
  },
];

const drawPath = (id: string, round: string) => officePath('races/draw', { id, round });

export const drawPages: Routes = async (server, { site }) => {
  server.get('/draws', { config: forEditors }, async ({ language }, reply) => {
    const say = sayIn(language);
    const rows = (await drawsDue(site)).map(({ raceId, raceName, round }) => [
      raceName,
      link(drawPath(raceId, round.id), round.label),
      round.closesAt && timestampText(round.closesAt),
    ]);
    const headings = [WORDS.race, WORDS.round, WORDS.closed].map(say);
    return sendOfficePage(reply, 'draws', [
      rows.length > 0 ? table(sectionName(say, 'draws'), headings, rows) : notice(say(WORDS.noneDue)),
      help(say, ...HELP),
    ]);
  });

  const querystring = idParams.extend({ round: idSchema });

  server.get(
    '/races/draw',
    { config: forEditors, schema: { querystring } },
    async ({ query, language }, reply) => {
      const say = sayIn(language);
      const book = await readRaceBook(site, query.id);
      const round = orNotFound(findRound(book.guidelines, query.round));
      const { seedHash, seed, drawnAt, isOrganisersList } = await describeDraw(site, round.id);
      const obstacle = whyNotDraw(book.guidelines, round, book.now);
      const figures = roundFigures(book, round).map(({ pool, applied, free, held, waiting }) => [
        pool.distance?.label,
        ...[applied, free, held, waiting].map((count) =>
          Number.isFinite(count) ? groupedDigits(count) : '—',
        ),
      ]);
      const known = [
        [WORDS.resultAt, round.resultAt && timestampText(round.resultAt)],
        [WORDS.drawnAt, drawnAt && timestampText(drawnAt)],
        [WORDS.seedHash, seedHash],
        [WORDS.seed, seed],
      ] as const;
      return sendListingPart(site, reply, { kind: 'races', id: query.id, part: 'rounds' }, [
        heading(round.label),
        drawnAt
          ? notice(say(isOrganisersList ? WORDS.drawnByList : WORDS.drawn), 'success')
          : obstacle && notice(say(refusalOf(obstacle).messages)),
        table(round.label, FIGURES.map(say), figures),
        card(facts(known.filter(([, value]) => value).map(([label, value]) => [say(label), value]))),
        !obstacle && [
          sureForm('', say(WORDS.sure), say(WORDS.drawNow)),
          fold(say(WORDS.byList), uploadFor(say, 'winners', round.id, WORDS.listHint)),
        ],
        help(say, ...HELP),
      ]);
    },
  );

  server.post(
    '/races/draw',
    { config: forEditors, schema: { querystring, body: sureBody } },
    async ({ query, userId }, reply) => {
      await actAsEditor(
        site,
        userId,
        (inTransaction) => drawRound(inTransaction, query.round),
        ({ won, lost }) => ({
          action: 'draw',
          section: 'rounds',
          subject: query.round,
          detail: { ja: `当選${won}件、落選${lost}件`, en: `${won} won, ${lost} lost` },
        }),
      );
      return reply.redirect(drawPath(query.id, query.round), 303);
    },
  );
};
