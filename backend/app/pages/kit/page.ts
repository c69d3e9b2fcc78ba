import type { FastifyReply, FastifyRequest } from 'fastify';
import { html, type Content } from './html';
import { STYLES } from './styles';

export interface Page {
  /** Also the page's h1. */
  title: string;
  body: Content;
  /** The back office's menu. A page that has one takes the window's width; the rest are a phone's column. */
  menu?: Content;
  /** More for the document's head. */
  head?: Content;
}

function languageSwitch({ language, url }: FastifyRequest) {
  const [other, name] = language === 'ja' ? ['en', 'English'] : ['ja', '日本語'];
  const query = new URLSearchParams(url.split('?')[1]);
  query.set('lang', other);
  return html`<a href="?${query.toString()}" lang="${other}" hreflang="${other}">${name}</a>`;
}

export async function sendPage(reply: FastifyReply, { title, body, menu, head }: Page): Promise<void> {
  const document = await html`<!doctype html>
    <html lang="${reply.request.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | Race Entry</title>
        <style>
          ${STYLES}
        </style>
        ${head}
      </head>
      <body>
        <div class="column ${menu ? 'wide' : ''}">
          <header class="masthead">
            <span class="wordmark" lang="en">RACE <span>ENTRY</span></span>
            ${languageSwitch(reply.request)}
          </header>
          ${menu}
          <main>
            <h1>${title}</h1>
            ${body}
          </main>
        </div>
      </body>
    </html>`;
  await reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(String(document));
}
