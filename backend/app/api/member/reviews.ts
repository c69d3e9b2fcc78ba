import { z } from 'zod';
import { idParams, idSchema, pagingQuery } from '@domain/schemas/common';
import { ownReviewSchema, writtenReviewSchema, reviewPageSchema } from '@domain/schemas/review';
import { forGuests, forMembers, type Routes } from '../../http/routes';
import { reviewsOf } from '../../services/reviews/comments';
import { deleteReviews, ownReview, saveReview } from '../../services/reviews/writing';

const params = z.object({ raceId: idSchema });

export const reviewRoutes: Routes = async (server, { site }) => {
  server.get(
    '/races/:id/reviews',
    {
      config: forGuests,
      schema: {
        summary: "A race's ratings, and the approved comments on it and its earlier editions",
        params: idParams,
        querystring: pagingQuery(5),
        response: { 200: reviewPageSchema },
      },
    },
    ({ params: { id }, query }) => reviewsOf(site, id, query),
  );

  server.get(
    '/me/reviews/:raceId',
    {
      config: forMembers,
      schema: {
        summary: "The member's review of a race, and whether they may write one",
        params,
        response: { 200: ownReviewSchema },
      },
    },
    ({ userId, params: { raceId } }) => ownReview(site, userId, raceId),
  );

  server.put(
    '/me/reviews/:raceId',
    {
      config: forMembers,
      schema: {
        summary: 'Review a race, or replace the review. A comment shows once an editor approves it',
        params,
        body: writtenReviewSchema,
        response: { 200: ownReviewSchema },
      },
    },
    ({ userId, params: { raceId }, body }) => saveReview(site, userId, raceId, body),
  );

  server.delete(
    '/me/reviews/:raceId',
    {
      config: forMembers,
      schema: { summary: 'Delete the review', params, response: { 204: z.undefined() } },
    },
    async ({ userId, params: { raceId } }, reply) => {
      await deleteReviews(site.db, userId, raceId);
      return reply.status(204).send();
    },
  );
};
