// A list inside a form, such as a distance's divisions: a line for each, and spare lines to add more.
import { TICKED } from '../../../services/listings/cells/choices';
import type { Cells, Column } from '../../../services/listings/column';
import { checkbox } from '../../kit/forms';
import { html } from '../../kit/html';
import type { Say } from '../../kit/language';
import { stateOf, type FormState, type FormValues } from '../../kit/submission';
import { cellsIn, prefixFor, rowFields, valuesOf } from './cellFields';
import type { SentRow } from './sheetForm';

const SPARE_LINES = 3;
const REMOVE = 'remove';

export function listRows(columns: Column[], stored: Cells[], idOf: (cells: Cells) => string) {
  const lines: { prefix: string; columns: Column[]; stored?: Cells }[] = [
    ...stored.map((cells) => ({ prefix: `kept.${prefixFor(idOf(cells))}`, columns, stored: cells })),
    ...Array.from({ length: SPARE_LINES }, (_, spare) => ({ prefix: `new${spare}.`, columns })),
  ];

  return {
    values: Object.assign(
      {},
      ...lines.map((line) => ({ ...valuesOf(line, line.stored), [line.prefix + REMOVE]: '' })),
    ) as FormValues,

    /** Those that are filled in and not removed, each with the stored row that it edits. */
    sent: (values: FormValues): (SentRow & { stored?: Cells })[] =>
      lines
        .filter(({ prefix }) => !values[prefix + REMOVE])
        .map((line) => ({ prefix: line.prefix, cells: cellsIn(line, values), stored: line.stored }))
        .filter(({ cells }) => Object.values(cells).some((text) => text.trim())),

    isAtFault: ({ errors }: FormState) =>
      Object.keys(errors).some((name) => lines.some(({ prefix }) => name.startsWith(prefix))),

    fields: (say: Say, form: FormState) =>
      lines.map(
        (line) =>
          html`<div class="line">
            ${rowFields(say, form, line, { hasHints: false })}
            ${
              line.stored &&
              checkbox(
                { ...stateOf(form, line.prefix + REMOVE), label: say({ ja: '削除', en: 'Remove' }) },
                TICKED,
              )
            }
          </div>`,
      ),
  };
}
