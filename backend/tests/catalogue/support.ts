import { expect } from 'vitest';
import { markChanged } from '@backend/db/catalogueChanges';
import { articles, courses, events, races, teams } from '@backend/db/tables/catalogue';
import { publish } from '../listings';

/** Short ways to fill a test site and to search it. */
export function browsing(context) {
  async function get(path: string, options?) {
    const { status, body } = await context.api(`GET ${path}`, options);
    expect(status, JSON.stringify(body)).toBe(200);
    return body;
  }

  /** The ids of every page, in order. */
  async function idsAt(path: string) {
    const ids = [];
    let page = await get(path);
    for (;;) {
      ids.push(...page.items.map(({ id }) => id));
      if (!page.nextCursor) return ids;
      page = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`);
    }
  }

  return {
    get,
    idsAt,
    found: async (path: string) => (await idsAt(path)).sort(),

    /** Withdraws everything that is listed, and lists these instead. */
    async listOnly(listings) {
      await context.site.db.transaction(async (tx) => {
        for (const [kind, table] of Object.entries({ races, events, courses, teams, articles })) {
          const rows = await tx.update(table).set({ withdrawn: true }).returning({ id: table.id });
          await markChanged(
            tx,
            kind,
            rows.map(({ id }) => id),
          );
        }
      });
      await publish(context, listings);
    },
  };
}
