import { PassThrough } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { queryToReturn } from './address';
import { html, type Content } from './html';
import { notice } from './parts';
import { script } from './scripts';
import { STYLES } from './styles';

export interface Page {
  /** Also the page's h1. */
  title: string;
  body: Content;
  /** The back office's menu. A page that has one takes the window's width; the rest are a phone's column. */
  menu?: Content;
  /** Opens inside the app, which has its own bar and names the language, so the masthead is left out. */
  isInApp?: boolean;
}

const BROKEN_OFF = {
  ja: 'サーバーでエラーが発生し、処理を完了できませんでした。',
  en: 'Something went wrong on our side, and this did not finish.',
};

const RESTORED = {
  ja: '入力中の内容を復元しました。まだ送信されていません。',
  en: 'What you typed is back in the form. It has not been sent yet.',
};

function masthead(request: FastifyRequest) {
  const [other, name] = request.language === 'ja' ? ['en', 'English'] : ['ja', '日本語'];
  const query = queryToReturn(request.url);
  query.set('lang', other);
  return html`<header class="masthead">
    <span class="wordmark" lang="en">RACE <span>ENTRY</span></span>
    <a id="language-switch" href="?${query.toString()}" lang="${other}" hreflang="${other}">${name}</a>
  </header>`;
}

const layOut = (request: FastifyRequest, { title, body, menu, isInApp }: Page) =>
  html`<!doctype html>
    <html lang="${request.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | Race Entry</title>
        <style>
          ${STYLES}
        </style>
        ${script('typedInput')}
      </head>
      <body>
        <div class="column ${menu ? 'wide' : ''}">
          ${!isInApp && masthead(request)} ${menu}
          <main>
            <h1>${title}</h1>
            <div id="input-restored" hidden>${notice(RESTORED[request.language])}</div>
            ${body}
          </main>
        </div>
      </body>
    </html>`;

const printed = (content: Content) => String(html`${content}`);

const asPage = (reply: FastifyReply) =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');

export async function sendPage(reply: FastifyReply, page: Page): Promise<void> {
  await asPage(reply).send(printed(layOut(reply.request, page)));
}

/**
 * Sends the top of a page at once, and its body piece by piece. This shows progress with no script and no polling.
 * `fill` runs to its end even if the reader leaves.
 */
export async function streamPage(
  reply: FastifyReply,
  page: Omit<Page, 'body'>,
  fill: (append: (content: Content) => void) => Promise<void>,
): Promise<void> {
  const gap = html`<!--body-->`;
  const [top, bottom] = printed(layOut(reply.request, { ...page, body: gap })).split(String(gap));
  const stream = new PassThrough();
  stream.write(top);
  void asPage(reply).send(stream);
  try {
    await fill((content) => stream.write(printed(content)));
  } catch (err) {
    reply.log.error({ err }, 'page failed');
    stream.write(printed(notice(BROKEN_OFF[reply.request.language], 'error')));
  }
  stream.end(bottom);
  await reply;
}
