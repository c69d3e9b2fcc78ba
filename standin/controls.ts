import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { insertListings, type NewListings } from '@backend/db/listings';
import { CATALOGUE_KINDS } from '@backend/db/tables/catalogue';
import { accessTokens, refreshTokens } from '@backend/db/tables/accounts';
import { forGuests } from '@backend/http/routes';
import { ENROLLED_PASSWORD } from '@backend/portal/accounts/accounts';
import { recordPayment } from '@backend/services/entries/payments';
import { sendOwedMail } from '@backend/services/notices/outbox';
import type { Site } from '@backend/services/site';
import { runEveryTask } from '@backend/tasks/schedule';
import { dateSchema, idSchema, instantSchema } from '@domain/schemas/common';
import { isoInstant, startOfTokyoDay } from '@domain/time';
import { faultSchema, type Faults } from './faults';
import { loadFixtures } from './fixtures/loadFixtures';
import { importControl } from './importControl';
import type { Mailbox } from './mailbox';
import type { SettableClock } from './settableClock';

interface ControlOptions {
  site: Site;
  clock: SettableClock;
  faults: Faults;
  mailbox: Mailbox;
  empty(): Promise<void>;
}

/** An instant with its zone, epoch milliseconds, or a date, which stands for its start in Tokyo. */
const momentSchema = z
  .union(
    [
      instantSchema,
      z.iso.datetime({ offset: true, precision: -1 }),
      z.int().min(0).max(Date.UTC(9999, 0)),
      dateSchema.transform(startOfTokyoDay),
    ],
    'Give an ISO instant with its zone, such as 2026-05-01T10:00:00+09:00',
  )
  .transform(isoInstant);

const MAX_CONTROL_BYTES = 256 * 1024 * 1024;

export const controlRoutes: FastifyPluginAsyncZod<ControlOptions> = async (server, options) => {
  const { site, clock, faults, mailbox, empty } = options;
  const time = () => ({ now: isoInstant(clock.now()) });

  function control<Body extends z.ZodType>(name: string, body: Body, act: (body: z.output<Body>) => unknown) {
    const schema = { body: z.preprocess((given) => given ?? {}, body) as z.ZodType };
    server.post(
      `/${name}`,
      { config: forGuests, bodyLimit: MAX_CONTROL_BYTES, schema },
      async (request) => (await act(request.body as z.output<Body>)) ?? {},
    );
  }

  const resetSchema = z.object({ fixtures: z.boolean().default(true), now: momentSchema.optional() });
  control('reset', resetSchema, async ({ fixtures, now }) => {
    faults.clear();
    clock.set(now ?? Date.now());
    await empty();
    if (fixtures) await loadFixtures(site);
    mailbox.mails = [];
    return time();
  });

  control('clock', z.object({ now: momentSchema }), ({ now }) => {
    clock.set(now);
    return time();
  });

  control('members', z.object({ count: z.int().min(1).max(100_000).default(1) }), async ({ count }) => {
    const members = await site.portal.accounts.enrol(count);
    return { members: members.map((member) => ({ ...member, password: ENROLLED_PASSWORD })) };
  });

  control('expire-tokens', z.object({ refresh: z.boolean().default(true) }), async ({ refresh }) => {
    for (const table of refresh ? [accessTokens, refreshTokens] : [accessTokens]) {
      await site.db.update(table).set({ expiresAt: new Date(0) });
    }
  });

  control('pay', z.object({ entryId: idSchema, paidAt: momentSchema.optional() }), (report) =>
    recordPayment(site, report),
  );

  control('sweep', z.object({}), () => runEveryTask(site));

  control('mail', z.object({}), async () => {
    await sendOwedMail(site);
    return { mails: mailbox.mails };
  });

  await server.register(importControl, { site });

  control('faults', faultSchema, faults.add);
  control('clear-faults', z.object({}), faults.clear);

  const listingsSchema = z.partialRecord(z.enum(CATALOGUE_KINDS), z.array(z.looseObject({ id: z.string() })));
  control('listings', listingsSchema, async (listings) => {
    await insertListings(site.db, listings as NewListings);
    await site.catalogue.refresh();
  });
};
