import type { Page } from '@playwright/test';
import type { Language } from '@domain/vocabulary';
import { SCREEN_NAMES, SCREENS } from '../src/config/screens';
import { CHILD, enterBoth, familyRace } from '../src/tests/support/familyRace';
import { clipBehindTheApp, enterMarathon, importResults } from '../src/tests/support/memberData';
import type { standinControls, TestMember } from '../src/tests/support/standinControls';
import type { ScreenName } from '../src/types/navigation';
import { expect, expectAccessible, storeSession, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';

interface Fixtures {
  page: Page;
  standin: ReturnType<typeof standinControls>;
  member: TestMember;
}

interface Visit {
  /** Gives the screen something to show. Resolves to the value for its path, where that takes one. */
  arrange?: (fixtures: Fixtures) => unknown;
  /** The name of its main control, in either language. */
  action: RegExp;
  role?: 'button' | 'radio' | 'img';
}

const MARATHON = /Minato Sea Breeze|みなと潮風/;
const CASTLE_RACE = /Matsue Moatside|松江堀端/;
const NIGHT_LOOP = /Canal Night Loop|運河ナイトループ/;
const SAVE_COURSE = /Save course|コースを保存/;

const entered = ({ standin, member }: Fixtures) => enterMarathon(standin, member);
const clipped = ({ standin, member }: Fixtures) => clipBehindTheApp(standin, member, 'race-open');

async function paid(fixtures: Fixtures) {
  const id = await entered(fixtures);
  await fixtures.standin.pay(id);
  return id;
}

async function finished({ standin, member }: Fixtures) {
  await importResults(standin, member, ['race-past,42.195,yes,3:28:05,3:30:41,10km 0:50:00']);
  return (await standin.api('GET', '/me/records', { as: member })).items[0].id;
}

async function savedChild({ standin, member }: Fixtures) {
  return (await standin.api('PUT', '/me/companions', { as: member, body: CHILD })).id;
}

async function enteredWithChild({ standin, member }: Fixtures) {
  await standin.addListings({ races: [familyRace()] });
  return (await enterBoth(standin, member)).id;
}

async function savedCourse({ page }: Fixtures) {
  await page.goto('/courses/course-night-loop');
  await page.getByRole('button', { name: SAVE_COURSE }).click();
  await expect
    .poll(() => page.evaluate(() => localStorage['v2/personal/guest/savedCourses']))
    .toMatch(NIGHT_LOOP);
}

const VISITS: Record<ScreenName, Visit> = {
  Home: { arrange: entered, action: MARATHON },
  FeedSection: { arrange: () => 'closing', action: /Sakura Canola|菜の花/ },
  Articles: { action: /シューズの選び方/ },
  Article: { arrange: () => 'article-packing', action: /^(Share|共有)$/ },
  Search: { action: /Fukuoka|福岡/ },
  Race: { arrange: () => 'race-open', action: /^(Enter|エントリーする)$/ },
  Event: { arrange: () => 'event-beginner', action: /^(Apply|申し込む)$/ },
  Course: { arrange: () => 'course-night-loop', action: SAVE_COURSE },
  Featured: { action: NIGHT_LOOP },
  SavedCourses: { arrange: savedCourse, action: NIGHT_LOOP },
  Team: { arrange: () => 'team-tokyo', action: /Ask to join|入会を申請する/ },
  EntryForm: { arrange: () => 'race-details', action: /Submit entry|エントリーを確定する/ },
  EventApplication: { arrange: () => 'event-beginner', action: /Submit application|申し込みを確定する/ },
  Upcoming: { arrange: entered, action: MARATHON },
  Entry: { arrange: entered, action: /Pay on portal|ポータルで支払う/ },
  EntryChange: { arrange: enteredWithChild, role: 'radio', action: /^Relay/ },
  Pay: { arrange: entered, action: /^(Done|完了)$/ },
  Pass: { arrange: paid, role: 'img', action: /QR/ },
  My: { arrange: finished, action: /Upcoming entries|参加予定/ },
  Records: { arrange: finished, action: CASTLE_RACE },
  Record: { arrange: finished, action: /View the race|大会の情報を見る/ },
  Notices: { arrange: paid, action: /Payment received|入金確認/ },
  Clips: { arrange: clipped, action: MARATHON },
  Badges: { arrange: finished, role: 'radio', action: /Prefectures|47都道府県/ },
  Season: { arrange: clipped, action: /^Status and note|の申込状況とメモ$/ },
  Following: {
    arrange: ({ standin, member }) =>
      standin.api('PUT', '/me/follows', { as: member, body: { organiser: 'あさひ走友会' } }),
    action: /First Night Run|はじめてのナイトラン/,
  },
  MyTeams: {
    arrange: ({ standin, member }) =>
      standin.api('POST', '/team-requests', { as: member, body: { teamId: 'team-tokyo' } }),
    action: /Withdraw request|申請を取り下げる/,
  },
  Companions: { arrange: savedChild, action: /山田 陸/ },
  Companion: { arrange: savedChild, action: /^(Save|保存する)$/ },
  Settings: { action: /^(Sign out|ログアウト)$/ },
  SignIn: { action: /^(Sign in|ログイン)$/ },
};

/** Each sheet and dialog, by its screen and the button that opens it. */
const DIALOGS: { title: string; screen: ScreenName; query?: string; opener: RegExp }[] = [
  { title: 'Home regions', screen: 'Home', opener: /Choose home regions|マイエリアを選ぶ/ },
  ...['races', 'events', 'courses'].map((kind) => ({
    title: `Filters for ${kind}`,
    screen: 'Search' as const,
    query: `?kind=${kind}`,
    opener: /^(Filters|絞り込み)$/,
  })),
  { title: 'Sort', screen: 'Search', opener: /Open first|受付中優先/ },
  { title: 'Pace', screen: 'Race', opener: /Set my pace|マイペースを設定/ },
  { title: 'About the article', screen: 'Article', opener: /related race|関連する大会/ },
  { title: 'Agreed terms', screen: 'Entry', opener: /Terms you agreed to|同意した規約/ },
  { title: 'Cancel entry', screen: 'Entry', opener: /Cancel entry|エントリーをキャンセル/ },
  { title: 'Delete account', screen: 'Settings', opener: /Delete account|アカウントを削除/ },
];

const READERS: { language: Language; textPercent: number }[] = [
  { language: 'en', textPercent: 100 },
  { language: 'en', textPercent: 200 },
  { language: 'ja', textPercent: 200 },
];

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: { width: 320, height: 640 } });

/** Opens a screen as each reader in turn, and checks what `reach` leaves showing. */
async function expectUsable(
  { page, standin }: Omit<Fixtures, 'member'>,
  { screen, query = '' }: { screen: ScreenName; query?: string },
  reach: () => Promise<void>,
) {
  const devTools = await page.context().newCDPSession(page);
  const member = await standin.newMember();
  const value = await VISITS[screen].arrange?.({ page, standin, member });
  const path = `/${SCREENS[screen].path.replace(/:[^/]+/, String(value))}${query}`;
  await (screen === 'SignIn' ? page.goto('/healthz') : storeSession(page, member));

  for (const { language, textPercent } of READERS) {
    await page.evaluate(
      (row) => localStorage.setItem('v2/device/language', row),
      JSON.stringify({ language }),
    );
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * textPercent) / 100 } });
    await page.goto(path);

    await reach();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
    await expect.poll(() => page.evaluate(layoutFaults), `${language} at ${textPercent}%`).toEqual([]);
    if (textPercent === 100) await expectAccessible(page);
  }
}

for (const screen of SCREEN_NAMES) {
  test(`${screen} is accessible, fits 320 points with text at 200%, and calls only the backend`, async ({
    page,
    standin,
  }) => {
    const origins = new Set<string>();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
    const { action, role = 'button' } = VISITS[screen];
    await expectUsable({ page, standin }, { screen }, () =>
      page.getByRole(role, { name: action }).first().click({ trial: true }),
    );
    expect([...origins]).toEqual([standin.origin]);
  });
}

test('the rows further down a search, which only a tall window draws, are as usable', async ({
  page,
  standin,
}) => {
  await page.setViewportSize({ width: 320, height: 6000 });
  await expectUsable({ page, standin }, { screen: 'Search' }, () =>
    page
      .getByRole('button', { name: /Kamakura|鎌倉|Edogawa|江戸川/ })
      .first()
      .click({ trial: true }),
  );
});

for (const { title, opener, ...place } of DIALOGS) {
  test(`the dialog "${title}" is accessible, fits 320 points with text at 200%, and closes on Escape`, async ({
    page,
    standin,
  }) => {
    const dialog = page.getByRole('dialog');
    await expectUsable({ page, standin }, place, async () => {
      await page.getByRole('button', { name: opener }).click();
      await dialog.getByRole('button', { disabled: false }).last().click({ trial: true });
    });
    await page.keyboard.press('Escape');
    await expect(dialog).toHaveCount(0);
  });
}
