import { attributes, html, type Content } from './html';

export type Tone = 'plain' | 'success' | 'error';
export type ButtonLook = 'primary' | 'quiet' | 'danger';

export const notice = (message: Content, tone: Tone = 'plain') =>
  html`<p class="notice ${tone}" role="${tone === 'error' ? 'alert' : 'status'}">${message}</p>`;

export const tag = (label: string, tone: Tone = 'plain') => html`<span class="tag ${tone}">${label}</span>`;

export const card = (...content: Content[]) => html`<div class="card">${content}</div>`;

export const row = (...content: Content[]) => html`<div class="row">${content}</div>`;

/** As many columns as fit. */
export const grid = (...content: Content[]) => html`<div class="grid">${content}</div>`;

export const heading = (text: Content) => html`<h2>${text}</h2>`;

export const muted = (text: Content) => html`<p class="muted">${text}</p>`;

/** Shows its content when its title is pressed. Fields inside it are sent all the same. */
export const fold = (title: Content, content: Content, isOpen = false) =>
  html`<details class="fold" ${attributes({ open: isOpen })}>
    <summary>${title}</summary>
    ${content}
  </details>`;

export const figureCard = (label: string, figure: Content) =>
  html`<div class="card tally">
    ${label}
    <p class="figure">${figure}</p>
  </div>`;

export interface Tab {
  href: string;
  label: Content;
  isCurrent: boolean;
}

/** Links between pages that belong together. They wrap, and never scroll. */
export const tabs = (name: string, look: 'menu' | 'tabs', links: readonly Tab[]) =>
  html`<nav class="${look}" aria-label="${name}">
    ${links.map(
      ({ href, label, isCurrent }) =>
        html`<a ${attributes({ href, 'aria-current': isCurrent && 'true' })}>${label}</a>`,
    )}
  </nav>`;

export const link = (href: string, label: Content) => html`<a href="${href}">${label}</a>`;

export const linkButton = (href: string, label: string, look: ButtonLook = 'primary') =>
  html`<a class="button ${look}" href="${href}">${label}</a>`;

export const button = (
  label: string,
  look: ButtonLook = 'primary',
  sends?: { name: string; value: string },
) => html`<button class="button ${look}" ${attributes({ ...sends })}>${label}</button>`;

export const facts = (pairs: readonly (readonly [label: string, value: Content])[]) =>
  html`<dl class="facts">
    ${pairs.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;

const isEmpty = (cell: Content) => !cell && cell !== 0;

/** A date, a number or a word, which should stay on one line. */
const isShort = (cell: Content) => !cell || (typeof cell !== 'object' && String(cell).length <= 16);

/** On a narrow screen each row becomes a card, with its headings beside its cells. */
export const table = (name: string, headings: readonly string[], rows: readonly (readonly Content[])[]) =>
  html`<div class="table ${headings.length > 5 && 'many'}">
    <table aria-label="${name}">
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell, index) => html`<td class="${isShort(cell) && 'short'}" data-heading="${headings[index]}">${!isEmpty(cell) && html`<div>${cell}</div>`}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
