import { idParams, idSchema } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { writeSheet } from '../../imports/spreadsheets/writeSheet';
import { listEntrants } from '../../services/entries/entrants';
import { logChange } from '../../services/office/changeLog';
import { sayIn } from '../kit/language';
import { link, notice, row, table } from '../kit/parts';
import { forEditors } from '../kit/servePages';
import { ENTRANT_FACTS, factLabels, factValues, type EntrantFact } from './entrantFacts';
import {
  formatQuery,
  nextPageLink,
  officePath,
  ROWS_A_PAGE,
  sendOfficePage,
  sendSheet,
  sheetLinks,
} from './frame';
import { nameOf, storedRows } from './storedListing';
import { enteredListing, takingsNotice } from './takings';

export const ENTRANTS = { ja: '申込者', en: 'Entrants' };

const EXPORTED = Object.keys(ENTRANT_FACTS) as EntrantFact[];
const EXPORTED_AT_ONCE = 2000;
const LISTED: Record<'races' | 'events', EntrantFact[]> = {
  races: ['name', 'email', 'distance', 'bib', 'status', 'fee', 'deadline', 'checkedIn'],
  events: ['name', 'email', 'status', 'fee', 'deadline'],
};

export const entrantPages: Routes = async (server, { site }) => {
  for (const kind of ['races', 'events'] as const) {
    const entrantsOf = (id: string, limit: number, cursor?: string) =>
      listEntrants(site, enteredListing(kind, id), { limit, cursor });

    server.get(
      `/${kind}/entrants`,
      { config: forEditors, schema: { querystring: idParams.extend({ cursor: idSchema.optional() }) } },
      async ({ query: { id, cursor }, language }, reply) => {
        const say = sayIn(language);
        const listing = await storedRows(site, kind, id);
        const title = `${say(ENTRANTS)}: ${nameOf(kind, listing)}`;
        const { items, nextCursor } = await entrantsOf(id, ROWS_A_PAGE, cursor);
        const rows = items.map((entrant) => [
          link(officePath('payments', { reference: entrant.paymentReference }), entrant.paymentReference),
          ...factValues(say, LISTED[kind], entrant),
        ]);
        const body = [
          await takingsNotice(site, say, kind, listing),
          row(sheetLinks(say({ ja: '書き出し', en: 'Export' }), `${kind}/entrants/export`, { id })),
          rows.length > 0
            ? table(title, factLabels(say, ['reference', ...LISTED[kind]]), rows)
            : notice(say({ ja: 'まだ申し込みはありません。', en: 'Nobody has entered yet.' })),
          nextCursor && nextPageLink(say, officePath(`${kind}/entrants`, { id, cursor: nextCursor })),
        ];
        return sendOfficePage(reply, kind, body, title);
      },
    );

    server.get(
      `/${kind}/entrants/export`,
      { config: forEditors, schema: { querystring: formatQuery.extend(idParams.shape) } },
      async ({ query: { id, format }, language, userId }, reply) => {
        const say = sayIn(language);
        await storedRows(site, kind, id);
        const rows = [factLabels(say, EXPORTED)];
        let cursor: string | undefined;
        do {
          const { items, nextCursor } = await entrantsOf(id, EXPORTED_AT_ONCE, cursor);
          rows.push(...items.map((entrant) => factValues(say, EXPORTED, entrant)));
          cursor = nextCursor ?? undefined;
        } while (cursor);
        await logChange(site, userId, { action: 'export', section: kind, subject: id });
        return sendSheet(reply, `entrants-${id}`, format, await writeSheet(rows, format));
      },
    );
  }
};
