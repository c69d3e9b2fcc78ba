// stored/ holds backups of small sample sites from the first release, and what that release answered for them.
// Never edit a backup: it stands for what users have stored. Restoring it runs every later migration on its rows.
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '@backend/core/log';
import { readSettings } from '@backend/core/settings';
import { restoreBackup } from '@backend/db/backup/restore';
import { connect } from '@backend/db/connect';
import { readSiteValue } from '@backend/db/siteValues';
import { buildServer } from '@backend/server';
import { recordPayment } from '@backend/services/entries/payments';
import { findEntry } from '@backend/services/entries/readEntries';
import { openSite } from '@backend/services/site';
import { signedInBrowser } from '../portal/browser';
import { scratchEnvironment } from './scratch';
import { scanPass } from '../entries/asEditor';

const stored = (name: string) => readFileSync(new URL(`stored/${name}`, import.meta.url));

async function restored(name: string) {
  const answered = JSON.parse(stored(`${name}.replies.json`).toString());
  const settings = readSettings(await scratchEnvironment());
  const { db, close } = await connect(settings, createLog('silent'));
  await restoreBackup(db, Readable.from([gzipSync(stored(`${name}.jsonl`))])).finally(close);

  const site = await openSite(settings, { now: () => answered.now });
  onTestFinished(() => site.close());
  const server = await buildServer(site);
  async function call(path: string, token?: string, { headers = {}, ...more } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    return (
      await server.inject({ url: `/api/v1${path}`, headers: { ...authorization, ...headers }, ...more })
    ).json();
  }
  return { site, server, call, ...answered };
}

test('a site stored by the first release opens whole', async () => {
  const { site, server, call, token, email, replies } = await restored('format-1');
  for (const [path, reply] of Object.entries(replies))
    expect(await call(path, token), path).toMatchObject(reply);
  const browser = await signedInBrowser({ site, server }, { email });
  expect((await browser.get('/portal/account')).text).toContain(email);
  expect(await readSiteValue(site.db, 'format')).toEqual({ version: 2 });
});

test('its entries in every state read the same, and their passes, references and keys still work', async () => {
  const { site, call, cases, placesLeft, deletedMembersEntryId } = await restored('format-1-entries');
  for (const [name, { token, key, request, entry, pass }] of Object.entries(cases)) {
    expect(await call(`/entries/${entry.id}`, token), name).toMatchObject(entry);
    const retry = { method: 'POST', payload: request, headers: { 'idempotency-key': key } };
    expect(await call('/entries', token, retry), name).toMatchObject(entry);
    if (!pass) continue;
    expect(await call(`/entries/${entry.id}/pass`, token), name).toMatchObject(pass);
    const verdict = await scanPass(site, pass.codePayload);
    expect(verdict, name).toBe(name === 'checkedIn' ? 'already_used' : 'valid');
  }
  expect(await findEntry(site, deletedMembersEntryId)).toMatchObject({
    userId: null,
    status: 'cancelled',
    refundDueYen: 12_000,
    participants: [{ runner: null }],
  });

  const listings = await Promise.all(
    ['races/river', 'races/hill', 'events/night', 'events/track'].map((path) => call(`/${path}`)),
  );
  const pools = listings.flatMap((listing) => listing.distances ?? listing);
  expect(Object.fromEntries(pools.map((pool) => [pool.id, pool.placesLeft]))).toEqual(placesLeft);

  const { token, entry } = cases.pending;
  await recordPayment(site, { reference: entry.paymentReference });
  expect(await call(`/entries/${entry.id}`, token)).toMatchObject({
    status: 'paid',
    bibNumber: '8',
    dueYen: 0,
  });
});
