import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/schemas/account';
import { field } from '../kit/forms';
import { html } from '../kit/html';
import type { Say } from '../kit/language';
import { link } from '../kit/parts';
import { stateOf, type FormState } from '../kit/submission';

export const FAULTS = {
  name: {
    ja: `お名前を${MAX_NAME_LENGTH}文字以内で入力してください`,
    en: `Enter your name, in up to ${MAX_NAME_LENGTH} characters`,
  },
  email: { ja: 'メールアドレスを正しく入力してください', en: 'Enter a valid email address' },
  password: {
    ja: `パスワードは${MIN_PASSWORD_LENGTH}〜${MAX_PASSWORD_LENGTH}文字で入力してください`,
    en: `A password has ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`,
  },
};

export const nameField = (say: Say, form: FormState) =>
  field({
    ...stateOf(form, 'name'),
    label: say({ ja: 'お名前', en: 'Name' }),
    input: { autocomplete: 'name', required: true },
  });

export const emailField = (say: Say, form: FormState) =>
  field({
    ...stateOf(form, 'email'),
    label: say({ ja: 'メールアドレス', en: 'Email address' }),
    // type="email" would stop full-width letters, which the server reads.
    input: {
      inputmode: 'email',
      autocomplete: 'username',
      autocapitalize: 'none',
      spellcheck: 'false',
      required: true,
    },
  });

/** A password is never sent back to the browser. */
export const passwordField = (say: Say, form: FormState, kind: 'current' | 'new') =>
  field({
    name: 'password',
    error: form.errors.password,
    label: say({ ja: 'パスワード', en: 'Password' }),
    hint:
      kind === 'new'
        ? say({ ja: `${MIN_PASSWORD_LENGTH}文字以上`, en: `At least ${MIN_PASSWORD_LENGTH} characters` })
        : undefined,
    input: { type: 'password', autocomplete: `${kind}-password`, required: true },
  });

export const linkList = (...links: [href: string, label: string][]) =>
  html`<ul class="links">
    ${links.map(([href, label]) => html`<li>${link(href, label)}</li>`)}
  </ul>`;
