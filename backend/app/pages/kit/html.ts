import { html } from 'hono/html';

/** Markup from the `html` tag, which escapes every value that is not itself markup. */
export type Html = ReturnType<typeof html>;

/** What a template takes. Lists are joined; null, undefined and booleans print nothing. */
export type Content = Html | string | number | boolean | null | undefined | readonly Content[];

export { html };

/** Attributes from an object: true prints the bare name; false and undefined leave it out. */
export const attributes = (values: Record<string, string | number | boolean | undefined>): Content =>
  Object.entries(values).map(([name, value]) => {
    if (value === undefined || value === false) return null;
    return value === true ? html` ${name}` : html` ${name}="${value}"`;
  });

/** Plain text that keeps its line breaks. */
export const textLines = (text: string): Content =>
  text.split(/\r?\n/).map((line, index) => [index > 0 && html`<br />`, line]);
