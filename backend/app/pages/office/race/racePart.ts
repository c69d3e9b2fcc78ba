// The form of one round or one question, inside its race's page.
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { idParams, textUpTo } from '@domain/schemas/common';
import type { Bilingual } from '@domain/vocabulary';
import { notFound } from '../../../core/refusal';
import type { Cells } from '../../../services/listings/column';
import { deleteListing } from '../../../services/listings/deleteListing';
import { logChange } from '../../../services/office/changeLog';
import type { Site } from '../../../services/site';
import type { Content } from '../../kit/html';
import { sayIn, type Say } from '../../kit/language';
import { heading } from '../../kit/parts';
import { forEditors } from '../../kit/servePages';
import { serveSheetForm, type Layout } from '../forms/sheetForm';
import { help, LONG_FORM, officePath } from '../frame';
import { deletion, sureBody } from '../listingActions';
import { sendListingPart } from '../listingPage';
import { nameOf, storedRows } from '../storedListing';

interface RacePart {
  sheet: 'rounds' | 'questions';
  add: Bilingual;
  help: Bilingual[];
  layOut(say: Say, stored: Cells[]): Layout;
  /** What a new one starts with. */
  prefill?(raceId: string): Promise<Cells>;
}

/** Without `part`, the form of a new one. */
export const partPath = (sheet: RacePart['sheet'], raceId: string, part?: string) =>
  officePath(`races/${sheet}/edit`, { id: raceId, part });

export function serveRacePart(instance: FastifyInstance, site: Site, spec: RacePart): void {
  const server = instance.withTypeProvider<ZodTypeProvider>();
  const { sheet } = spec;
  const listPath = (id: string, done: string) => officePath(`races/${sheet}`, { id, done });

  async function nameOfPart(raceId: string, part: string) {
    const rows = await storedRows(site, sheet, part);
    if (rows[0]?.raceId !== raceId) throw notFound();
    return nameOf(sheet, rows);
  }

  server.route({
    ...LONG_FORM,
    method: ['GET', 'POST'],
    url: `/races/${sheet}/edit`,
    schema: { querystring: idParams.extend({ part: textUpTo(500).optional() }) },
    async handler({ query: { id, part }, language }, reply) {
      const say = sayIn(language);
      const title = part ? await nameOfPart(id, part) : say(spec.add);
      function layOut(stored: Cells[]): Layout {
        const layout = spec.layOut(say, stored);
        const rows: Layout['rows'] = (values) =>
          layout.rows(values).map(({ prefix, cells }) => ({ prefix, cells: { ...cells, raceId: id } }));
        return { ...layout, rows };
      }
      const sendPage = (form: Content) =>
        sendListingPart(site, reply, { kind: 'races', id, part: sheet }, [
          heading(title),
          form,
          part && deletion(say, officePath(`races/${sheet}/delete`, { id, part })),
          help(say, ...spec.help),
        ]);
      const form = {
        sheet,
        id: part ?? null,
        listsEveryPart: true,
        layOut,
        sendPage,
        pathOnceSaved: () => listPath(id, 'saved'),
      };
      return serveSheetForm(site, reply, form, part ? {} : await spec.prefill?.(id));
    },
  });

  server.post(
    `/races/${sheet}/delete`,
    { config: forEditors, schema: { querystring: idParams.extend({ part: textUpTo(500) }), body: sureBody } },
    async ({ query: { id, part }, userId }, reply) => {
      const detail = await nameOfPart(id, part);
      await deleteListing(site, sheet, part, (inTransaction) =>
        logChange(inTransaction, userId, { action: 'delete', section: sheet, subject: part, detail }),
      );
      return reply.redirect(listPath(id, 'deleted'), 303);
    },
  );
}
