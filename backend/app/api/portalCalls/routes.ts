import type { z } from 'zod';
import {
  activityReportSchema,
  batchOf,
  memberReceiptSchema,
  paymentReceiptSchema,
  paymentReportSchema,
  planReportSchema,
  resultReportSchema,
  resultsReceiptSchema,
} from '@domain/schemas/portalCalls';
import type { Routes } from '../../http/routes';
import { recordPayment } from '../../services/entries/payments';
import { refuseUnknownRaces } from '../../services/portalCalls/knownRaces';
import { admitOnlySignedCalls } from './signedBodies';

const signedCall = <Body extends z.ZodType, Receipt extends z.ZodType>(
  summary: string,
  body: Body,
  receipt: Receipt,
) => ({
  config: { access: 'signed' } as const,
  schema: {
    summary,
    description: 'Signed with PORTAL_SECRET in X-Portal-Time, X-Portal-Id and X-Portal-Signature',
    body,
    response: { 200: receipt },
  },
});

export const portalCallRoutes: Routes = async (server, { site }) => {
  admitOnlySignedCalls(server, site);

  server.post(
    '/portal/payments',
    signedCall('Report a payment', paymentReportSchema, paymentReceiptSchema),
    async ({ body: { paymentId, ...payment } }) => {
      const { outcome, isRepeat, entry } = await recordPayment(site, { ...payment, externalId: paymentId });
      return { outcome, isRepeat, entryId: entry.id };
    },
  );

  server.post(
    '/portal/results',
    signedCall('Report or correct results', batchOf(resultReportSchema), resultsReceiptSchema),
    async ({ body: { items } }) => {
      await refuseUnknownRaces(site.db, items);
      return site.portal.results.report(items);
    },
  );

  server.post(
    '/portal/activity',
    signedCall("Report members' activity figures", batchOf(activityReportSchema), memberReceiptSchema),
    ({ body }) => site.portal.activity.report(body.items),
  );

  server.post(
    '/portal/plans',
    signedCall('Report plans that were added or removed', batchOf(planReportSchema), memberReceiptSchema),
    async ({ body: { items } }) => {
      await refuseUnknownRaces(site.db, items);
      return site.portal.plans.report(items);
    },
  );
};
