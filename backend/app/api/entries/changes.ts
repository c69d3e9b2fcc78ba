import { amend } from '@domain/entries/amend';
import { release, takeReleaseBack } from '@domain/entries/release';
import { accept } from '@domain/entries/waiting';
import { idParams } from '@domain/schemas/common';
import { drawSchema, entryPatchSchema, entrySchema } from '@domain/schemas/entry';
import { forGuests, forMembers, type Routes } from '../../http/routes';
import { changeEntry } from '../../services/entries/changeBook';
import { describeDraw } from '../../services/entries/drawing';

const onOneEntry = (summary: string) => ({ summary, params: idParams, response: { 200: entrySchema } });

/** Each of the changes can be repeated without harm. */
export const changeRoutes: Routes = async (server, { site }) => {
  server.patch(
    '/entries/:id',
    {
      config: forMembers,
      schema: {
        ...onOneEntry('Change the distance, who runs, or their details and answers'),
        body: entryPatchSchema,
      },
    },
    ({ userId, params, body }) =>
      changeEntry(site, params.id, (book, entry) => amend(book, entry, body), userId),
  );

  server.post(
    '/entries/:id/accept',
    { config: forMembers, schema: onOneEntry('Take the place that is offered') },
    ({ userId, params }) => changeEntry(site, params.id, accept, userId),
  );

  server.post(
    '/entries/:id/release',
    { config: forMembers, schema: onOneEntry('Offer a paid place to those who wait') },
    ({ userId, params }) => changeEntry(site, params.id, release, userId),
  );

  server.delete(
    '/entries/:id/release',
    { config: forMembers, schema: onOneEntry('Take a release back, unless somebody has paid for the place') },
    ({ userId, params }) => changeEntry(site, params.id, takeReleaseBack, userId),
  );

  server.get(
    '/rounds/:id/draw',
    {
      config: forGuests,
      schema: {
        summary: "What anybody needs to check a lottery's draw",
        params: idParams,
        response: { 200: drawSchema },
      },
    },
    ({ params }) => describeDraw(site, params.id),
  );
};
