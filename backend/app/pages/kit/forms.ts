import { randomUUID } from 'node:crypto';
import { attributes, html, type Content } from './html';
import { button, row } from './parts';

export interface Field {
  name: string;
  label: string;
  value?: string;
  hint?: string;
  error?: string;
  /** Makes it a list to choose from. */
  options?: readonly { value: string; label: string }[];
  /** Makes it a text area. */
  lines?: number;
  /** Further attributes, such as `type`, `autocomplete` and `required`. */
  input?: Record<string, string | number | boolean | undefined>;
}

function control({ name, value = '', hint, error, options, lines, input }: Field) {
  const notes = [hint && `${name}-hint`, error && `${name}-error`].filter(Boolean).join(' ');
  const common = attributes({
    id: name,
    name,
    'aria-describedby': notes || undefined,
    'aria-invalid': error ? 'true' : undefined,
    // The browser scrolls to the first field at fault.
    autofocus: Boolean(error),
    ...input,
  });
  if (lines) return html`<textarea rows="${lines}" ${common}>${value}</textarea>`;
  if (!options) return html`<input value="${value}" ${common} />`;
  return html`<select ${common}>
    ${options.map(
      (option) =>
        html`<option ${attributes({ value: option.value, selected: option.value === value })}>
          ${option.label}
        </option>`,
    )}
  </select>`;
}

const notesOf = ({ name, error, hint }: Field) => [
  error && html`<p class="fault" id="${name}-error">${error}</p>`,
  hint && html`<p class="muted" id="${name}-hint">${hint}</p>`,
];

export const field = (spec: Field) =>
  html`<div class="field ${spec.lines ? 'long' : ''}">
    <label for="${spec.name}">${spec.label}</label>
    ${control(spec)} ${notesOf(spec)}
  </div>`;

/** Ticked where its value is the one that it sends. */
export function checkbox(spec: Field, sends: string) {
  const box = control({
    ...spec,
    value: sends,
    input: { ...spec.input, type: 'checkbox', checked: spec.value === sends },
  });
  return html`<div class="field"><label class="check">${box}${spec.label}</label>${notesOf(spec)}</div>`;
}

export const uploadForm = (action: string, ...content: Content[]) =>
  html`<form method="post" enctype="multipart/form-data" action="${action}">${content}</form>`;

export const hidden = (name: string, value: string) =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

/** Differs each time that a form is printed: see actOnce.ts. */
export const ONCE_FIELD = '_once';

/** An empty action posts back to the page's own address. */
export const postForm = (action: string, ...content: Content[]) =>
  html`<form method="post" ${attributes({ action: action || undefined })}>
    ${hidden(ONCE_FIELD, randomUUID())}${content}
  </form>`;

export const SEARCH = { ja: '検索', en: 'Search' };

/** Asks for the same page again, with the fields in its address. `filters` are further fields, hidden ones too. */
export const searchForm = (spec: Field, buttonLabel: string, ...filters: Content[]) =>
  html`<form role="search">
    ${row(field({ ...spec, input: { type: 'search', ...spec.input } }), filters, button(buttonLabel, 'quiet'))}
  </form>`;
