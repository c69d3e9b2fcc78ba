import { tooLarge } from '../imports/faults';
import { importFeed } from '../imports/feeds/importFeed';
import { MAX_XML_BYTES } from '../imports/limits';
import type { Site } from '../services/site';

const FEED_TIMEOUT_MS = 20_000;

async function download(url: string, timeoutMs: number): Promise<Buffer> {
  // The signal also ends a body that is still arriving.
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`The article feed answered ${response.status}`);
  }
  const pieces: Uint8Array[] = [];
  let size = 0;
  for await (const piece of response.body as unknown as AsyncIterable<Uint8Array>) {
    size += piece.length;
    if (size > MAX_XML_BYTES) throw tooLarge(MAX_XML_BYTES);
    pieces.push(piece);
  }
  return Buffer.concat(pieces);
}

/** Imports the partner magazine's feed, where the operator has set one. A failure rejects, and changes nothing. */
export async function pollArticles(site: Site, timeoutMs = FEED_TIMEOUT_MS): Promise<void> {
  const url = site.settings.articleFeedUrl;
  if (!url) return;
  const { created, updated, errors } = await importFeed(site, await download(url, timeoutMs), {
    skipInvalid: true,
  });
  if (errors.length > 0) site.log.warn({ errors: errors.slice(0, 10) }, 'feed items skipped');
  if (created + updated > 0) site.log.info({ created, updated }, 'articles imported');
}
