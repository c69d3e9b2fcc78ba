import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { calendarSchema } from '@domain/schemas/calendar';
import { idParams } from '@domain/schemas/common';
import { LANGUAGES } from '@domain/vocabulary';
import { forGuests, type Routes } from '../../http/routes';
import { courseRoute } from '../../imports/gpx/routeFile';
import { eventCalendar, raceCalendar } from '../../services/catalogue/calendars';
import { icalendarOf } from '../../services/catalogue/icalendar';
import { itemRoute } from './guestRoute';

const MEDIA_TYPES = { ics: 'text/calendar; charset=utf-8', gpx: 'application/gpx+xml; charset=utf-8' };

const calendarQuery = z.object({
  lang: z.enum(LANGUAGES).optional().describe('Takes the place of Accept-Language, which a link cannot set'),
});

function sendFile(reply: FastifyReply, name: string, extension: keyof typeof MEDIA_TYPES, text: string) {
  const fileName = encodeURIComponent(`${name.replace(/[^\p{L}\p{N}]+/gu, '-')}.${extension}`);
  return reply
    .type(MEDIA_TYPES[extension])
    .header(
      'content-disposition',
      `attachment; filename="race-entry.${extension}"; filename*=UTF-8''${fileName}`,
    )
    .send(text);
}

export const downloadRoutes: Routes = async (server, { site }) => {
  for (const [kind, calendarOf] of [
    ['races', raceCalendar],
    ['events', eventCalendar],
  ] as const) {
    const schema = {
      summary: 'It and its deadlines, as iCalendar',
      params: idParams,
      querystring: calendarQuery,
    };
    server.get(`/${kind}/:id/calendar.ics`, { config: forGuests, schema }, async (request, reply) => {
      const language = request.query.lang ?? request.language;
      const calendar = await calendarOf(site, request.params.id, language);
      return sendFile(reply, calendar.name, 'ics', icalendarOf(calendar, language, site.clock.now()));
    });
    server.get(
      `/${kind}/:id/calendar`,
      itemRoute("The same, for a phone's calendar", calendarSchema),
      (request) => calendarOf(site, request.params.id, request.language),
    );
  }

  server.get(
    '/courses/:id/track.gpx',
    { config: forGuests, schema: { summary: "A course's track, for a watch", params: idParams } },
    async ({ params }, reply) => {
      const { name, gpx } = await courseRoute(site, params.id);
      return sendFile(reply, name, 'gpx', gpx);
    },
  );
};
