import { DOMParser } from '@xmldom/xmldom';
import { beforeAll } from 'vitest';
import { aNewcomer } from '../portal/app';
import { signedInBrowser } from '../portal/browser';

const documentOf = (html: string) => new DOMParser({ onError() {} }).parseFromString(html, 'text/html');

/** What a browser would send for the page's form that posts back to it. */
export function fieldsOn({ html }): Record<string, string> {
  const form = [...documentOf(html).getElementsByTagName('form')].find(
    (form) => form.getAttribute('method') && !form.getAttribute('action'),
  )!;
  const sent = [...form.getElementsByTagName('*')].flatMap((control) => {
    const name = control.getAttribute('name');
    if (control.tagName === 'textarea') return [[name, control.textContent!.replaceAll('\n', '\r\n')]];
    if (control.tagName === 'select') {
      const chosen = [...control.getElementsByTagName('option')].find((option) =>
        option.hasAttribute('selected'),
      );
      return [[name, chosen?.getAttribute('value') ?? '']];
    }
    const isUnticked = control.getAttribute('type') === 'checkbox' && !control.hasAttribute('checked');
    return control.tagName === 'input' && !isUnticked ? [[name, control.getAttribute('value')]] : [];
  });
  return Object.fromEntries(sent);
}

export const errorAt = ({ html }, name: string) =>
  documentOf(html).getElementById(`${name}-error`)?.textContent;

/** What a box sends once it is ticked. */
export const tickOn = ({ html }, name: string) =>
  documentOf(html).getElementById(name)!.getAttribute('value')!;

export const linkOn = ({ html }, label: string): string =>
  [...documentOf(html).getElementsByTagName('a')]
    .find((link) => link.textContent!.trim() === label)!
    .getAttribute('href')!;

export const postTargets = ({ html }): string[] =>
  [...documentOf(html).getElementsByTagName('form')].flatMap((form) => form.getAttribute('action') ?? []);

/** A signed-in editor for one test file. */
export function editorAt(context) {
  const account = { ...aNewcomer(), isEditor: true };
  let browser;
  beforeAll(async () => {
    await context.site.portal.accounts.createAccount(account);
    browser = await signedInBrowser(context, account);
  });

  const followed = async (reply) =>
    reply.location ? { ...(await browser.get(reply.location)), url: reply.location } : reply;
  const post = async (url: string, fields = {}) => followed(await browser.post(url, fields));

  return {
    account,
    browser: () => browser,
    get: (url: string) => browser.get(url),
    post,
    /** Opens a form, changes some fields and saves it. */
    edit: async (url: string, changes = {}) => post(url, { ...fieldsOn(await browser.get(url)), ...changes }),
    upload(url: string, name: string, content: string | Buffer) {
      const form = new FormData();
      form.set('file', new File([content], name));
      return post(url, form);
    },
  };
}
