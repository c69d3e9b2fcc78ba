import { z } from 'zod';
import { pageOf } from '@domain/schemas/common';
import {
  clippedEventSchema,
  eventClipSchema,
  followedEventSchema,
  followSchema,
  followTargetSchema,
} from '@domain/schemas/following';
import { forMembers, type Routes } from '../../http/routes';
import { clipEvent, eventClipsOf, unclipEvent } from '../../services/eventClips';
import { followedEvents, followsOf, startFollowing, stopFollowing } from '../../services/follows';

const done = { 204: z.undefined() };
const whole = <Item>(items: Item[]) => ({ items, nextCursor: null });

export const followingRoutes: Routes = async (server, { site }) => {
  server.get(
    '/me/event-clips',
    {
      config: forMembers,
      schema: {
        summary: 'Clipped events that are still to come',
        response: { 200: pageOf(eventClipSchema) },
      },
    },
    async ({ userId }) => whole(await eventClipsOf(site, userId)),
  );

  server.put(
    '/me/event-clips',
    {
      config: forMembers,
      schema: { summary: 'Clip an event', body: clippedEventSchema, response: { 200: eventClipSchema } },
    },
    ({ userId, body }) => clipEvent(site, userId, body.eventId),
  );

  server.delete(
    '/me/event-clips',
    {
      config: forMembers,
      schema: { summary: "Remove an event's clip", querystring: clippedEventSchema, response: done },
    },
    async ({ userId, query }, reply) => {
      await unclipEvent(site.db, userId, query.eventId);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/follows',
    {
      config: forMembers,
      schema: {
        summary: 'The series and organisers that are followed',
        response: { 200: pageOf(followSchema) },
      },
    },
    async ({ userId }) => whole(await followsOf(site.db, userId)),
  );

  server.put(
    '/me/follows',
    {
      config: forMembers,
      schema: {
        summary: 'Follow a series or an organiser',
        body: followTargetSchema,
        response: { 200: followSchema },
      },
    },
    ({ userId, body }) => startFollowing(site, userId, body),
  );

  server.delete(
    '/me/follows',
    {
      config: forMembers,
      schema: { summary: 'Stop following', querystring: followTargetSchema, response: done },
    },
    async ({ userId, query }, reply) => {
      await stopFollowing(site.db, userId, query);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/followed-events',
    {
      config: forMembers,
      schema: {
        summary: 'Up to 20 coming dates of what is followed, the new ones first',
        response: { 200: pageOf(followedEventSchema) },
      },
    },
    async ({ userId }) => whole(await followedEvents(site, userId)),
  );
};
