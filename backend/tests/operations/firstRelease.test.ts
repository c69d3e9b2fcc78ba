// stored/ holds a backup of a small sample site from the first release, and what that release answered for it.
// Never edit the backup: it stands for what users have stored. Restoring it runs every later migration on its rows.
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createLog } from '@backend/core/log';
import { readSettings } from '@backend/core/settings';
import { restoreBackup } from '@backend/db/backup/restore';
import { connect } from '@backend/db/connect';
import { buildServer } from '@backend/server';
import { openSite } from '@backend/services/site';
import { signedInBrowser } from '../portal/browser';
import { scratchEnvironment } from './scratch';

const stored = (name: string) => readFileSync(new URL(`stored/${name}`, import.meta.url));

test('a site stored by the first release opens whole', async () => {
  const { now, token, email, replies } = JSON.parse(stored('format-1.replies.json').toString());
  const settings = readSettings(await scratchEnvironment());
  const { db, close } = await connect(settings, createLog('silent'));
  await restoreBackup(db, Readable.from([gzipSync(stored('format-1.jsonl'))])).finally(close);

  const site = await openSite(settings, { now: () => now });
  try {
    const server = await buildServer(site);
    for (const [path, reply] of Object.entries(replies)) {
      const answer = await server.inject({
        url: `/api/v1${path}`,
        headers: { authorization: `Bearer ${token}` },
      });
      expect(answer.json(), path).toMatchObject(reply);
    }
    const browser = await signedInBrowser({ site, server }, { email });
    expect((await browser.get('/portal/account')).text).toContain(email);
  } finally {
    await site.close();
  }
});
