// A form is a sheet of one listing. Its fields are named by column key, and a distance's as `0.feeYen`, `1.feeYen`.
import { TICKED } from '../../services/listings/cells/choices';
import type { Cells, Column } from '../../services/listings/column';
import { MAX_DISTANCES_A_RACE } from '../../services/listings/limits';
import type { ImportError } from '../../services/listings/report';
import { checkbox, field, hidden } from '../kit/forms';
import { html, type Content } from '../kit/html';
import type { Say } from '../kit/language';
import { button, grid, notice, row } from '../kit/parts';
import { stateOf, type FormState } from '../kit/submission';
import { SAVE } from './frame';

type Values = FormState['values'];

const DISTANCE_ID = 'distanceId';

const fieldName = ({ key, isPart }: Column, part: number) => (isPart ? `${part}.${key}` : key);

export const valuesOf = (columns: Column[], rows: Cells[]): Values =>
  Object.fromEntries(
    rows.flatMap((cells, part) =>
      columns.map((column) => [fieldName(column, part), cells[column.key] ?? '']),
    ),
  );

const partNumbers = (values: Values): number[] =>
  Array.from({ length: MAX_DISTANCES_A_RACE + 1 }, (_, part) => part).filter(
    (part) => `${part}.${DISTANCE_ID}` in values,
  );

const keptParts = (values: Values) => partNumbers(values).filter((part) => !values[`${part}.remove`]);

export const withAnotherPart = (values: Values): Values => ({
  ...values,
  [`${partNumbers(values).length}.${DISTANCE_ID}`]: '',
});

/** Every column gets a cell, since a browser sends nothing for an unticked box. */
export function rowsOf(columns: Column[], values: Values): Cells[] {
  const cellsOf = (some: Column[], part: number) =>
    Object.fromEntries(some.map((column) => [column.key, values[fieldName(column, part)] ?? '']));
  const [first = -1, ...later] = keptParts(values);
  const partColumns = columns.filter(({ isPart }) => isPart);
  return [cellsOf(columns, first), ...later.map((part) => cellsOf(partColumns, part))];
}

/** Puts each error by its field. One that has no field in this form goes above it. */
export function refusedForm(say: Say, columns: Column[], values: Values, errors: ImportError[]): FormState {
  const form: FormState = { values, errors: {} };
  const messages = [
    say({
      ja: '保存できませんでした。入力内容を確認してください。',
      en: 'Nothing was saved. Check the form.',
    }),
  ];
  for (const { row, column: key, message } of errors) {
    const column = columns.find((column) => column.key === key && key !== DISTANCE_ID);
    const part = keptParts(values)[(row ?? 1) - 1];
    if (!column || (column.isPart && part === undefined)) messages.push(message);
    else form.errors[fieldName(column, part ?? 0)] = message;
  }
  return { ...form, message: messages.join(' ') };
}

function cellField(say: Say, column: Column, form: FormState, part = 0): Content {
  const { control, options, hint } = column.cell;
  const state = stateOf(form, fieldName(column, part));
  if (column.key === DISTANCE_ID) return hidden(state.name, state.value ?? '');

  const help = column.hint ?? hint;
  const spec = {
    ...state,
    label: say(column) + (column.required ? say({ ja: '（必須）', en: ' (required)' }) : ''),
    hint: help && say(help),
  };
  if (control === 'checkbox') return checkbox(spec, TICKED);
  if (control === 'textarea') return field({ ...spec, lines: 4 });
  if (options) {
    const choices = options.map(({ value, label }) => ({ value, label: say(label) }));
    return field({ ...spec, options: [{ value: '', label: '—' }, ...choices] });
  }
  // A time stays text, since a browser's own field would blank out 24:00.
  return field({
    ...spec,
    input: control === 'date' ? { type: 'date' } : { placeholder: control === 'time' && '09:00' },
  });
}

function partFields(say: Say, columns: Column[], form: FormState): Content {
  const boxes = partNumbers(form.values).map((part) => {
    const remove = {
      ...stateOf(form, `${part}.remove`),
      label: say({ ja: 'この種目を削除', en: 'Remove this distance' }),
    };
    return html`<fieldset class="card">
      <legend>${say({ ja: '種目', en: 'Distance' })} ${part + 1}</legend>
      ${grid(
        columns.map((column) => cellField(say, column, form, part)),
        form.values[`${part}.${DISTANCE_ID}`] && checkbox(remove, TICKED),
      )}
    </fieldset>`;
  });
  const add = button(say({ ja: '種目を追加', en: 'Add a distance' }), 'quiet', {
    name: 'addPart',
    value: TICKED,
  });
  return [boxes, row(add)];
}

/** The first button is the one that Enter presses, so Save stands above "Add a distance" too. */
export function listingFields(say: Say, columns: Column[], form: FormState): Content {
  const fieldsOf = (some: Column[]) =>
    grid(some.filter(({ isPart }) => !isPart).map((column) => cellField(say, column, form)));
  const save = row(button(say(SAVE)));
  const firstPart = columns.findIndex(({ isPart }) => isPart);
  const parts = columns.filter(({ isPart }) => isPart);
  return [
    form.message && notice(form.message, 'error'),
    hidden('version', form.values.version ?? ''),
    firstPart < 0
      ? fieldsOf(columns)
      : [
          save,
          fieldsOf(columns.slice(0, firstPart)),
          partFields(say, parts, form),
          fieldsOf(columns.slice(firstPart)),
        ],
    save,
  ];
}
