import { courseQuerySchema, courseSchema } from '@domain/schemas/course';
import { courseDetailSchema, eventDetailSchema, raceDetailSchema } from '@domain/schemas/details';
import { eventPageSchema, eventQuerySchema } from '@domain/schemas/event';
import { racePageSchema, raceQuerySchema, raceTagsSchema } from '@domain/schemas/race';
import { placeQuery, searchPageOf } from '@domain/schemas/search';
import { teamSchema } from '@domain/schemas/team';
import type { Language } from '@domain/vocabulary';
import { sharedReads } from '../../core/batching';
import { forGuests, type Routes } from '../../http/routes';
import { courseDetail, eventDetail, raceDetail, teamDetail } from '../../services/catalogue/details';
import {
  listRaceTags,
  searchCourses,
  searchEvents,
  searchRaces,
  searchTeams,
} from '../../services/catalogue/searches';
import { itemRoute, listRoute } from './guestRoute';

export const listingRoutes: Routes = async (server, { site }) => {
  // At an opening thousands ask for one race.
  const readRace = sharedReads((id: string, language: Language) => raceDetail(site, id, language));

  server.get('/races', listRoute('Search races', raceQuerySchema, racePageSchema), ({ query }) =>
    searchRaces(site, query),
  );
  server.get(
    '/race-tags',
    {
      config: forGuests,
      schema: { summary: "The coming races' commonest tags", response: { 200: raceTagsSchema } },
    },
    async () => ({ items: await listRaceTags(site), nextCursor: null }),
  );
  server.get('/races/:id', itemRoute('A race and what is related to it', raceDetailSchema), (request) =>
    readRace(request.params.id, request.language),
  );

  server.get('/events', listRoute('Search events', eventQuerySchema, eventPageSchema), ({ query }) =>
    searchEvents(site, query),
  );
  server.get('/events/:id', itemRoute('An event and what is related to it', eventDetailSchema), (request) =>
    eventDetail(site, request.params.id, request.language),
  );

  server.get(
    '/courses',
    listRoute('Search courses', courseQuerySchema, searchPageOf(courseSchema)),
    ({ query }) => searchCourses(site, query),
  );
  server.get(
    '/courses/:id',
    itemRoute('A course and what is related to it', courseDetailSchema),
    ({ params }) => courseDetail(site, params.id),
  );

  server.get('/teams', listRoute('Search teams', placeQuery, searchPageOf(teamSchema)), ({ query }) =>
    searchTeams(site, query),
  );
  server.get('/teams/:id', itemRoute('A team', teamSchema), ({ params }) => teamDetail(site, params.id));
};
