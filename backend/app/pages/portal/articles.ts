import { dateInWords } from '@domain/dateWording';
import { idParams } from '@domain/schemas/common';
import { tokyoDate } from '@domain/time';
import { forGuests, type Routes } from '../../http/routes';
import { articleInFull } from '../../services/catalogue/details';
import { html, textLines, type Content } from '../kit/html';
import { sayIn } from '../kit/language';
import { sendPage } from '../kit/page';
import { tag } from '../kit/parts';

/** A heading, a run of list items, or a run of other lines. */
const BLOCK = /^## (?<heading>.+)|(?<list>(?:^- .*\n?)+)|(?<paragraph>(?:^(?!## |- ).*\S.*\n?)+)/gm;

const blocksOf = (body: string): Content =>
  [...body.replaceAll('\r\n', '\n').matchAll(BLOCK)].map(
    ({ groups: { heading, list, paragraph = '' } = {} }) => {
      if (heading) return html`<h2>${heading}</h2>`;
      if (!list) return html`<p>${textLines(paragraph.trim())}</p>`;
      const items = list.trim().split('\n');
      return html`<ul>
        ${items.map((item) => html`<li>${item.slice('- '.length)}</li>`)}
      </ul>`;
    },
  );

export const articlePages: Routes = async (server, { site }) => {
  server.get('/articles/:id', { config: forGuests, schema: { params: idParams } }, async (request, reply) => {
    const article = await articleInFull(site, request.params.id);
    const say = sayIn(request.language);
    const date = tokyoDate(article.publishedAt);
    return sendPage(reply, {
      title: article.title,
      isInApp: true,
      body: html`<article>
        <p class="muted">
          <time datetime="${date}">${say(dateInWords(date))}</time> ${article.source}
          ${article.isSample && tag(say({ ja: 'サンプル', en: 'Sample' }))}
        </p>
        ${blocksOf(article.body ?? [article.comment, article.summary].join('\n\n'))}
      </article>`,
    });
  });
};
