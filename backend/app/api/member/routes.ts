import type { Routes } from '../../http/routes';
import { achievementRoutes } from './achievements';
import { clipRoutes } from './clips';
import { noticeRoutes } from './notices';
import { companionRoutes } from './companions';
import { followingRoutes } from './following';
import { reminderRoutes } from './reminders';
import { reviewRoutes } from './reviews';
import { teamRequestRoutes } from './teamRequests';

export const memberRoutes: Routes = async (server, { site }) => {
  for (const routes of [
    clipRoutes,
    companionRoutes,
    followingRoutes,
    noticeRoutes,
    reminderRoutes,
    achievementRoutes,
    reviewRoutes,
    teamRequestRoutes,
  ]) {
    await server.register(routes, { site });
  }
};
