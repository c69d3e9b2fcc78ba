import { z } from 'zod';
import { pageOf } from '@domain/schemas/common';
import {
  deviceSchema,
  reminderReportSchema,
  reminderSchema,
  topicChangesSchema,
  topicsSchema,
} from '@domain/schemas/member';
import { forMembers, type Routes } from '../../http/routes';
import { registerDevice } from '../../services/reminders/deliveries';
import { acceptReport, scheduleOf } from '../../services/reminders/schedule';
import { chooseTopics, topicsOf } from '../../services/reminders/topics';

export const reminderRoutes: Routes = async (server, { site }) => {
  server.get(
    '/me/reminders',
    {
      config: forMembers,
      schema: { summary: 'The reminders not yet delivered', response: { 200: pageOf(reminderSchema) } },
    },
    async ({ userId, language }) => ({ items: await scheduleOf(site, userId, language), nextCursor: null }),
  );

  server.put(
    '/me/reminders/report',
    {
      config: forMembers,
      schema: {
        summary: 'Say what a device has scheduled and shown',
        body: reminderReportSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ userId, body }, reply) => {
      await acceptReport(site, userId, body);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/topics',
    { config: forMembers, schema: { summary: 'Notification topics', response: { 200: topicsSchema } } },
    ({ userId }) => topicsOf(site.db, userId),
  );

  server.put(
    '/me/topics',
    {
      config: forMembers,
      schema: {
        summary: 'Turn topics on or off; those left out stay',
        body: topicChangesSchema,
        response: { 200: topicsSchema },
      },
    },
    ({ userId, body }) => chooseTopics(site, userId, body),
  );

  server.put(
    '/me/device-token',
    {
      config: forMembers,
      schema: { summary: 'Register this device', body: deviceSchema, response: { 204: z.undefined() } },
    },
    async ({ userId, body }, reply) => {
      await registerDevice(site, userId, body);
      return reply.status(204).send();
    },
  );
};
