import { placeListSchema, placeLookupSchema } from '@domain/schemas/place';
import type { Routes } from '../../http/routes';
import { suggestPlaces } from '../../services/places/finding';
import { listRoute } from './guestRoute';

export const placeRoutes: Routes = async (server) => {
  server.get(
    '/places',
    listRoute(
      'Towns and stations by the beginning of their name, reading or romaji',
      placeLookupSchema,
      placeListSchema,
    ),
    async ({ query }) => ({ items: suggestPlaces(query.q), nextCursor: null }),
  );
};
