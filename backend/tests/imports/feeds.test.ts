import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { articles, feedItems } from '@backend/db/tables/catalogue';
import { deleteListing } from '@backend/services/listings/deleteListing';
import { findListings, saveCells } from '@backend/services/listings/editing';
import { MAX_XML_BYTES } from '@backend/imports/limits';
import { pollArticles } from '@backend/tasks/pollArticles';
import { siteUnderTest } from '../testSite';
import { encoded, importing, places, sheet } from './support';

const context = siteUnderTest();
const { load, get } = importing(context);
const stored = async () => (await findListings(context.site, 'articles', {})).items.map(({ cells }) => cells);

const LINK = 'https://magazine.example/hills';
const HTML =
  '<p>登りは<b>歩幅</b>を小さく。</p><script>alert(1)</script><p>1 &lt; 2&nbsp;km</p><img src="/hill.jpg">';
const rss = (...items: string[]) =>
  `<rss version="2.0"><channel><title>月刊サンプル</title>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`;
const item = (title: string, link = LINK, more = '') => `<title>${title}</title><link>${link}</link>${more}`;

const FORMATS = {
  'RSS 2.0': rss(
    item(
      '坂の&lt;em&gt;走り方&lt;/em&gt;',
      LINK,
      `<pubDate>Mon, 20 Apr 2026 09:00:00 JST</pubDate><category>練習</category><description><![CDATA[${HTML}]]></description>`,
    ),
  ),
  'RSS 1.0': `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>月刊サンプル</title></channel>
    <item rdf:about="${LINK}">${item('坂の走り方')}<dc:date>2026-04-20T09:00:00+09:00</dc:date><dc:subject>練習</dc:subject><description><![CDATA[${HTML}]]></description></item></rdf:RDF>`,
  Atom: `<feed xmlns="http://www.w3.org/2005/Atom"><title>月刊サンプル</title><link href="https://magazine.example/"/>
    <entry><id>tag:1</id><title>坂の走り方</title><link rel="edit" href="/edit"/><link href="/hills"/><published>2026-04-20T00:00:00Z</published>
    <category term="練習"/><content type="html"><![CDATA[${HTML}]]></content></entry></feed>`,
};
const ENCODINGS = {
  'UTF-8': (xml) => xml,
  Shift_JIS: (xml) => encoded(xml, 'SJIS'),
  'EUC-JP': (xml) => encoded(xml, 'EUCJP'),
};

beforeEach(async () => {
  await context.site.db.delete(articles);
  await context.site.db.delete(feedItems);
});

test.each(
  Object.keys(FORMATS).flatMap((format) => Object.keys(ENCODINGS).map((encoding) => [format, encoding])),
)('%s in %s', async (format, encoding) => {
  const file = ENCODINGS[encoding](`<?xml version="1.0" encoding="${encoding}"?>${FORMATS[format]}`);
  const { changes } = await load('articles', file);
  expect((await get('/feed')).articles.find(({ id }) => id === changes[0].id)).toMatchObject({
    title: '坂の走り方',
    url: LINK,
    summary: '登りは歩幅を小さく。 1 < 2 km',
    imageUrl: 'https://magazine.example/hill.jpg',
    source: '月刊サンプル',
    tags: ['練習'],
    publishedAt: '2026-04-20T00:00:00.000Z',
  });
  expect(await load('articles', file)).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
});

test('an article is known again by its guid or by its address', async () => {
  await load('articles', sheet('タイトル,URL', '編集部の題,https://magazine.example/shoes'));
  await load(
    'articles',
    rss(
      item('坂', LINK, '<guid>1</guid>'),
      item('坂', `${LINK}?utm_source=rss`),
      item('靴', 'https://magazine.example/shoes'),
    ),
  );
  await load('articles', rss(item('坂', `${LINK}-2`, '<guid>1</guid>')));
  expect((await stored()).map(({ title, url }) => [title, url]).sort()).toEqual([
    ['坂', `${LINK}-2`],
    ['編集部の題', 'https://magazine.example/shoes'],
  ]);
});

test("the magazine's corrections are followed, but never over an editor's change", async () => {
  const issue = (word: string) =>
    rss(item(`題${word}`, LINK, `<description>概要${word}</description>`), item('広告', `${LINK}/ad`));
  const [kept, removed] = (await load('articles', issue('一'))).changes;
  await saveCells(context.site, 'articles', [{ id: kept.id, title: '編集部の題', withdrawn: '○' }], {
    language: 'en',
  });
  await deleteListing(context.site, 'articles', removed.id);
  for (const word of ['二', '三']) await load('articles', issue(word));
  expect(await stored()).toMatchObject([{ title: '編集部の題', summary: '概要三', withdrawn: '○' }]);
});

test('an item that cannot be shown is named', async () => {
  const file = rss(
    item('良'),
    item('悪', 'javascript:alert(1)'),
    item('', `${LINK}/2`),
    '<title>先なし</title>',
  );
  expect(places(await load('articles', file))).toEqual(['2 URL', '3 Title', '4 URL']);
  expect(await stored()).toEqual([]);
});

test('an RSS 1.0 item is read whatever its channel lists', async () => {
  const listed = `<items><rdf:Seq><rdf:li rdf:resource="${LINK}"/><rdf:li rdf:resource="${LINK}//2"/></rdf:Seq></items></channel>`;
  const second = `<item rdf:about="${LINK}/2">${item('二つ目', `${LINK}/2`)}</item></rdf:RDF>`;
  expect(
    await load('articles', FORMATS['RSS 1.0'].replace('</channel>', listed).replace('</rdf:RDF>', second)),
  ).toMatchObject({ created: 2 });
});

test.each([
  ['Sat, Apr 18 2026 08:15:00 PM', '2026-04-18 20:15', 0],
  ['土, 18 4月 2026 08:15:00 +0000', '2026-04-18 17:15', 0],
  ['2026年4月18日', '2026-04-18', 0],
  ['先週の土曜', '2026-05-01 10:00', 1],
])('an item dated %s goes in', async (date, publishedAt, warningCount) => {
  const { warnings } = await load(
    'articles',
    rss(item('速報 &lt;Day1&gt; 結果', LINK, `<pubDate>${date}</pubDate>`)),
  );
  expect(await stored()).toMatchObject([{ title: '速報 <Day1> 結果', publishedAt }]);
  expect(warnings).toHaveLength(warningCount);
});

test('a control character that would garble every title is named', async () => {
  expect((await load('articles', rss(item('案\x1b内')))).errors[0].message).toContain('U+001B');
});

describe('polling', () => {
  let answer;
  const magazine = createServer((_request, response) => answer(response));
  const poll = (timeoutMs?: number) => {
    const settings = {
      ...context.site.settings,
      articleFeedUrl: `http://127.0.0.1:${magazine.address().port}/feed`,
    };
    return pollArticles({ ...context.site, settings }, timeoutMs);
  };

  beforeAll(() => once(magazine.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => {
    magazine.closeAllConnections();
    magazine.close();
  });

  test.each([
    ['an error', (response) => response.writeHead(503).end(), '503'],
    ['a page that is no feed', (response) => response.end('<html>メンテナンス中</html>'), 'not an RSS'],
    ['a feed that is cut off', (response) => response.end(FORMATS.Atom.slice(0, 200)), 'damaged'],
    ['too much', (response) => response.end(Buffer.alloc(MAX_XML_BYTES + 1)), '8 MB'],
    ['a reply that never ends', (response) => response.write('<rss>'), 'timeout', 100],
  ])('keeps the articles after %s', async (_what, failure, cause, timeoutMs?) => {
    answer = (response) => response.end(rss(item('良'), item('悪', 'ftp://magazine.example/')));
    await poll();
    answer = failure;
    await expect(poll(timeoutMs)).rejects.toThrow(cause);
    expect(await stored()).toMatchObject([{ title: '良' }]);
  });
});
