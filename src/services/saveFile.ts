import type { AddressOf, RouteFor } from '@/types/api';
import { callApiForText, type ApiAddress } from './api';
import { handOverFile } from './handOverFile';

const MIME_TYPES = { ics: 'text/calendar', gpx: 'application/gpx+xml', html: 'text/html' };

/** Fetches a file and offers it in the share sheet, or as a download in a browser. */
export async function saveFile<R extends RouteFor<'GET'>>(
  route: R,
  address: AddressOf<'GET', R>,
  { title, type }: { title: string; type: keyof typeof MIME_TYPES },
): Promise<void> {
  const text = await callApiForText('GET', route, address as ApiAddress);
  const name = [...title.replace(/[^\p{L}\p{N}]+/gu, '-')].slice(0, 60).join('');
  await handOverFile(`${name}.${type}`, MIME_TYPES[type], text);
}
