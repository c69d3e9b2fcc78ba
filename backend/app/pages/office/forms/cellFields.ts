import type { Bilingual } from '@domain/vocabulary';
import { TICKED } from '../../../services/listings/cells/choices';
import type { Cells, Column } from '../../../services/listings/column';
import { checkbox, field } from '../../kit/forms';
import type { Content } from '../../kit/html';
import type { Say } from '../../kit/language';
import { fold, grid } from '../../kit/parts';
import { stateOf, type FormState, type FormValues } from '../../kit/submission';

/** Some columns of one row of a sheet. Its fields are named by `prefix` and the column's key. */
export interface FormRow {
  prefix: string;
  columns: Column[];
}

/** For the row of a division or an option, which keeps its fields' names while others are added and removed. */
export const prefixFor = (id: string) => `${encodeURIComponent(id)}.`;

export const withKeys = (columns: Column[], keys: readonly string[]): Column[] =>
  keys.flatMap((wanted) => columns.filter(({ key }) => key === wanted));

export const withoutKeys = (columns: Column[], keys: readonly string[]): Column[] =>
  columns.filter(({ key }) => !keys.includes(key));

/** A new listing's fields start at their columns' defaults, so that a box that is on by default is ticked. */
export const valuesOf = ({ prefix, columns }: FormRow, cells: Cells = {}): FormValues =>
  Object.fromEntries(
    columns.map(({ key, cell }) => [
      prefix + key,
      cells[key] ?? (cell.blank === true ? cell.format(true) : ''),
    ]),
  );

/** Every column gets a cell, since a browser sends nothing for an unticked box. */
export const cellsIn = ({ prefix, columns }: FormRow, values: FormValues): Cells =>
  Object.fromEntries(columns.map(({ key }) => [key, values[prefix + key] ?? '']));

function cellField(say: Say, form: FormState, name: string, column: Column, hasHint: boolean): Content {
  const { control, options, hint } = column.cell;
  const help = hasHint && (column.hint ?? hint);
  const spec = {
    ...stateOf(form, name),
    label: say(column) + (column.required && hasHint ? say({ ja: '（必須）', en: ' (required)' }) : ''),
    hint: help ? say(help) : undefined,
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

export const rowFields = (
  say: Say,
  form: FormState,
  { prefix, columns }: FormRow,
  { hasHints = true } = {},
) => columns.map((column) => cellField(say, form, prefix + column.key, column, hasHints));

/** Stays shut unless one of its fields is at fault. */
export const foldedFields = (
  say: Say,
  form: FormState,
  title: Bilingual,
  row: FormRow,
  isOpen = false,
): Content =>
  row.columns.length > 0 &&
  fold(
    say(title),
    grid(rowFields(say, form, row)),
    isOpen || row.columns.some(({ key }) => form.errors[row.prefix + key]),
  );
