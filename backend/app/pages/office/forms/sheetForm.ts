// A form is a sheet of one listing: it is read, checked and saved by the same rules.
import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Bilingual, Language } from '@domain/vocabulary';
import { listingOf, type EditedSheetName } from '../../../services/listings/allSheets';
import type { Cells } from '../../../services/listings/column';
import { reviseListing, saveCells, type Saved } from '../../../services/listings/editing';
import type { ImportOptions } from '../../../services/listings/options';
import { mustBeConfirmed } from '../../../services/listings/report';
import type { PlannedChange } from '../../../services/listings/sheet';
import { logChange } from '../../../services/office/changeLog';
import type { Site } from '../../../services/site';
import { postForm } from '../../kit/forms';
import type { Content } from '../../kit/html';
import { sayIn } from '../../kit/language';
import { button, row } from '../../kit/parts';
import { keepBothChanges, openedField, openedForm } from '../../kit/sharedEditing';
import { actOrShow, RefusedForm, refusalNotice, type FormState, type FormValues } from '../../kit/submission';
import { SAVE } from '../frame';
import { lossList, lossTick } from '../losses';
import { storedRows } from '../storedListing';

export interface SentRow {
  /** Of its fields' names, so that an error finds its field. */
  prefix: string;
  cells: Cells;
}

/** How the stored rows become fields, and the fields rows again. */
export interface Layout {
  values: FormValues;
  fields(form: FormState): Content;
  rows(values: FormValues): SentRow[];
}

export interface SheetForm {
  sheet: EditedSheetName;
  /** Null for a new listing, whose stored rows are none. */
  id: string | null;
  layOut(stored: Cells[]): Layout;
  listsEveryPart?: boolean;
  sendPage(form: Content): Promise<void>;
  pathOnceSaved(id: string): string;
}

const NOT_SAVED = {
  ja: '保存できませんでした。入力内容を確認してください。',
  en: 'Nothing was saved. Check the form.',
};

/** Puts each error by its field. One that has no field in this form goes above it. */
function refusedForm(values: FormValues, layout: Layout, { errors }: Saved, language: Language): FormState {
  const sent = layout.rows(values);
  const form: FormState = { values, errors: {} };
  const messages = [NOT_SAVED[language]];
  for (const { row, column, message } of errors) {
    const names = [`${sent[(row ?? 1) - 1]?.prefix}${column}`, `${column}`];
    const name = names.find((name) => name in layout.values);
    if (name) form.errors[name] = message;
    else messages.push(message);
  }
  return { ...form, message: messages.join(' ') };
}

/** For the log: the listing's name and the columns that differ. */
function describeChange(sheet: EditedSheetName, { name, changedKeys }: PlannedChange): Bilingual {
  const changed = listingOf(sheet).columns.filter(({ key }) => changedKeys.includes(key));
  const describe = (language: Language) =>
    changed.length > 0 ? `${name}: ${changed.map((column) => column[language]).join(', ')}` : name;
  return { ja: describe('ja'), en: describe('en') };
}

/** A tick confirms the input that it was asked for, and no other. */
const confirmationOf = (layout: Layout, values: FormValues) =>
  createHash('sha256')
    .update(JSON.stringify(layout.rows(values)))
    .digest('base64url');

async function save(
  site: Site,
  reply: FastifyReply,
  { sheet, id, layOut, listsEveryPart }: SheetForm,
  typed: FormValues,
) {
  const { language, userId } = reply.request;
  let [layout, values] = [layOut([]), typed];
  const options: ImportOptions = {
    language,
    listsEveryPart,
    async beforeCommit(inTransaction, [change]) {
      if (!change || change.action === 'none') return;
      const detail = describeChange(sheet, change);
      await logChange(inTransaction, userId, {
        action: change.action,
        section: sheet,
        subject: change.id,
        detail,
      });
    },
  };
  const rows = () => layout.rows(values).map(({ cells }) => cells);
  function revise(stored: Cells[]) {
    layout = layOut(stored);
    values = keepBothChanges(typed, layout.values, language);
    return rows();
  }

  let saved = await (id
    ? reviseListing(site, sheet, id, revise, options)
    : saveCells(site, sheet, rows(), { ...options, isNew: true }));
  if (id && saved.needsConfirmation && typed.confirmed === confirmationOf(layout, values))
    saved = await reviseListing(site, sheet, id, revise, { ...options, isConfirmed: true });
  if (saved.id === null && !saved.needsConfirmation)
    throw new RefusedForm(400, refusedForm(values, layout, saved, language));
  return { ...saved, values, confirmation: confirmationOf(layout, values) };
}

/** Answers both the GET and the POST of a form. `prefill` is for a new listing. */
export async function serveSheetForm(
  site: Site,
  reply: FastifyReply,
  spec: SheetForm,
  prefill: FormValues = {},
) {
  const say = sayIn(reply.request.language);
  const layout = spec.layOut(spec.id ? await storedRows(site, spec.sheet, spec.id) : []);
  const saveButton = row(button(say(SAVE)));
  const show = (form: FormState, question?: Content) =>
    spec.sendPage([
      refusalNotice(form),
      postForm('', question, openedField(form), layout.fields(form), saveButton),
    ]);

  if (reply.request.method !== 'POST') {
    const opened = openedForm(layout.values);
    return show({ ...opened, values: { ...opened.values, ...prefill } });
  }
  return actOrShow(reply, show, async (typed) => {
    const { id, losses, values, confirmation } = await save(site, reply, spec, typed);
    if (id !== null) return reply.redirect(spec.pathOnceSaved(id), 303);
    reply.status(409);
    return show(
      { values, errors: {} },
      lossList(say, losses.filter(mustBeConfirmed), [lossTick(say, confirmation), saveButton]),
    );
  });
}
