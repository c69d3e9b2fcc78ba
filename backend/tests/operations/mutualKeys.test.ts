import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import { restoreBackup } from '@backend/db/backup/restore';
import { writeBackup } from '@backend/db/backup/write';
import { MIGRATIONS } from '@backend/db/database';
import { siteUnderTest } from '../testSite';

const [source, target] = [siteUnderTest(), siteUnderTest()];

const TABLES = [
  'create table clubs (id int primary key, captain_id int)',
  'create table captains (id int primary key, club_id int references clubs)',
  'alter table clubs add foreign key (captain_id) references captains',
];

test('a backup restores two tables that refer to each other, with their keys', async () => {
  const rows = [
    'insert into clubs values (1, null)',
    'insert into captains values (7, 1)',
    'update clubs set captain_id = 7',
  ];
  for (const statement of [...TABLES, ...rows]) await source.site.db.execute(statement);
  const stream = new PassThrough();
  const [bytes] = await Promise.all([buffer(stream), writeBackup(source.site.db, stream)]);

  const { db } = target.site;
  const migrations = readMigrationFiles(MIGRATIONS);
  migrations.at(-1).sql.push(...TABLES);
  await restoreBackup(db, Readable.from([bytes]), migrations);
  expect((await db.execute('select captain_id, club_id from clubs, captains')).rows).toEqual([
    { captain_id: 7, club_id: 1 },
  ]);
  await expect(db.execute('delete from captains')).rejects.toMatchObject({ cause: { code: '23503' } });
});
