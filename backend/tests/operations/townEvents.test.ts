import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '@backend/core/log';
import { readSettings } from '@backend/core/settings';
import { restoreBackup } from '@backend/db/backup/restore';
import { connect } from '@backend/db/connect';
import { events } from '@backend/db/tables/catalogue';
import { scratchEnvironment } from './scratch';

const PLAIN = { type: 'other', payment: null, is_sample: false };
const ADDED = [
  { ...PLAIN, id: 'x00000000000000a1' },
  { ...PLAIN, id: '0001', organiser: '市役所' },
  { ...PLAIN, id: 'our-party' },
  { ...PLAIN, id: 'x00000000000000b2', organiser: '走友会', payment: 'at_venue' },
];

function withAddedEvents(line: string): string {
  if (!line.startsWith('{"table":"events"')) return line;
  const { table, rows } = JSON.parse(line);
  const added = ADDED.map((fields) => JSON.stringify({ ...JSON.parse(rows[0]), ...fields }));
  return JSON.stringify({ table, rows: [...rows, ...added] });
}

test("events that the first release may have taken from a town's list are closed to applications", async () => {
  const lines = readFileSync(new URL('stored/format-1.jsonl', import.meta.url), 'utf8').split('\n');
  const { db, close } = await connect(readSettings(await scratchEnvironment()), createLog('silent'));
  onTestFinished(close);
  await restoreBackup(db, Readable.from([gzipSync(lines.map(withAddedEvents).join('\n'))]));
  const stored = await db.select().from(events).orderBy(events.id);
  expect(stored.filter(({ enteredElsewhere }) => enteredElsewhere).map(({ id }) => id)).toEqual([
    '0001',
    'x00000000000000a1',
  ]);
});
