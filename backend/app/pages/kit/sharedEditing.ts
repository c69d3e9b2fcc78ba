// Two editors may have one form open. Each save takes only the fields that its editor changed.
import { createHash } from 'node:crypto';
import type { Language } from '@domain/vocabulary';
import { hidden } from './forms';
import { RefusedForm, type FormState, type FormValues } from './submission';

const OPENED_FIELD = '_opened';

const CLASH = {
  ja: '他の編集者が同じ項目を変更したため、まだ保存していません。印の付いた項目を確認して、もう一度保存してください。',
  en: 'Nothing was saved: another editor changed the same fields meanwhile. Check those that are marked, and save again.',
};

const PART_GONE = {
  ja: 'あなたが変更した項目は、他の編集者が削除または移動しました。まだ保存していません。内容を確認して、もう一度保存してください。',
  en: 'Nothing was saved: another editor has removed or moved something that you changed. Check the form, and save again.',
};

const theirs = (value: string) => ({
  ja: value ? `他の編集者が「${value}」に変更しました。` : '他の編集者が空欄にしました。',
  en: value ? `Another editor changed this to "${value}".` : 'Another editor cleared this.',
});

/** Browsers change line ends, and drop a text area's first. */
const fingerprint = (value = '') =>
  createHash('sha256').update(value.replaceAll('\r\n', '\n').trim()).digest('base64url').slice(0, 10);

const fingerprints = (values: FormValues) =>
  String(new URLSearchParams(Object.entries(values).map(([name, value]) => [name, fingerprint(value)])));

/** A form that shows what is stored, with a value for each of its fields. Print `openedField` in it. */
export const openedForm = (stored: FormValues): FormState => ({
  values: { ...stored, [OPENED_FIELD]: fingerprints(stored) },
  errors: {},
});

export const openedField = ({ values }: FormState) => hidden(OPENED_FIELD, values[OPENED_FIELD] ?? '');

/**
 * What to save: `stored` with this editor's changes laid over it. Read `stored` under the lock that the save holds.
 * Where both changed a field differently it throws the form to show, from which a second save keeps this editor's.
 */
export function keepBothChanges(typed: FormValues, stored: FormValues, language: Language): FormValues {
  const opened = new URLSearchParams(typed[OPENED_FIELD]);
  const merged = { ...typed, ...stored };
  const errors: FormState['errors'] = {};
  for (const [name, value] of Object.entries(stored)) {
    const [before, mine, now] = [opened.get(name), fingerprint(typed[name]), fingerprint(value)];
    const isNewToThisForm = before === null && opened.size > 0 && !(name in typed);
    if (mine === before || mine === now || isNewToThisForm) continue;
    merged[name] = typed[name] ?? '';
    if (before !== null && now !== before) errors[name] = theirs(value)[language];
  }
  const isPartGone = [...opened].some(
    ([name, before]) => !(name in stored) && fingerprint(typed[name]) !== before,
  );
  if (Object.keys(errors).length === 0 && !isPartGone) return merged;
  const values = { ...merged, [OPENED_FIELD]: fingerprints(stored) };
  throw new RefusedForm(409, { values, errors, message: (isPartGone ? PART_GONE : CLASH)[language] });
}
