import type { Routes } from '../../http/routes';
import { downloadRoutes } from './downloads';
import { listingRoutes } from './listings';
import { newsRoutes } from './news';
import { placeRoutes } from './places';

export const catalogueRoutes: Routes = async (server, { site }) => {
  for (const routes of [listingRoutes, placeRoutes, newsRoutes, downloadRoutes])
    await server.register(routes, { site });
};
