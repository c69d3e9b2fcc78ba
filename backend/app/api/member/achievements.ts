import { idParams, pageOf, pagingQuery } from '@domain/schemas/common';
import { activitySummarySchema, badgeListSchema, raceRecordSchema } from '@domain/schemas/member';
import { forMembers, type Routes } from '../../http/routes';
import { badgesOf } from '../../services/badges/badges';
import { recordOf, recordsOf } from '../../services/records';

export const achievementRoutes: Routes = async (server, { site }) => {
  server.get(
    '/me/summary',
    {
      config: forMembers,
      schema: {
        summary: "Points, stage and this month's distance",
        response: { 200: activitySummarySchema },
      },
    },
    ({ userId }) => site.portal.activity.summaryOf(userId),
  );

  server.get(
    '/me/records',
    {
      config: forMembers,
      schema: {
        summary: 'Race records, the latest first',
        querystring: pagingQuery(30),
        response: { 200: pageOf(raceRecordSchema) },
      },
    },
    ({ userId, query }) => recordsOf(site, userId, query),
  );

  server.get(
    '/me/records/:id',
    {
      config: forMembers,
      schema: { summary: 'One race record', params: idParams, response: { 200: raceRecordSchema } },
    },
    ({ userId, params }) => recordOf(site, userId, params.id),
  );

  server.get(
    '/me/badges',
    {
      config: forMembers,
      schema: { summary: 'Earned and locked badges', response: { 200: badgeListSchema } },
    },
    ({ userId, language }) => badgesOf(site, userId, language),
  );
};
