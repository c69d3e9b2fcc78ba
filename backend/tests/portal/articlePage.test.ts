import { expect, test } from 'vitest';
import { anArticle, publish } from '../listings';
import { siteUnderTest } from '../testSite';
import { newBrowser } from './browser';

const context = siteUnderTest();

test("an article's page has its date in words, its body as text, and no masthead under the app's own bar", async () => {
  const body = '## 前日\n- 計測チップ\n- <b>ゼッケン</b>\n\nよく寝ましょう。';
  await publish(context, { articles: [anArticle({ id: 'packing', url: null, body })] });
  const { html, text } = await newBrowser(context).get('/portal/articles/packing?lang=ja');

  expect(text).toContain('2026年4月20日(月)');
  for (const markup of ['<h2>前日</h2>', '<li>&lt;b&gt;ゼッケン&lt;/b&gt;</li>', '<p>よく寝ましょう。</p>']) {
    expect(html).toContain(markup);
  }
  expect(html).not.toContain('<header');
});
