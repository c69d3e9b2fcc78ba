// Carries what was typed across a change of language, a new sign-in or a page that failed. It stays in this tab's
// session storage until its page opens again. Passwords and files are never kept.

/** @typedef {HTMLInputElement | HTMLSelectElement | HTMLTextAreaElement} Control */
/** @typedef {{ page: string, forms: Record<string, Record<string, string>> }} Typed */

const SENT = 'form-sent';
const KEPT = 'form-kept';

/** @param {string} address */
function pageOf(address) {
  const { pathname, searchParams } = new URL(address, location.href);
  for (const passing of ['lang', 'done']) searchParams.delete(passing);
  return `${pathname}?${searchParams}`;
}

/** @param {HTMLFormElement} form @param {string} selector @returns {Control[]} */
const controlsOf = (form, selector) => [
  .../** @type {NodeListOf<Control>} */ (form.querySelectorAll(selector)),
];

const TYPED = ':is(input, select, textarea)[name]:not([type=hidden], [type=password], [type=file])';

/** What the form showed when it was opened travels with the input, so that a save still knows what was changed. */
const CARRIED = `${TYPED}, [name=_opened]`;

/** Forms that post to one address, such as those of a list's rows, differ in their hidden fields. @param {HTMLFormElement} form */
const nameOf = (form) =>
  [
    pageOf(form.getAttribute('action') ?? ''),
    ...controlsOf(form, '[type=hidden]:not([name^=_])').map(({ name, value }) => `${name}=${value}`),
  ].join(' ');

/** @param {Control} control @returns {control is HTMLInputElement} */
const isTickable = (control) => control.type === 'checkbox' || control.type === 'radio';

/** @param {Control} control */
const keyOf = (control) => (isTickable(control) ? `${control.name}=${control.value}` : control.name);

/** @param {Control} control */
const valueOf = (control) => (isTickable(control) ? String(control.checked) : control.value);

/** @param {HTMLFormElement[]} forms @returns {Typed} */
const typedIn = (forms) => ({
  page: pageOf(location.href),
  forms: Object.fromEntries(
    forms.map((form) => [
      nameOf(form),
      Object.fromEntries(controlsOf(form, CARRIED).map((control) => [keyOf(control), valueOf(control)])),
    ]),
  ),
});

/** @param {Typed} typed */
function restore({ forms }) {
  for (const form of postForms) {
    for (const control of controlsOf(form, CARRIED)) {
      const value = forms[nameOf(form)]?.[keyOf(control)];
      if (value === undefined || value === valueOf(control)) continue;
      if (isTickable(control)) control.checked = value === 'true';
      else control.value = value;
      if (control.type === 'hidden') continue;
      control.closest('details')?.setAttribute('open', '');
      document.getElementById('input-restored')?.removeAttribute('hidden');
    }
  }
}

const postForms = [...document.forms].filter(
  (form) => form.getAttribute('method') === 'post' && form.querySelector(TYPED),
);

const sent = sessionStorage.getItem(SENT);
sessionStorage.removeItem(SENT);
/** @type {Typed | null} */
const kept = JSON.parse(sessionStorage.getItem(KEPT) ?? 'null');

if (document.getElementById('post-failed')) {
  if (sent) sessionStorage.setItem(KEPT, sent);
} else if (kept?.page === pageOf(location.href)) {
  sessionStorage.removeItem(KEPT);
  restore(kept);
}

for (const form of postForms)
  form.addEventListener('submit', () => sessionStorage.setItem(SENT, JSON.stringify(typedIn([form]))));

document.getElementById('language-switch')?.addEventListener('click', () => {
  // The sign-in page is on the way back to a kept form, and must not take its place.
  const isOnTheWay = sessionStorage.getItem(KEPT) && location.search.includes('next=');
  if (postForms.length > 0 && !isOnTheWay) sessionStorage.setItem(KEPT, JSON.stringify(typedIn(postForms)));
});
