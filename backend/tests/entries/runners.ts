import { expect } from 'vitest';
import { recordPayment } from '@backend/services/entries/payments';
import { sweepEntries } from '@backend/tasks/sweepEntries';
import { ANSWERS, entering } from './support';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export const companion = (name: string, birthDate = '1988-03-03', more = {}) => ({
  runner: { name, birthDate, ...more.runner },
  answers: { ...ANSWERS, ...more.answers },
});
export const theMember = (more = {}) => ({
  isMember: true,
  ...more,
  answers: { ...ANSWERS, ...more.answers },
});

/** Members who have entered, each with all that they can do next. */
export function runners(context) {
  const { entered } = entering(context);

  async function runner(listing, form = {}) {
    const { as, entry, reread } = await entered(listing, form);
    const call = async (method: string, path = '', body?) =>
      (await context.api(`${method} /entries/${entry.id}${path}`, { as, body })).body;
    return {
      as,
      entry,
      read: reread,
      cancel: () => call('POST', '/cancel'),
      accept: () => call('POST', '/accept'),
      release: () => call('POST', '/release'),
      takeBack: () => call('DELETE', '/release'),
      change: (patch) => call('PATCH', '', patch),
      pass: () => call('GET', '/pass'),
      pay: () => recordPayment(context.site, { entryId: entry.id }).then(reread),
      notices: async () =>
        (await context.api('GET /me/notices', { as })).body.items.map(({ kind }) => kind).reverse(),
    };
  }

  return {
    runner,
    /** One after another, so that their order is known. */
    async several(count: number, listing, form = {}) {
      const all = [];
      while (all.length < count) all.push(await runner(listing, form));
      return all;
    },
    async expectStatuses(all, expected: string[]) {
      const read = await Promise.all(all.map((each) => each.read()));
      const shown = read.map(({ status, waitingPosition }) =>
        waitingPosition ? `#${waitingPosition}` : status,
      );
      expect(shown).toEqual(expected);
    },
    async sweepAt(instant: string | number) {
      context.clock.freeze(instant);
      await sweepEntries(context.site);
    },
  };
}
