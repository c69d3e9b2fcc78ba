import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:full`, which runs these tests again on PostgreSQL. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** For a slow random test. PostgreSQL takes all its cases, and the embedded database the first of them. */
export const casesOf = (all: number): number => (postgresUrl ? all : Math.ceil(all / 3));

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase() {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
