import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { insertListings, type NewListings } from '@backend/db/listings';
import { CATALOGUE_KINDS } from '@backend/db/tables/catalogue';
import { forGuests } from '@backend/http/routes';
import type { Site } from '@backend/services/site';
import { instantSchema } from '@domain/schemas/common';
import { isoInstant } from '@domain/time';
import { faultSchema, type Faults } from './faults';
import { loadFixtures } from './fixtures/loadFixtures';
import type { SettableClock } from './settableClock';

interface ControlOptions {
  site: Site;
  clock: SettableClock;
  faults: Faults;
  empty(): Promise<void>;
}

const MAX_CONTROL_BYTES = 256 * 1024 * 1024;

export const controlRoutes: FastifyPluginAsyncZod<ControlOptions> = async (server, options) => {
  const { site, clock, faults, empty } = options;
  const time = () => ({ now: isoInstant(clock.now()) });

  function control<Body extends z.ZodType>(name: string, body: Body, act: (body: z.output<Body>) => unknown) {
    const schema = { body: z.preprocess((given) => given ?? {}, body) as z.ZodType };
    server.post(
      `/${name}`,
      { config: forGuests, bodyLimit: MAX_CONTROL_BYTES, schema },
      async (request) => (await act(request.body as z.output<Body>)) ?? {},
    );
  }

  const resetSchema = z.object({ fixtures: z.boolean().default(true), now: instantSchema.optional() });
  control('reset', resetSchema, async ({ fixtures, now }) => {
    faults.clear();
    clock.set(now ?? Date.now());
    await empty();
    if (fixtures) await loadFixtures(site);
    return time();
  });

  control('clock', z.object({ now: instantSchema.or(z.int()) }), ({ now }) => {
    clock.set(now);
    return time();
  });

  control('members', z.object({ count: z.int().min(1).max(100_000).default(1) }), async ({ count }) => ({
    members: await site.portal.accounts.enrol(count),
  }));

  control('faults', faultSchema, faults.add);
  control('clear-faults', z.object({}), faults.clear);

  const listingsSchema = z.partialRecord(z.enum(CATALOGUE_KINDS), z.array(z.looseObject({ id: z.string() })));
  control('listings', listingsSchema, async (listings) => {
    await insertListings(site.db, listings as NewListings);
    await site.catalogue.refresh();
  });
};
