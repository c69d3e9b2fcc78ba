import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { idParams, textUpTo } from '@domain/schemas/common';
import type { Routes } from '../../http/routes';
import { LISTING_SHEET_NAMES, listingOf, type ListingSheetName } from '../../services/listings/allSheets';
import { readRace } from '../../services/office/races';
import type { Site } from '../../services/site';
import type { Content } from '../kit/html';
import { sayIn } from '../kit/language';
import { heading } from '../kit/parts';
import { withKeys } from './forms/cellFields';
import { detailLayout, layoutOf, OWN_WINDOW_KEYS } from './forms/detailLayouts';
import { serveSheetForm } from './forms/sheetForm';
import { help, LONG_FORM, officePath, sectionName, sendOfficePage } from './frame';
import { ACTIONS, deletion, listingActions } from './listingActions';
import { DETAIL_HELP, NOTICE_HELP } from './listingHelp';
import { ENTERED_KINDS, isEnteredKind, sendListingPart } from './listingPage';
import { nameOf, storedRows } from './storedListing';

/** What cancelling or moving a race or an event touches. */
const NOTICE_KEYS = [
  'disruption',
  'raceDate',
  'entryClosesAt',
  'startDate',
  'endDate',
  'applicationDeadline',
  'notice',
  'callOffRefundYen',
];

const savedPath = (kind: ListingSheetName) => (id: string) =>
  officePath(`${kind}/edit`, { id, done: 'saved' });

/** A race that has rounds takes its windows from them. */
const unusedKeys = async (site: Site, kind: ListingSheetName, id: string) =>
  kind === 'races' && (await readRace(site.db, id)).rounds.length > 0 ? OWN_WINDOW_KEYS : [];

async function serveDetails(site: Site, reply: FastifyReply, kind: ListingSheetName, id: string) {
  const say = sayIn(reply.request.language);
  const rows = await storedRows(site, kind, id);
  const unused = await unusedKeys(site, kind, id);
  async function sendPage(form: Content) {
    const body = [
      await listingActions(site, say, kind, rows),
      form,
      deletion(say, officePath(`${kind}/delete`, { id })),
      help(say, ...DETAIL_HELP),
    ];
    return isEnteredKind(kind)
      ? sendListingPart(site, reply, { kind, id, part: 'edit' }, body)
      : sendOfficePage(reply, kind, body, nameOf(kind, rows));
  }
  return serveSheetForm(site, reply, {
    sheet: kind,
    id,
    layOut: (stored) => detailLayout(say, kind, stored, unused),
    sendPage,
    pathOnceSaved: savedPath(kind),
  });
}

export const editingPages: Routes = async (server, { site }) => {
  const forListing = { ...LONG_FORM, schema: { querystring: idParams } };

  for (const kind of LISTING_SHEET_NAMES) {
    server.route({
      ...LONG_FORM,
      url: `/${kind}/new`,
      // A link may fill in a new listing's fields, as "Make a pick" does.
      schema: { querystring: z.record(z.string(), textUpTo(1000)) },
      handler({ query, language }, reply) {
        const say = sayIn(language);
        const title = `${sectionName(say, kind)}: ${say(ACTIONS.create)}`;
        const sendPage = (form: Content) =>
          sendOfficePage(reply, kind, [form, help(say, ...DETAIL_HELP)], title);
        const layOut = () => detailLayout(say, kind, []);
        return serveSheetForm(
          site,
          reply,
          { sheet: kind, id: null, layOut, sendPage, pathOnceSaved: savedPath(kind) },
          query,
        );
      },
      method: ['GET', 'POST'],
    });
    server.route({
      ...forListing,
      method: ['GET', 'POST'],
      url: `/${kind}/edit`,
      handler: ({ query }, reply) => serveDetails(site, reply, kind, query.id),
    });
  }

  for (const kind of ENTERED_KINDS) {
    server.route({
      ...forListing,
      method: ['GET', 'POST'],
      url: `/${kind}/notice`,
      async handler({ query: { id }, language }, reply) {
        const say = sayIn(language);
        const unused = await unusedKeys(site, kind, id);
        const columns = withKeys(
          listingOf(kind).columns,
          NOTICE_KEYS.filter((key) => !unused.includes(key)),
        );
        return serveSheetForm(site, reply, {
          sheet: kind,
          id,
          layOut: (stored) => layoutOf(say, columns, stored),
          sendPage: (form) =>
            sendListingPart(site, reply, { kind, id, part: 'edit' }, [
              heading(say(ACTIONS.notice)),
              form,
              help(say, ...NOTICE_HELP),
            ]),
          pathOnceSaved: savedPath(kind),
        });
      },
    });
  }
};
