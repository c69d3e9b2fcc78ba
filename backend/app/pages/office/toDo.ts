import { groupedDigits } from '@domain/figures';
import { tokyoDate } from '@domain/time';
import type { Bilingual } from '@domain/vocabulary';
import type { Routes } from '../../http/routes';
import { countWaitingComments } from '../../services/reviews/comments';
import type { Site } from '../../services/site';
import { booksAwaitingCallOff } from '../../services/entries/listingChanges';
import { countUnmatched } from '../../services/money/queue';
import { listRefundsDue } from '../../services/money/refunds';
import { countUnsentMail } from '../../services/notices/outbox';
import { findListings } from '../../services/listings/editing';
import { INITIAL_TEXTS, readOperatorTexts } from '../../services/operatorTexts';
import { drawsDue } from '../../services/office/lotteries';
import { countWaitingTeamRequests } from '../../services/office/waiting';
import { html } from '../kit/html';
import { sayIn } from '../kit/language';
import { heading, link, linkButton, notice, row } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { help, officePath, sendOfficePage } from './frame';
import { listingTable } from './lists';

interface Chore {
  label: Bilingual;
  /** Under /office, where it is done. */
  path: string;
  count(site: Site): Promise<number>;
}

/** The most pressing first. One whose count is 0 is not shown. */
const CHORES: Chore[] = [
  {
    label: { ja: '未照合の入金', en: 'Unmatched payments' },
    path: 'unmatched',
    count: ({ db }) => countUnmatched(db),
  },
  {
    label: { ja: '返金方法が未定の中止', en: 'Call-offs with no refund chosen' },
    path: 'takings',
    count: async ({ db }) => (await booksAwaitingCallOff(db)).length,
  },
  {
    label: { ja: '未処理の返金', en: 'Refunds due' },
    path: 'refunds',
    count: async ({ db }) => (await listRefundsDue(db)).length,
  },
  {
    label: { ja: '送れていないメール', en: 'Mail that has failed' },
    path: 'mail',
    count: ({ db }) => countUnsentMail(db),
  },
  {
    label: { ja: '抽選を待つ受付', en: 'Draws due' },
    path: 'draws',
    count: async (site) => (await drawsDue(site)).length,
  },
  {
    label: { ja: '回答待ちの入会申請', en: 'Team requests to answer' },
    path: 'team-requests',
    count: countWaitingTeamRequests,
  },
  {
    label: { ja: '確認待ちのレビュー', en: 'Review comments to read' },
    path: 'reviews',
    count: countWaitingComments,
  },
];

const NEXT_RACES = 5;

const NO_WAY_TO_PAY = {
  ja: 'お支払い方法がまだ書かれていません。振込先を登録してください。',
  en: 'Runners are not yet told how to pay. Write the payment instructions.',
};

const HELP = [
  {
    ja: 'はじめに「設定」で申込規約とお支払い方法を書き、「大会」で大会を登録します。種目、受付、申込者、結果は、大会ごとのページにあります。',
    en: 'Start by writing the terms and how to pay under Settings, then list a race under Races. Its distances, rounds, entrants and results are all on its page.',
  },
  { ja: '管理画面の日時は、すべて日本時間です。', en: "All dates and times here are Japan's." },
];

export const toDoPages: Routes = async (server, { site }) => {
  server.get('/', { config: forEditors }, async ({ language }, reply) => {
    const say = sayIn(language);
    const counted = await Promise.all(
      CHORES.map(async (chore) => ({ ...chore, due: await chore.count(site) })),
    );
    const cards = counted
      .filter(({ due }) => due > 0)
      .map(
        ({ label, path, due }) =>
          html`<a class="card tally" href="${officePath(path)}"
            >${say(label)}
            <p class="figure">${groupedDigits(due)}</p></a
          >`,
      );
    const today = tokyoDate(site.clock.now());
    const nextRaces = (await findListings(site, 'races', {})).items
      .filter(({ cells: { raceDate = '' } }) => raceDate >= today)
      .slice(0, NEXT_RACES);
    const { paymentInstructions } = await readOperatorTexts(site.db);
    return sendOfficePage(reply, '', [
      paymentInstructions.ja === INITIAL_TEXTS.paymentInstructions.ja &&
        notice(link(officePath('texts'), say(NO_WAY_TO_PAY))),
      cards.length > 0
        ? html`<div class="tallies">${cards}</div>`
        : notice(say({ ja: '対応が必要なものはありません。', en: 'Nothing needs doing.' })),
      heading(say({ ja: 'これからの大会', en: 'Coming races' })),
      nextRaces.length > 0 && listingTable(say, 'races', nextRaces),
      row(linkButton(officePath('races/new'), say({ ja: '大会を登録する', en: 'List a race' }), 'quiet')),
      help(say, ...HELP),
    ]);
  });
};
