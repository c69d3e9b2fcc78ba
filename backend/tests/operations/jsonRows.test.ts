import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { givenRows } from '@backend/db/jsonRows';
import { prepared, send } from '@backend/db/pipelined';
import { siteUnderTest } from '../testSite';

const context = siteUnderTest();
const things = pgTable('things', { id: integer(), shortName: text(), tags: text().array(), facts: jsonb() });

const row = fc.record(
  {
    shortName: fc.constantFrom(null, '', 'a', '"髙"\\'),
    tags: fc.constantFrom(null, [], ['a'], ['a', '{b}']),
    facts: fc.constantFrom(null, {}, [], { a: 1 }, { a: 1, b: null }, [{ a: 1 }]),
  },
  { requiredKeys: [] },
);

test('rows that are sent without what they share arrive as they were', async () => {
  const { db } = context.site;
  await db.execute('create table things (id int, short_name text, tags text[], facts jsonb)');
  const given = givenRows(things, 'rows');
  const rowLists = fc.array(row, { maxLength: 8 }).map((rows) => rows.map((each, id) => ({ ...each, id })));

  await fc.assert(
    fc.asyncProperty(rowLists, rowLists, async (first, second) => {
      await db.delete(things);
      await send(db, prepared('', given.insertion), given.values(first));
      await send(db, prepared('', given.update), given.values(second));
      expect(await db.select().from(things).orderBy(things.id)).toEqual(
        first.map((each, id) => ({ shortName: null, tags: null, facts: null, ...(second[id] ?? each) })),
      );
    }),
    { seed: 14, numRuns: 40 },
  );
});
