import { z } from 'zod';
import { forGuests, type Routes } from '@backend/http/routes';
import { IMPORT_KINDS, importFile } from '@backend/imports/importFile';
import { MAX_FILE_BYTES } from '@backend/imports/limits';

const schema = {
  params: z.object({ kind: z.enum(IMPORT_KINDS) }),
  querystring: z.object({
    name: z.string().default('upload'),
    skipInvalid: z.stringbool().optional(),
    confirm: z.stringbool().optional(),
    dryRun: z.stringbool().optional(),
    round: z.string().optional(),
    race: z.string().optional(),
    course: z.string().optional(),
  }),
};

export const importControl: Routes = async (server, { site }) => {
  // The body is the file, whatever type its sender gave it.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  // There is room above the importer's limit, so that it is the importer that refuses a file too large.
  const options = { config: forGuests, bodyLimit: MAX_FILE_BYTES * 4, schema };
  server.post('/import/:kind', options, ({ params, query, body }) => {
    const file = { name: query.name, bytes: (body as Buffer | undefined) ?? new Uint8Array() };
    return importFile(site, params.kind, file, {
      skipInvalid: query.skipInvalid,
      isConfirmed: query.confirm,
      courseId: query.course,
      raceId: query.race,
      roundId: query.round,
      dryRun: query.dryRun,
    });
  });
};
