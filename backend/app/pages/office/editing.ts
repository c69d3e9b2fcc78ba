import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { idParams, textUpTo } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { saveCells } from '../../services/listings/editing';
import type { Cells, Column } from '../../services/listings/column';
import { LISTING_SHEET_NAMES, listingOf, type ListingSheetName } from '../../services/listings/allSheets';
import { logChange } from '../../services/office/changeLog';
import type { Site } from '../../services/site';
import { postForm } from '../kit/forms';
import { sayIn } from '../kit/language';
import { forEditors } from '../kit/servePages';
import { typedValues, type FormState } from '../kit/submission';
import { LONG_FORM, officePath, sectionName, sendOfficePage } from './frame';
import { ACTIONS, deletion, listingActions } from './listingActions';
import { listingFields, refusedForm, rowsOf, valuesOf, withAnotherPart } from './listingForm';
import { describeChange, nameOf, storedRows, versionOf } from './storedListing';
import { takesEntries, takingsNotice } from './takings';

/** What cancelling or moving a race or an event touches. */
const NOTICE_KEYS = [
  'disruption',
  'raceDate',
  'entryClosesAt',
  'startDate',
  'endDate',
  'applicationDeadline',
  'notice',
];

const CHANGED_MEANWHILE = {
  ja: 'このフォームを開いた後に、別の変更が保存されています。もう一度保存すると、この画面の内容で上書きします。',
  en: 'Another change was saved after you opened this form. Saving again replaces it with what is here.',
};

interface ListingForm {
  kind: ListingSheetName;
  columns: Column[];
  /** Left out for a new listing. */
  stored?: { id: string; rows: Cells[] };
  show(form: FormState): Promise<void>;
}

async function saveForm(site: Site, reply: FastifyReply, { kind, columns, stored, show }: ListingForm) {
  const { language, userId } = reply.request;
  const say = sayIn(language);
  const values = typedValues(reply.request);
  if (values.addPart) return show({ values: withAnotherPart(values), errors: {} });

  if (stored && values.version !== versionOf(stored.rows)) {
    reply.status(409);
    return show({
      values: { ...values, version: versionOf(stored.rows) },
      errors: {},
      message: say(CHANGED_MEANWHILE),
    });
  }

  const rows = rowsOf(columns, values).map((cells) => (stored ? { ...cells, id: stored.id } : cells));
  const { id, errors } = await saveCells(site, kind, rows, {
    language,
    isNew: !stored,
    async beforeCommit(inTransaction, [change]) {
      if (!change || change.action === 'none') return;
      const { action, id: subject } = change;
      await logChange(inTransaction, userId, {
        action,
        section: kind,
        subject,
        detail: describeChange(kind, change),
      });
    },
  });
  if (id === null) {
    reply.status(400);
    return show(refusedForm(say, columns, values, errors));
  }
  return reply.redirect(officePath(`${kind}/edit`, { id, done: 'saved' }), 303);
}

function newListingForm(reply: FastifyReply, kind: ListingSheetName): ListingForm {
  const say = sayIn(reply.request.language);
  const { columns } = listingOf(kind);
  const title = `${sectionName(say, kind)}: ${say(ACTIONS.create)}`;
  const show = (form: FormState) =>
    sendOfficePage(reply, kind, postForm('', listingFields(say, columns, form)), title);
  return { kind, columns, show };
}

async function storedListingForm(
  site: Site,
  reply: FastifyReply,
  kind: ListingSheetName,
  id: string,
  page: string,
) {
  const say = sayIn(reply.request.language);
  const rows = await storedRows(site, kind, id);
  const takings = await takingsNotice(site, say, kind, rows);
  const all = listingOf(kind).columns;
  const columns =
    page === 'notice'
      ? NOTICE_KEYS.flatMap((noticeKey) => all.filter(({ key }) => key === noticeKey))
      : all.filter(({ key }) => key !== 'id');
  const show = (form: FormState) => {
    const fields = postForm('', listingFields(say, columns, form));
    if (page === 'notice')
      return sendOfficePage(reply, kind, [takings, fields], `${say(ACTIONS.notice)}: ${nameOf(kind, rows)}`);
    return sendOfficePage(
      reply,
      kind,
      [listingActions(say, kind, rows), takings, fields, deletion(say, kind, id)],
      nameOf(kind, rows),
    );
  };
  return { kind, columns, stored: { id, rows }, show };
}

/** A link may fill in a new listing's fields, as "Make a pick" does. */
const prefill = { querystring: z.record(z.string(), textUpTo(1000)) };

export const editingPages: Routes = async (server, { site }) => {
  for (const kind of LISTING_SHEET_NAMES) {
    server.get(`/${kind}/new`, { config: forEditors, schema: prefill }, ({ query }, reply) => {
      const { columns, show } = newListingForm(reply, kind);
      return show({ values: valuesOf(columns, [query]), errors: {} });
    });
    server.post(`/${kind}/new`, LONG_FORM, (_request, reply) =>
      saveForm(site, reply, newListingForm(reply, kind)),
    );

    const schema = { querystring: idParams };
    for (const page of takesEntries(kind) ? ['edit', 'notice'] : ['edit']) {
      server.get(`/${kind}/${page}`, { config: forEditors, schema }, async ({ query }, reply) => {
        const { columns, stored, show } = await storedListingForm(site, reply, kind, query.id, page);
        return show({
          values: { ...valuesOf(columns, stored.rows), version: versionOf(stored.rows) },
          errors: {},
        });
      });
      server.post(`/${kind}/${page}`, { ...LONG_FORM, schema }, async ({ query }, reply) =>
        saveForm(site, reply, await storedListingForm(site, reply, kind, query.id, page)),
      );
    }
  }
};
