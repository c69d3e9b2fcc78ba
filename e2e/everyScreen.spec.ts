import type { Page } from '@playwright/test';
import type { Language } from '@domain/vocabulary';
import { SCREEN_NAMES, SCREENS } from '../src/config/screens';
import { clipBehindTheApp, enterMarathon, importResults } from '../src/tests/support/memberData';
import type { standinControls, TestMember } from '../src/tests/support/standinControls';
import type { ScreenName } from '../src/types/navigation';
import { expect, expectAccessible, openAs, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';

interface Scene {
  page: Page;
  standin: ReturnType<typeof standinControls>;
  member: TestMember;
}

interface Visit {
  /** Gives the screen something to show. Resolves to the value for its path, where that takes one. */
  arrange?: (scene: Scene) => unknown;
  /** The name of its main control, in either language. */
  action: RegExp;
  role?: 'button' | 'radio' | 'img';
}

const MARATHON = /Minato Sea Breeze|みなと潮風/;
const CASTLE_RACE = /Matsue Moatside|松江堀端/;
const NIGHT_LOOP = /Canal Night Loop|運河ナイトループ/;
const SAVE_COURSE = /Save course|コースを保存/;

const entered = ({ standin, member }: Scene) => enterMarathon(standin, member);
const clipped = ({ standin, member }: Scene) => clipBehindTheApp(standin, member, 'race-open');

async function paid(scene: Scene) {
  const id = await entered(scene);
  await scene.standin.pay(id);
  return id;
}

async function finished({ standin, member }: Scene) {
  await importResults(standin, member, ['race-past,42.195,yes,3:28:05,3:30:41,10km 0:50:00']);
  return (await standin.api('GET', '/me/records', { as: member })).items[0].id;
}

async function savedCourse({ page }: Scene) {
  await page.goto('/courses/course-night-loop');
  await page.getByRole('button', { name: SAVE_COURSE }).click();
  await expect.poll(() => page.evaluate(() => localStorage['v1/device/savedCourses'])).toMatch(NIGHT_LOOP);
}

const VISITS: Record<ScreenName, Visit> = {
  Home: { arrange: entered, action: MARATHON },
  FeedSection: { arrange: () => 'closing', action: /Sakura Canola|菜の花/ },
  Articles: { action: /シューズの選び方/ },
  Article: { arrange: () => 'article-packing', action: /^(Share|共有)$/ },
  Search: { action: /Kamakura|鎌倉|Edogawa|江戸川/ },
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
  Pay: { arrange: entered, action: /^(Done|完了)$/ },
  Pass: { arrange: paid, role: 'img', action: /QR/ },
  My: { arrange: finished, action: /Upcoming entries|参加予定/ },
  Records: { arrange: finished, action: CASTLE_RACE },
  Record: { arrange: finished, action: /View the race|大会の情報を見る/ },
  Clips: { arrange: clipped, action: MARATHON },
  Badges: { arrange: finished, role: 'radio', action: /Prefectures|47都道府県/ },
  Settings: { action: /^(Sign out|ログアウト)$/ },
  SignIn: { action: /^(Sign in|ログイン)$/ },
};

const READERS: { language: Language; textPercent: number }[] = [
  { language: 'en', textPercent: 100 },
  { language: 'en', textPercent: 200 },
  { language: 'ja', textPercent: 200 },
];

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: { width: 320, height: 640 } });

for (const name of SCREEN_NAMES) {
  test(`${name} is accessible, fits 320 points with text at 200%, and calls only the backend`, async ({
    page,
    standin,
  }) => {
    const origins = new Set<string>();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
    const devTools = await page.context().newCDPSession(page);
    const { arrange, action, role = 'button' } = VISITS[name];
    const member = await standin.newMember();
    const value = await arrange?.({ page, standin, member });
    const path = `/${SCREENS[name].path.replace(/:[^/]+/, String(value))}`;

    for (const { language, textPercent } of READERS) {
      await page.goto('/healthz');
      await page.evaluate(
        (row) => localStorage.setItem('v1/device/preferences', row),
        JSON.stringify({ language }),
      );
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * textPercent) / 100 } });
      await (name === 'SignIn' ? page.goto(path) : openAs(page, member, path));

      const control = page.getByRole(role, { name: action }).first();
      await expect(control).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.evaluate(() => document.fonts.ready);
      expect.soft(await page.evaluate(layoutFaults), `${language} at ${textPercent}%`).toEqual([]);
      await control.click({ trial: true });
      if (textPercent === 100) await expectAccessible(page);
    }
    expect([...origins]).toEqual([standin.origin]);
  });
}
