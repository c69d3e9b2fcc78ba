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

/** A date, a number or a word, which should stay on one line. */
const isShort = (cell: Content) => !cell || (typeof cell !== 'object' && String(cell).length <= 16);

/** On a narrow screen it scrolls sideways, by keyboard too. */
export const table = (name: string, headings: readonly string[], rows: readonly (readonly Content[])[]) =>
  html`<div class="table" role="region" aria-label="${name}" tabindex="0">
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td class="${isShort(cell) && 'short'}">${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
